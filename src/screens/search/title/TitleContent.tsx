import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type ScrollHandlerProcessed } from 'react-native-reanimated';

import { Button } from '../../../components/actions/Button';
import { OfflineBanner } from '../../../components/feedback/Banner';
import { CardList, CardRow } from '../../../components/layout/Card';
import { ListRow } from '../../../components/layout/ListRow';
import { useScrollContentStyle } from '../../../components/layout/Screen';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { IconText } from '../../../components/text/IconText';
import type { TitleWithCopies } from '../../../core/api/generated/types.gen';
import { useIsOnline } from '../../../core/device/DeviceContext';
import { formatDateTime } from '../../../core/format/dates';
import { formatCount } from '../../../core/format/numbers';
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
            <CopiesHeader detail={detail} isOutdated={isOutdated} onRefresh={onRefresh} />
          )}
          {title.availability.status === 'no_copies' && <NoCopiesCard />}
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
      // Android cannot select text in a list that detaches its clipped rows.
      removeClippedSubviews={false}
      contentContainerStyle={[contentStyle, { paddingTop }]}
    />
  );
}

function CopiesHeader({ detail, isOutdated, onRefresh }: Omit<TitleContentProps, 'onScroll'>) {
  const isOnline = useIsOnline();
  const showsAge = isOnline && (isOutdated || !detail.copiesLive);
  const ageText = `Stand: ${formatDateTime(detail.copiesUpdatedAt)}`;
  return (
    <>
      <SectionHeader
        title={formatCount(detail.copies.length, 'Exemplar', 'Exemplare')}
        action={showsAge ? { label: 'Aktualisieren', onPress: onRefresh } : undefined}
      />
      {!isOnline && <OfflineBanner message={ageText} style={styles.banner} />}
      {showsAge && (
        <View style={styles.age}>
          <IconText icon="time-outline" text={ageText} />
        </View>
      )}
    </>
  );
}

function NoCopiesCard() {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title="Exemplare" />
      <CardList>
        <ListRow
          icon="albums-outline"
          tone="neutral"
          title="Kein Exemplar verzeichnet"
          description="Die Bibliothek hilft Ihnen gern weiter."
          onPress={() => navigation.navigate('Branches')}
        />
      </CardList>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md },
  age: { marginTop: -spacing.sm, marginBottom: 10, paddingHorizontal: 2 },
  showAll: { marginTop: spacing.md },
});
