import { StyleSheet, View } from 'react-native';

import { TextLink } from '../../../components/actions/TextLink';
import { AvailabilityBadge } from '../../../components/catalog/AvailabilityBadge';
import { Skeleton, SkeletonBlock } from '../../../components/feedback/Skeleton';
import { Cover } from '../../../components/media/Cover';
import { coverDimensions } from '../../../components/media/coverDimensions';
import { FormatBadge } from '../../../components/media/FormatBadge';
import { AppText } from '../../../components/text/AppText';
import { Badge, BadgeRow } from '../../../components/text/Badge';
import { listNamedAuthors, type TitleSummary } from '../../../features/catalog/domain/titles';
import { spacing } from '../../../theme/metrics';
import type { TextVariant } from '../../../theme/typography';
import { useLinkedSearch } from './useLinkedSearch';

function getTitleVariant({ length }: string): TextVariant {
  if (length > 110) {
    return 'title';
  }
  return length > 50 ? 'heading' : 'display';
}

export function TitleHero({ title }: { title: TitleSummary }) {
  const searchFor = useLinkedSearch();
  const { availability } = title;

  return (
    <View style={styles.hero}>
      <Cover {...title} titleId={title.id} size="hero" />
      <AppText variant={getTitleVariant(title.title)} role="heading" centered style={styles.title}>
        {title.title}
      </AppText>
      {title.subtitle ? (
        <AppText color="onSurfaceVariant" centered style={styles.subtitle}>
          {title.subtitle}
        </AppText>
      ) : null}
      <View style={styles.authors}>
        {listNamedAuthors(title.authors).map((author) => (
          <TextLink
            key={author}
            label={author}
            accessibilityLabel={`Mehr von ${author}`}
            onPress={() => searchFor('author', author)}
          />
        ))}
      </View>
      <BadgeRow centered>
        <FormatBadge format={title.format} />
        {title.year ? <Badge outlined label={String(title.year)} /> : null}
        {availability && (
          <AvailabilityBadge status={availability.status} dueDate={availability.nextDueDate} />
        )}
      </BadgeRow>
    </View>
  );
}

export function TitleHeroSkeleton() {
  return (
    <Skeleton accessibilityLabel="Titel wird geladen" style={[styles.hero, styles.skeleton]}>
      <SkeletonBlock {...coverDimensions.hero} />
      <SkeletonBlock width="70%" height={26} />
      <SkeletonBlock width="40%" height={16} />
      <SkeletonBlock width="55%" height={24} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingBottom: spacing.lg },
  title: { alignSelf: 'stretch', marginTop: spacing.lg },
  subtitle: { alignSelf: 'stretch', marginTop: 2 },
  authors: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    minHeight: spacing.xl,
    marginTop: -spacing.xs,
    marginBottom: -2,
  },
  skeleton: { gap: spacing.md },
});
