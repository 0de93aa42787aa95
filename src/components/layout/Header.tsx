import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, spacing } from '../../theme/metrics';
import { IconButton } from '../actions/IconButton';
import { AppText } from '../text/AppText';

// Headers do not scroll, so their text must leave room for the content at large font scales.
const MAX_HEADER_FONT_SCALE = 1.4;

interface TabHeaderProps {
  title: string;
  /** A short line above the title. Its height is reserved when absent, so the title does not move. */
  overline?: string;
  /** `IconButton`s at the trailing edge. */
  children?: ReactNode;
}

export function TabHeader({ title, overline, children }: TabHeaderProps) {
  return (
    <View style={styles.tabHeader}>
      <AppText
        variant="secondary"
        color="onSurfaceVariant"
        numberOfLines={1}
        aria-hidden={!overline}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {overline ?? '\u00A0'}
      </AppText>
      <View style={[styles.row, styles.tabRow]}>
        <AppText variant="screenTitle" role="heading" numberOfLines={1} style={styles.text}>
          {title}
        </AppText>
        {children}
      </View>
    </View>
  );
}

export function StackHeader({ title, children }: { title?: string; children?: ReactNode }) {
  const navigation = useNavigation();
  return (
    <View style={[styles.row, styles.stackHeader]}>
      <IconButton
        icon="arrow-back"
        accessibilityLabel="Zurück"
        onPress={() => navigation.goBack()}
      />
      <View style={[styles.text, styles.stackTitle]}>
        {title ? (
          <AppText
            variant="heading"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

export function SettingsButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="settings-outline"
      accessibilityLabel="Einstellungen"
      onPress={() => navigation.navigate('Settings')}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  tabHeader: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: 10 },
  tabRow: { minHeight: MIN_TARGET_SIZE, marginTop: -2 },
  stackHeader: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: 10 },
  text: { flex: 1 },
  stackTitle: { marginLeft: spacing.xs },
});
