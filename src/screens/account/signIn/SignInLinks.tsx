import { StyleSheet, View } from 'react-native';

import { TextLink } from '../../../components/actions/TextLink';
import { useOpenInBrowser } from '../../../components/actions/useOpenInBrowser';
import { IconText } from '../../../components/text/IconText';
import { useLibrary } from '../../../features/library/application/LibraryContext';
import { spacing } from '../../../theme/metrics';

export function SignInLinks() {
  const openInBrowser = useOpenInBrowser();
  const { passwordResetUrl, privacyUrl } = useLibrary()?.links ?? {};

  return (
    <View style={styles.container}>
      <View style={styles.links}>
        {passwordResetUrl ? (
          <TextLink label="Passwort vergessen" onPress={() => openInBrowser(passwordResetUrl)} />
        ) : null}
        {privacyUrl ? (
          <TextLink label="Datenschutz" onPress={() => openInBrowser(privacyUrl)} />
        ) : null}
      </View>
      <IconText
        icon="lock-closed-outline"
        text="Nur auf diesem Gerät gespeichert, verschlüsselt."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', marginTop: -spacing.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
    minHeight: spacing.sm,
  },
});
