import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type ScrollHandlerProcessed } from 'react-native-reanimated';

import { Button } from '../../../components/actions/Button';
import { Banner, OfflineBanner } from '../../../components/feedback/Banner';
import { CardRow } from '../../../components/layout/Card';
import { useScrollContentStyle } from '../../../components/layout/Screen';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import type { TitleWithCopies } from '../../../core/api/generated/types.gen';
import { useIsOnline } from '../../../core/device/DeviceContext';
import { formatDateTime } from '../../../core/format/dates';
import { sortCopies } from '../../../features/catalog/domain/titles';
import { spacing } from '../../../theme/metrics';
import { CopyRow } from './CopyRow';
import { ExpandableText } from './ExpandableText';
import { TitleFacts } from './TitleFacts';
import { useHeaderHeight } from './TitleHeader';
import { TitleHero } from './TitleHero';
import { WatchCard } from './WatchCard';

const COLLAPSED_COPY_COUNT = 5;

interface TitleContentProps {
  detail: TitleWithCopies;
  /** True if `detail` is an earlier reply, because the latest request failed. */
  isOutdated: boolean;
  onRefresh: () => void;
  onScroll: ScrollHandlerProcessed;
}

/** The copies are the list's rows, because a magazine can have hundreds. */
export function TitleContent({ detail, isOutdated, onRefresh, onScroll }: TitleContentProps) {
  const contentStyle = useScrollContentStyle();
  const paddingTop = useHeaderHeight();
  const [showsAllCopies, setShowsAllCopies] = useState(false);
  const { title, copies } = detail;
  const visibleCopies = sortCopies(copies).slice(
    0,
    showsAllCopies ? undefined : COLLAPSED_COPY_COUNT,
  );

  return (
    <Animated.FlatList
      data={visibleCopies}
      keyExtractor={(copy) => copy.copyId}
      renderItem={({ item, index }) => (
        <CardRow isFirst={index === 0} isLast={index === visibleCopies.length - 1}>
          <CopyRow copy={item} />
        </CardRow>
      )}
      ListHeaderComponent={
        <>
          <TitleHero title={title} />
          {title.details?.summary ? <ExpandableText text={title.details.summary} /> : null}
          {copies.length > 0 && (
            <>
              <SectionHeader
                title={copies.length > 1 ? `${copies.length} Exemplare` : 'Exemplar'}
              />
              <CopiesAgeBanner detail={detail} isOutdated={isOutdated} onRefresh={onRefresh} />
            </>
          )}
        </>
      }
      ListFooterComponent={
        <>
          {visibleCopies.length < copies.length && (
            <Button
              variant="tonal"
              label={`Alle ${copies.length} Exemplare anzeigen`}
              onPress={() => setShowsAllCopies(true)}
              style={styles.showAll}
            />
          )}
          <WatchCard title={title} />
          {title.details && <TitleFacts title={title} details={title.details} />}
        </>
      }
      onScroll={onScroll}
      contentContainerStyle={[contentStyle, { paddingTop }]}
    />
  );
}

function CopiesAgeBanner({ detail, isOutdated, onRefresh }: Omit<TitleContentProps, 'onScroll'>) {
  const isOnline = useIsOnline();
  const ageText = `Stand: ${formatDateTime(detail.copiesUpdatedAt)}`;
  if (!isOnline) {
    return <OfflineBanner message={ageText} style={styles.banner} />;
  }
  if (detail.copiesLive && !isOutdated) {
    return null;
  }
  return (
    <Banner
      tone="neutral"
      icon="time-outline"
      title={ageText}
      message="Die Verfügbarkeit kann sich seitdem geändert haben."
      actions={[{ label: 'Aktualisieren', onPress: onRefresh }]}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md },
  showAll: { marginTop: spacing.md },
});
