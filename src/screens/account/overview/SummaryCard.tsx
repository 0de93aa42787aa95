import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../../components/feedback/Skeleton';
import { GradientCard } from '../../../components/layout/GradientCard';
import { AppText } from '../../../components/text/AppText';
import { useToday } from '../../../core/device/useToday';
import type { AccountOverview } from '../../../features/accounts/domain/accountOverview';
import {
  getSummaryHeadline,
  listSummaryFacts,
  summarizeAccounts,
} from '../../../features/accounts/domain/accountSummary';
import { radii, spacing } from '../../../theme/metrics';

const CARD_HEIGHT = 106;

export function SummaryCard({ overviews }: { overviews: readonly AccountOverview[] }) {
  const summary = summarizeAccounts(overviews, useToday());

  // "Nichts fällig" would be a guess while the loans of a card are unknown.
  if (overviews.some(({ data }) => data.loans === null)) {
    return (
      <Skeleton accessibilityLabel="Übersicht wird geladen">
        <SkeletonBlock width="100%" height={CARD_HEIGHT} radius={radii.card} />
      </Skeleton>
    );
  }
  return (
    <View accessible>
      <GradientCard style={styles.card}>
        <AppText variant="secondaryStrong" color="onGradient" numberOfLines={1} style={styles.name}>
          {overviews.length > 1
            ? `Alle ${overviews.length} Ausweise`
            : overviews[0]?.account.memberName}
        </AppText>
        <AppText variant="display" color="onGradient">
          {getSummaryHeadline(summary)}
        </AppText>
        <View style={styles.facts}>
          {listSummaryFacts(summary).map((fact) => (
            <AppText key={fact} variant="secondaryStrong" color="onGradient">
              {fact}
            </AppText>
          ))}
        </View>
      </GradientCard>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: CARD_HEIGHT },
  name: { paddingRight: 64 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, marginTop: spacing.sm },
});
