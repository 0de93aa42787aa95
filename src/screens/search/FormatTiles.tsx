import { StyleSheet, View } from 'react-native';

import { ScalePressable } from '../../components/actions/ScalePressable';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { useIsCompactWidth } from '../../components/layout/useCompactLayout';
import { formatIcons } from '../../components/media/FormatBadge';
import { AppText } from '../../components/text/AppText';
import { IconTile } from '../../components/text/IconTile';
import type { MediaFormat } from '../../core/api/generated/types.gen';
import { formatNames, MEDIA_FORMATS } from '../../features/catalog/domain/formats';
import { radii, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';

/** The window width, at font scale 1, from which the longest label fits in half of it. */
const MIN_TWO_COLUMN_WIDTH = 360;

export function FormatTiles({ onSelect }: { onSelect: (format: MediaFormat) => void }) {
  const colors = useColors();
  const tileWidth = useIsCompactWidth(MIN_TWO_COLUMN_WIDTH) ? '100%' : '48.8%';
  return (
    <>
      <SectionHeader title="Stöbern" />
      <View style={styles.grid}>
        {MEDIA_FORMATS.map((format) => (
          <ScalePressable
            key={format}
            aria-label={`Stöbern: ${formatNames[format].plural}`}
            onPress={() => onSelect(format)}
            style={[
              styles.tile,
              {
                width: tileWidth,
                backgroundColor: colors.surface,
                borderColor: colors.outlineVariant,
              },
            ]}
          >
            <IconTile icon={formatIcons[format]} />
            <AppText variant="label">{formatNames[format].plural}</AppText>
          </ScalePressable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
  },
});
