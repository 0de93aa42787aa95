import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { RefreshControl, SectionList, StyleSheet, View } from 'react-native';

import { Banner, OfflineBanner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { CardRow } from '../../components/layout/Card';
import { useScrollContentStyle } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { useIsOnline } from '../../core/device/DeviceContext';
import { formatDateTime } from '../../core/format/dates';
import { formatNames } from '../../features/catalog/domain/formats';
import type { useWishlistItems } from '../../features/wishlist/application/useWishlistItems';
import { groupByFormat, type WishlistItem } from '../../features/wishlist/domain/wishlistItems';
import { spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { ShelfFilter } from './ShelfFilter';
import { WishlistRow } from './WishlistRow';

interface WishlistContentProps {
  wishlist: ReturnType<typeof useWishlistItems>;
  visibleItems: readonly WishlistItem[];
  branchId: string | null;
  onChangeBranch: (branchId: string | null) => void;
}

export function WishlistContent({
  wishlist,
  visibleItems,
  branchId,
  onChangeBranch,
}: WishlistContentProps) {
  const colors = useColors();
  const isOnline = useIsOnline();
  const contentStyle = useScrollContentStyle();
  const [isPulling, setIsPulling] = useState(false);
  const listRef = useRef<SectionList<WishlistItem, ReturnType<typeof groupByFormat>[number]>>(null);
  useScrollToTop(listRef);

  const { items, checkedAt, query } = wishlist;
  const ageText = checkedAt
    ? `Stand: ${formatDateTime(checkedAt)}`
    : 'Die Verfügbarkeit ist noch nicht bekannt.';

  function refreshByPull() {
    if (isOnline) {
      setIsPulling(true);
      void query.refetch().then(() => setIsPulling(false));
    }
  }

  return (
    <SectionList
      ref={listRef}
      sections={groupByFormat(visibleItems)}
      keyExtractor={(item) => item.entry.titleId}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section }) => (
        <SectionHeader title={formatNames[section.format].plural} />
      )}
      renderItem={({ item, index, section }) => (
        <CardRow isFirst={index === 0} isLast={index === section.data.length - 1}>
          <WishlistRow item={item} showsShelfMarks={branchId !== null} />
        </CardRow>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <ShelfFilter items={items} branchId={branchId} onChange={onChangeBranch} />
          {!isOnline && <OfflineBanner message={ageText} />}
          {isOnline && query.isError && !query.isFetching && (
            <Banner
              tone="warning"
              icon="warning"
              title="Verfügbarkeit nicht aktualisiert"
              message={ageText}
              actions={[{ label: 'Erneut versuchen', onPress: () => void query.refetch() }]}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="location-outline"
          title={checkedAt ? 'Hier gerade nichts im Regal' : 'Verfügbarkeit unbekannt'}
          message="Wählen Sie einen anderen Standort oder sehen Sie sich die ganze Liste an."
          action={{ label: 'Alle anzeigen', onPress: () => onChangeBranch(null) }}
        />
      }
      refreshControl={
        <RefreshControl
          refreshing={isPulling}
          onRefresh={refreshByPull}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: 2 },
});
