import { useState } from 'react';
import { PixelRatio, StyleSheet, Text, View } from 'react-native';

import type { Barcode } from '../../../features/accounts/domain/barcode';
import { radii, spacing } from '../../../theme/metrics';

// Scanners need black on white, whatever the theme.
const BAR_COLOR = '#000000';
const PAPER_COLOR = '#FFFFFF';
const BAR_HEIGHT = 104;
const MAX_MODULE_WIDTH = 3;

/** Every bar must be a whole number of pixels wide, or rounding distorts the bars' ratios. */
function getModuleWidth(availableWidth: number, barcode: Barcode): number {
  const pixelRatio = PixelRatio.get();
  const exactWidth = Math.min(availableWidth / barcode.width, MAX_MODULE_WIDTH);
  return Math.floor(exactWidth * pixelRatio) / pixelRatio;
}

/** Shows only the number if `barcode` is null. */
export function BarcodeView({
  barcode,
  cardNumber,
}: {
  barcode: Barcode | null;
  cardNumber: string;
}) {
  const [availableWidth, setAvailableWidth] = useState(0);
  const moduleWidth = barcode ? getModuleWidth(availableWidth, barcode) : 0;

  return (
    <View
      accessible
      role="img"
      aria-label={`${barcode ? 'Strichcode, ' : ''}Ausweisnummer ${[...cardNumber].join(' ')}`}
      onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}
      style={styles.paper}
    >
      {barcode && (
        <View
          style={[
            styles.bars,
            { marginLeft: Math.floor((availableWidth - barcode.width * moduleWidth) / 2) },
          ]}
        >
          {barcode.bars.map(({ start, width }) => (
            <View
              key={start}
              style={[styles.bar, { left: start * moduleWidth, width: width * moduleWidth }]}
            />
          ))}
        </View>
      )}
      <Text style={styles.number}>{cardNumber}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    gap: spacing.sm,
    paddingTop: 20,
    paddingBottom: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: PAPER_COLOR,
  },
  bars: { height: BAR_HEIGHT },
  bar: { position: 'absolute', top: 0, bottom: 0, backgroundColor: BAR_COLOR },
  number: {
    paddingHorizontal: spacing.sm,
    color: BAR_COLOR,
    fontSize: 17,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
    letterSpacing: 1.5,
    textAlign: 'center',
  },
});
