import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { type PressableProps, StyleSheet, View } from 'react-native';

import { joinParts } from '../../core/format/text';
import { formatAvailability } from '../../features/catalog/domain/availability';
import { formatNames } from '../../features/catalog/domain/formats';
import { formatAuthors, type TitleSummary } from '../../features/catalog/domain/titles';
import { spacing } from '../../theme/metrics';
import { RowPressable } from '../layout/RowPressable';
import { FormatBadge } from '../media/FormatBadge';
import { RowCover } from '../media/RowCover';
import { AppText } from '../text/AppText';
import { Badge, type BadgeProps, BadgeRow } from '../text/Badge';
import { AvailabilityBadge } from './AvailabilityBadge';

interface TitleRowProps extends Pick<
  PressableProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  title: TitleSummary;
  /** Follows the format and the availability. */
  extraBadge?: BadgeProps;
  /** Keeps the text clear of a control that is placed over the row's top right corner. */
  textInset?: number;
}

/** A card row that opens the title's details. */
export const TitleRow = memo(function TitleRow({
  title,
  extraBadge,
  textInset,
  ...accessibilityProps
}: TitleRowProps) {
  const navigation = useNavigation();
  const { availability } = title;
  const authors = formatAuthors(title.authors);
  const accessibilityLabel = joinParts(
    [
      joinParts([title.title, title.subtitle], ': '),
      authors,
      title.year,
      formatNames[title.format].singular,
      availability && formatAvailability(availability.status, availability.nextDueDate),
      extraBadge?.label,
    ],
    ', ',
  );

  return (
    <RowPressable
      {...accessibilityProps}
      aria-label={accessibilityLabel}
      onPress={() => navigation.navigate('TitleDetail', { titleId: title.id, preview: title })}
    >
      <RowCover {...title} titleId={title.id} />
      <View style={styles.content}>
        <View style={{ paddingRight: textInset }}>
          <AppText variant="title" numberOfLines={3}>
            {title.title}
          </AppText>
          {title.subtitle ? (
            <AppText variant="secondary" numberOfLines={1}>
              {title.subtitle}
            </AppText>
          ) : null}
          {authors || title.year ? (
            <AppText variant="secondary" color="onSurfaceVariant">
              {joinParts([authors, title.year])}
            </AppText>
          ) : null}
        </View>
        <BadgeRow>
          <FormatBadge format={title.format} />
          {availability && (
            <AvailabilityBadge status={availability.status} dueDate={availability.nextDueDate} />
          )}
          {extraBadge && <Badge {...extraBadge} />}
        </BadgeRow>
      </View>
    </RowPressable>
  );
});

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.xs + 2 },
});
