import type { BarcodeSettings, BarcodeSymbology } from '../../../core/api/generated/types.gen';
import { encodeBarcode } from './barcode';

function buildSettings(symbology: BarcodeSymbology): BarcodeSettings {
  return { symbology, startCharacter: 'A', stopCharacter: 'B' };
}

test.each(['code39', 'code128', 'codabar'] as const)(
  'leaves a quiet zone on both sides of %s',
  (symbology) => {
    const { width = 0, bars = [] } = encodeBarcode('00012345', buildSettings(symbology)) ?? {};
    const barEnds = bars.map((bar) => bar.start + bar.width);

    expect(bars[0]?.start).toBe(10);
    expect(width - Math.max(...barEnds)).toBeGreaterThanOrEqual(10);
  },
);

test('adds no second start and stop character to a Codabar number that has them', () => {
  const settings = buildSettings('codabar');

  expect(encodeBarcode('A00012345B', settings)).toEqual(encodeBarcode('00012345', settings));
});

test('returns null for letters that Codabar cannot represent', () => {
  expect(encodeBarcode('LX12345', buildSettings('codabar'))).toBeNull();
});
