import { useScrollToTop } from '@react-navigation/native';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, useMemo, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '../../components/actions/Button';
import { TitleRow } from '../../components/catalog/TitleRow';
import { Banner, OfflineBanner } from '../../components/feedback/Banner';
import { OfflineState, RequestErrorState } from '../../components/feedback/RequestErrorState';
import { SkeletonRows } from '../../components/feedback/Skeleton';
import { CardRow } from '../../components/layout/Card';
import { useScrollContentStyle } from '../../components/layout/Screen';
import type { CatalogTitle, TitlePage } from '../../core/api/generated/types.gen';
import { useIsOnline } from '../../core/device/DeviceContext';
import { getUserMessage } from '../../core/userError';
import { flattenPages } from '../../features/catalog/domain/titles';
import { spacing } from '../../theme/metrics';

type PagedTitleQuery = UseInfiniteQueryResult<InfiniteData<TitlePage>>;

interface PagedTitleListProps {
  query: PagedTitleQuery;
  header?: ReactElement;
  emptyState: ReactElement;
}

/** A virtualized list of titles with "Mehr laden" and the loading, error and offline states. */
export function PagedTitleList({ query, header, emptyState }: PagedTitleListProps) {
  const isOnline = useIsOnline();
  const contentStyle = useScrollContentStyle();
  const titles = useMemo(() => flattenPages(query.data?.pages ?? []), [query.data]);
  const listRef = useRef<FlatList<CatalogTitle>>(null);
  useScrollToTop(listRef);

  return (
    <FlatList
      ref={listRef}
      data={titles}
      keyExtractor={(title) => title.id}
      renderItem={({ item, index }) => (
        <CardRow isFirst={index === 0} isLast={index === titles.length - 1}>
          <TitleRow title={item} />
        </CardRow>
      )}
      ListHeaderComponent={
        <>
          {!isOnline && titles.length > 0 && (
            <OfflineBanner
              message="Die Verfügbarkeit kann sich geändert haben."
              style={styles.banner}
            />
          )}
          {header}
        </>
      }
      ListEmptyComponent={query.data ? emptyState : <UnloadedState query={query} />}
      ListFooterComponent={query.hasNextPage ? <NextPageControl query={query} /> : null}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    />
  );
}

function UnloadedState({ query }: { query: PagedTitleQuery }) {
  if (!useIsOnline()) {
    return <OfflineState />;
  }
  if (query.isError) {
    return (
      <RequestErrorState
        title="Katalog nicht erreichbar"
        error={query.error}
        onRetry={() => void query.refetch()}
      />
    );
  }
  return <SkeletonRows accessibilityLabel="Titel werden geladen" rowCount={6} />;
}

function NextPageControl({ query }: { query: PagedTitleQuery }) {
  const isOnline = useIsOnline();
  const hasFailed = query.isFetchNextPageError && !query.isFetchingNextPage;
  return (
    <View style={styles.footer}>
      {hasFailed && (
        <Banner
          tone="error"
          icon="alert-circle"
          title="Weitere Titel wurden nicht geladen"
          message={getUserMessage(query.error)}
        />
      )}
      <Button
        variant="tonal"
        label={hasFailed ? 'Erneut versuchen' : 'Mehr laden'}
        disabled={!isOnline}
        loading={query.isFetchingNextPage}
        onPress={() => void query.fetchNextPage()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginVertical: spacing.sm },
  footer: { gap: spacing.md, marginTop: spacing.md },
});
