import { StyleSheet, View } from 'react-native';

import { ScalePressable } from '../../components/actions/ScalePressable';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { formatIcons } from '../../components/media/FormatBadge';
import { AppText } from '../../components/text/AppText';
import { IconTile } from '../../components/text/IconTile';
import type { MediaFormat } from '../../core/api/generated/types.gen';
import { formatNames, MEDIA_FORMATS } from '../../features/catalog/domain/formats';
import { radii, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';

export function FormatTiles({ onSelect }: { onSelect: (format: MediaFormat) => void }) {
  const colors = useColors();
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
              { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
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
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Two columns, or one where a label does not fit in half the width.
  tile: {
    flexGrow: 1,
    minWidth: '48%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
  },
});
