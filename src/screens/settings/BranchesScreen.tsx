import { FlatList, StyleSheet } from 'react-native';

import { EmptyState } from '../../components/feedback/EmptyState';
import { OfflineState, RequestErrorState } from '../../components/feedback/RequestErrorState';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { Card } from '../../components/layout/Card';
import { StackHeader } from '../../components/layout/Header';
import { Screen, ScrollScreen, useScrollContentStyle } from '../../components/layout/Screen';
import type { Library } from '../../core/api/generated/types.gen';
import { useIsOnline } from '../../core/device/DeviceContext';
import { useLibrary, useLibraryQuery } from '../../features/library/application/LibraryContext';
import { useLibraryTime } from '../../features/library/application/useLibraryTime';
import { sortBranches } from '../../features/library/domain/branches';
import { spacing } from '../../theme/metrics';
import { BranchCard } from './BranchCard';

export function BranchesScreen() {
  const library = useLibrary();
  const query = useLibraryQuery();
  const isOnline = useIsOnline();
  const header = <StackHeader title="Standorte" />;

  if (library) {
    return (
      <Screen header={header}>
        <BranchList library={library} />
      </Screen>
    );
  }
  return (
    <ScrollScreen header={header}>
      {!isOnline && <OfflineState />}
      {isOnline && query.isError && (
        <RequestErrorState
          title="Standorte nicht geladen"
          error={query.error}
          onRetry={() => void query.refetch()}
        />
      )}
      {isOnline && query.isPending && (
        <Skeleton accessibilityLabel="Standorte werden geladen" style={styles.cards}>
          {[9, 2, 2].map((lineCount, index) => (
            <CardSkeleton key={index} lineCount={lineCount} />
          ))}
        </Skeleton>
      )}
    </ScrollScreen>
  );
}

function BranchList({ library }: { library: Library }) {
  const contentStyle = useScrollContentStyle();
  const now = useLibraryTime(library.timeZone);
  return (
    <FlatList
      data={sortBranches(library.branches)}
      keyExtractor={(branch) => branch.id}
      renderItem={({ item, index }) => (
        <BranchCard
          branch={item}
          now={now}
          supportsOpeningHours={library.capabilities.openingHours}
          isInitiallyExpanded={index === 0}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          icon="business-outline"
          title="Keine Standorte hinterlegt"
          message="Adressen und Zeiten finden Sie auf der Website Ihrer Bibliothek."
        />
      }
      contentContainerStyle={[contentStyle, styles.cards]}
    />
  );
}

function CardSkeleton({ lineCount }: { lineCount: number }) {
  return (
    <Card style={styles.skeletonCard}>
      <SkeletonBlock width="50%" height={18} />
      {Array.from({ length: lineCount }, (_, index) => (
        <SkeletonBlock key={index} width={index < 2 ? '65%' : '100%'} height={14} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  skeletonCard: { gap: spacing.md },
  cards: { gap: spacing.md, paddingTop: spacing.xs },
});
