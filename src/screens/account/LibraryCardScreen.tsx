import { StyleSheet, View } from 'react-native';

import { AccountChips } from '../../components/account/AccountChips';
import { Banner } from '../../components/feedback/Banner';
import { GradientCard } from '../../components/layout/GradientCard';
import { StackHeader } from '../../components/layout/Header';
import { ScrollScreen } from '../../components/layout/Screen';
import { AppText } from '../../components/text/AppText';
import { useToday } from '../../core/device/useToday';
import { useAccounts } from '../../features/accounts/application/AccountsContext';
import { useAccountChoice } from '../../features/accounts/application/useAccountOverviews';
import type { AccountOverview } from '../../features/accounts/domain/accountOverview';
import { encodeBarcode } from '../../features/accounts/domain/barcode';
import { describeCardExpiry } from '../../features/accounts/domain/cardExpiry';
import { useLibrary } from '../../features/library/application/LibraryContext';
import { spacing } from '../../theme/metrics';
import { BarcodeView } from './card/BarcodeView';
import { ExpiryBanner } from './card/ExpiryBanner';
import { LibraryName } from './card/LibraryName';
import { useFullBrightness } from './card/useFullBrightness';

export function LibraryCardScreen() {
  const accounts = useAccounts();
  const [overview, chooseAccount] = useAccountChoice();
  useFullBrightness();

  return (
    <ScrollScreen header={<StackHeader title="Ausweis" />} contentContainerStyle={styles.content}>
      {overview && (
        <>
          <AccountChips
            accounts={accounts}
            selectedId={overview.account.id}
            onSelect={chooseAccount}
          />
          <LibraryCard overview={overview} />
        </>
      )}
    </ScrollScreen>
  );
}

function LibraryCard({ overview }: { overview: AccountOverview }) {
  const { account, data } = overview;
  const library = useLibrary();
  const today = useToday();
  const profile = data.profile?.value;
  // Sign-in ignores letter case and a scanner does not, so the library's spelling is preferred.
  const cardNumber = profile?.cardNumber ?? account.cardNumber;
  const barcode = library && encodeBarcode(cardNumber, library.barcode);
  const expiry = profile && describeCardExpiry(profile, today);

  return (
    <>
      <GradientCard style={styles.card}>
        <View style={styles.cardText}>
          <LibraryName />
          <View>
            <AppText variant="display" color="onGradient">
              {profile?.displayName || account.memberName}
            </AppText>
            {expiry ? (
              <AppText variant="label" color="onGradient">
                {expiry}
              </AppText>
            ) : null}
          </View>
        </View>
        <BarcodeView barcode={barcode} cardNumber={cardNumber} />
      </GradientCard>
      <ExpiryBanner overview={overview} />
      {barcode ? (
        <Banner
          tone="info"
          icon="sunny-outline"
          title="Bereit zum Scannen"
          message="Der Bildschirm ist dafür heller gestellt."
        />
      ) : (
        <Banner
          tone="neutral"
          icon="information-circle-outline"
          title="Kein Strichcode verfügbar"
          message="Zeigen Sie an der Theke die Ausweisnummer vor."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: 6 },
  card: { gap: spacing.lg, padding: spacing.md },
  cardText: { gap: 36, paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
});
