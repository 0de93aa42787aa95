import { Keyboard, StyleSheet, View } from 'react-native';

import { ErrorBanner } from '../../components/account/ErrorBanner';
import { LockGate } from '../../components/account/LockGate';
import { Button } from '../../components/actions/Button';
import { OfflineBanner } from '../../components/feedback/Banner';
import { Card } from '../../components/layout/Card';
import { StackHeader } from '../../components/layout/Header';
import { ScrollScreen } from '../../components/layout/Screen';
import { useIsCompactHeight } from '../../components/layout/useCompactLayout';
import { useIsKeyboardVisible } from '../../components/layout/useIsKeyboardVisible';
import { AppText } from '../../components/text/AppText';
import { IconTile } from '../../components/text/IconTile';
import { useDevice, useIsOnline } from '../../core/device/DeviceContext';
import { useAccounts } from '../../features/accounts/application/AccountsContext';
import { useSignInForm } from '../../features/accounts/application/useSignInForm';
import { useLibrary } from '../../features/library/application/LibraryContext';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';
import { SignInFields } from './signIn/SignInFields';
import { SignInLinks } from './signIn/SignInLinks';

/** In a lower window, the icon and the large title would push the button out of view. */
const MIN_HEIGHT_WITH_HERO = 740;

export function AddCardScreen({ navigation, route }: StackScreenProps<'AddCard'>) {
  const { haptics } = useDevice();
  const isOnline = useIsOnline();
  const library = useLibrary();
  const storedAccount = useAccounts().find(({ id }) => id === route.params?.accountId);
  const title = storedAccount ? 'Neu anmelden' : 'Ausweis hinzufügen';
  const isKeyboardVisible = useIsKeyboardVisible();
  const showsHero = !useIsCompactHeight(MIN_HEIGHT_WITH_HERO) && !isKeyboardVisible;
  const isButtonFixed = !useIsCompactHeight() && isKeyboardVisible;

  // The form lives outside the gate: a lock during a visit to the password manager keeps its text.
  const form = useSignInForm(storedAccount, () => {
    haptics.play('success');
    if (navigation.isFocused()) {
      Keyboard.dismiss();
      navigation.goBack();
    }
  });

  const submitButton = (
    <Button
      label="Anmelden"
      disabled={!isOnline}
      loading={form.submission.isPending}
      onPress={() => {
        // The keyboard would cover a failure's banner.
        Keyboard.dismiss();
        form.submission.run();
      }}
    />
  );

  return (
    <LockGate>
      <ScrollScreen
        header={<StackHeader title={showsHero ? undefined : title} />}
        footer={isButtonFixed && <View style={styles.footer}>{submitButton}</View>}
        contentContainerStyle={styles.content}
      >
        {!isKeyboardVisible && (
          <View style={styles.introduction}>
            {showsHero && (
              <>
                <IconTile icon={storedAccount ? 'key-outline' : 'card-outline'} size="large" />
                <AppText variant="display" role="heading" centered style={styles.title}>
                  {title}
                </AppText>
              </>
            )}
            <AppText color="onSurfaceVariant" centered>
              {storedAccount
                ? `Geben Sie das aktuelle Passwort für „${storedAccount.displayName}“ ein.`
                : `Melden Sie sich mit Ihrem Ausweis der ${library?.name ?? 'Bibliothek'} an.`}
            </AppText>
          </View>
        )}
        <Card style={styles.form}>
          <SignInFields form={form} isNewCard={!storedAccount} />
          {!isOnline && <OfflineBanner message="Anmelden ist gerade nicht möglich." />}
          <ErrorBanner title="Anmeldung fehlgeschlagen" error={form.submission.error} />
          {!isButtonFixed && submitButton}
        </Card>
        <SignInLinks />
      </ScrollScreen>
    </LockGate>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  introduction: { alignItems: 'center', gap: spacing.xs },
  title: { marginTop: spacing.sm },
  form: { gap: 14 },
  footer: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
