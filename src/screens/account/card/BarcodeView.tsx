import { useState } from 'react';
import { PixelRatio, StyleSheet, Text, View } from 'react-native';

import type { Barcode } from '../../../features/accounts/domain/barcode';
import { radii, spacing } from '../../../theme/metrics';

// Scanners need black on white, whatever the theme.
const BAR_COLOR = '#000000';
const PAPER_COLOR = '#FFFFFF';
const BAR_HEIGHT = 104;
const VERTICAL_SIDE_MARGIN = 64;
const MIN_MODULE_WIDTH = 1;
const MAX_MODULE_WIDTH = 3;
const LONG_NUMBER_LENGTH = 16;

/** Every bar must be a whole number of pixels wide, or rounding distorts the bars' ratios. */
function floorToPixel(length: number): number {
  return Math.floor(length * PixelRatio.get()) / PixelRatio.get();
}

/** Turns a barcode by 90° if its bars would otherwise be too thin to scan. */
function Bars({ barcode, availableWidth }: { barcode: Barcode; availableWidth: number }) {
  const fittingWidth = Math.min(availableWidth / barcode.width, MAX_MODULE_WIDTH);
  const isVertical = fittingWidth < MIN_MODULE_WIDTH;
  const moduleWidth = floorToPixel(Math.max(fittingWidth, MIN_MODULE_WIDTH));
  const length = barcode.width * moduleWidth;
  const frame = isVertical
    ? { height: length, marginHorizontal: VERTICAL_SIDE_MARGIN }
    : { height: BAR_HEIGHT, marginLeft: Math.floor((availableWidth - length) / 2) };

  return (
    <View style={frame}>
      {barcode.bars.map(({ start, width }) => (
        <View
          key={start}
          style={[
            styles.bar,
            isVertical
              ? { top: start * moduleWidth, height: width * moduleWidth, left: 0, right: 0 }
              : { left: start * moduleWidth, width: width * moduleWidth, top: 0, bottom: 0 },
          ]}
        />
      ))}
    </View>
  );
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

  return (
    <View
      accessible
      role="img"
      aria-label={`${barcode ? 'Strichcode, ' : ''}Ausweisnummer ${[...cardNumber].join(' ')}`}
      onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}
      style={styles.paper}
    >
      {barcode && availableWidth > 0 && <Bars barcode={barcode} availableWidth={availableWidth} />}
      <Text style={[styles.number, cardNumber.length > LONG_NUMBER_LENGTH && styles.longNumber]}>
        {cardNumber}
      </Text>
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
  bar: { position: 'absolute', backgroundColor: BAR_COLOR },
  number: {
    paddingHorizontal: spacing.sm,
    color: BAR_COLOR,
    fontSize: 17,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
    letterSpacing: 1.5,
    textAlign: 'center',
  },
  longNumber: { fontSize: 15, letterSpacing: 0 },
});
