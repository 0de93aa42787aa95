import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { useLibrary } from '../../../features/library/application/LibraryContext';
import { spacing } from '../../../theme/metrics';

/** The top line of a library card on the accent gradient. */
export function LibraryName() {
  const library = useLibrary();
  return (
    <View style={styles.row}>
      <Icon name="library" color="onGradient" />
      <AppText variant="label" color="onGradient" style={styles.name}>
        {library?.name ?? 'Bibliotheksausweis'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1, paddingRight: 48 },
});
