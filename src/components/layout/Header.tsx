import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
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
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText
          variant="secondary"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {overline ?? '\u00A0'}
        </AppText>
        <AppText
          variant="screenTitle"
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

export function StackHeader({ title, children }: { title?: string; children?: ReactNode }) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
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
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: 10,
  },
  text: { flex: 1 },
  stackTitle: { marginLeft: spacing.xs },
});
