import type { ReactNode } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useIsCompactHeight } from '../layout/useCompactLayout';

interface OverlayBodyProps {
  children: ReactNode;
  contentStyle: StyleProp<ViewStyle>;
  footer: ReactNode;
}

/** Scrolling content above a fixed footer. In a compact window the footer scrolls as well. */
export function OverlayBody({ children, contentStyle, footer }: OverlayBodyProps) {
  const isCompact = useIsCompactHeight();
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        persistentScrollbar
        style={styles.body}
      >
        <View style={contentStyle}>{children}</View>
        {isCompact && footer}
      </ScrollView>
      {!isCompact && footer}
    </>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 0 },
});
