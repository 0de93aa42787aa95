import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet, View } from 'react-native';

import { ScalePressable } from '../../components/actions/ScalePressable';
import { Banner } from '../../components/feedback/Banner';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { useIsCompactWidth } from '../../components/layout/useCompactLayout';
import { Cover } from '../../components/media/Cover';
import { coverDimensions } from '../../components/media/coverDimensions';
import { AppText } from '../../components/text/AppText';
import type { CatalogTitle } from '../../core/api/generated/types.gen';
import { useIsOnline } from '../../core/device/DeviceContext';
import { joinParts } from '../../core/format/text';
import { getUserMessage } from '../../core/userError';
import { useNewTitlesQuery } from '../../features/catalog/application/catalogQueries';
import { formatNames } from '../../features/catalog/domain/formats';
import { spacing } from '../../theme/metrics';

const SKELETON_COUNT = 4;

export function NewTitlesShelf() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const query = useNewTitlesQuery();
  const titles = query.data?.pages[0]?.titles;
  if (titles ? titles.length === 0 : !isOnline) {
    return null;
  }

  return (
    <>
      <SectionHeader
        title="Neu im Bestand"
        action={
          titles && {
            label: 'Alle',
            accessibilityLabel: 'Alle neuen Titel anzeigen',
            onPress: () => navigation.navigate('NewTitles'),
          }
        }
      />
      {titles && (
        <FlatList
          horizontal
          data={titles}
          keyExtractor={(title) => title.id}
          renderItem={({ item }) => <ShelfItem title={item} />}
          initialNumToRender={4}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.shelf}
          contentContainerStyle={styles.shelfContent}
        />
      )}
      {query.isPending && <ShelfSkeleton />}
      {query.isLoadingError && (
        <Banner
          tone="warning"
          icon="warning"
          title="Neue Titel wurden nicht geladen"
          message={getUserMessage(query.error)}
          actions={[{ label: 'Erneut versuchen', onPress: () => void query.refetch() }]}
        />
      )}
    </>
  );
}

function ShelfItem({ title }: { title: CatalogTitle }) {
  const navigation = useNavigation();
  const isCompact = useIsCompactWidth();
  const formatName = formatNames[title.format].singular;
  return (
    <ScalePressable
      aria-label={joinParts([`Neu: ${title.title}`, title.authors[0], formatName], ', ')}
      onPress={() => navigation.navigate('TitleDetail', { titleId: title.id, preview: title })}
      style={[styles.item, isCompact && styles.wideItem]}
    >
      <Cover {...title} titleId={title.id} size="shelf" />
      <View>
        <AppText variant="secondaryStrong" numberOfLines={2}>
          {title.title}
        </AppText>
        <AppText variant="secondary" color="onSurfaceVariant" numberOfLines={1}>
          {title.authors[0] ?? formatName}
        </AppText>
      </View>
    </ScalePressable>
  );
}

function ShelfSkeleton() {
  return (
    <Skeleton
      accessibilityLabel="Neue Titel werden geladen"
      style={[styles.shelf, styles.shelfContent, styles.skeleton]}
    >
      {Array.from({ length: SKELETON_COUNT }, (_, index) => (
        <View key={index} style={styles.item}>
          <SkeletonBlock {...coverDimensions.shelf} />
          <SkeletonBlock width="90%" height={13} />
          <SkeletonBlock width="60%" height={13} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  shelf: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  shelfContent: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: 2 },
  skeleton: { flexDirection: 'row', overflow: 'hidden' },
  item: { width: coverDimensions.shelf.width, gap: spacing.sm },
  wideItem: { width: 2 * coverDimensions.shelf.width },
});
