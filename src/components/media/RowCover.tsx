import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactWidth } from '../layout/useCompactLayout';
import { Cover } from './Cover';

/** The cover at the top left of a row. At large font scales it yields its width to the text. */
export function RowCover(props: ComponentProps<typeof Cover>) {
  if (useIsCompactWidth()) {
    return null;
  }
  return (
    <View style={styles.frame}>
      <Cover {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'flex-start' },
});
