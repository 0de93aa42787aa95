import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import { EmptyState } from '../../../components/feedback/EmptyState';
import { OfflineState, RequestErrorState } from '../../../components/feedback/RequestErrorState';
import { Skeleton, SkeletonBlock } from '../../../components/feedback/Skeleton';
import { useScrollContentStyle } from '../../../components/layout/Screen';
import { getServerProblem } from '../../../core/api/apiError';
import { useIsOnline } from '../../../core/device/DeviceContext';
import { useTitleQuery } from '../../../features/catalog/application/catalogQueries';
import type { StackScreenProps } from '../../../navigation/routes';
import { radii, spacing } from '../../../theme/metrics';
import { TitleActionBar } from './TitleActionBar';
import { TitleBackdrop } from './TitleBackdrop';
import { TitleContent } from './TitleContent';
import { TitleHeader, useHeaderHeight } from './TitleHeader';
import { TitleHero, TitleHeroSkeleton } from './TitleHero';

export function TitleDetailScreen({ route }: StackScreenProps<'TitleDetail'>) {
  const { titleId, preview } = route.params;
  const query = useTitleQuery(titleId);
  const isOnline = useIsOnline();
  const contentStyle = useScrollContentStyle();
  const paddingTop = useHeaderHeight();
  const scrollOffset = useSharedValue(0);
  const trackScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  const isMissing = getServerProblem(query.error)?.code === 'not_found';
  const detail = isMissing ? undefined : query.data;
  const title = detail?.title ?? preview;
  const refetch = () => void query.refetch();

  function renderUnloadedState() {
    if (isMissing) {
      return (
        <EmptyState
          icon="file-tray-outline"
          tone="neutral"
          title="Nicht mehr im Katalog"
          message="Die Bibliothek führt diesen Titel nicht mehr."
        />
      );
    }
    if (!isOnline) {
      return <OfflineState />;
    }
    if (query.isError) {
      return (
        <RequestErrorState title="Titel nicht geladen" error={query.error} onRetry={refetch} />
      );
    }
    return (
      <>
        {!preview && <TitleHeroSkeleton />}
        <DetailsSkeleton />
      </>
    );
  }

  return (
    <View style={styles.screen}>
      {title && <TitleBackdrop title={title} scrollOffset={scrollOffset} />}
      <TitleHeader title={title} scrollOffset={scrollOffset} />
      {detail ? (
        <>
          <TitleContent
            detail={detail}
            isOutdated={query.isRefetchError}
            onRefresh={refetch}
            onScroll={trackScroll}
          />
          <TitleActionBar detail={detail} />
        </>
      ) : (
        <Animated.ScrollView
          onScroll={trackScroll}
          contentContainerStyle={[contentStyle, { paddingTop }]}
        >
          {/* A title that left the catalog has no availability any more. */}
          {preview && (
            <TitleHero title={isMissing ? { ...preview, availability: undefined } : preview} />
          )}
          {renderUnloadedState()}
        </Animated.ScrollView>
      )}
    </View>
  );
}

function DetailsSkeleton() {
  return (
    <Skeleton accessibilityLabel="Angaben werden geladen" style={styles.skeleton}>
      <SkeletonBlock width="100%" height={14} />
      <SkeletonBlock width="94%" height={14} />
      <SkeletonBlock width="60%" height={14} />
      <View style={styles.skeletonHeading}>
        <SkeletonBlock width={110} height={18} />
      </View>
      <SkeletonBlock width="100%" height={128} radius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  skeleton: { gap: spacing.sm },
  skeletonHeading: { marginTop: spacing.lg, marginBottom: spacing.xs },
});
