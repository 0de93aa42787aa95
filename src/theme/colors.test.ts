import { type ColorName, darkColors, lightColors, summaryGradient, toneColorNames } from './colors';
import { coverGradients } from './coverColors';

const MIN_TEXT_CONTRAST = 4.5;

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor: string): number {
  const readChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5);
}

function computeContrast(first: string, second: string): number {
  const luminances = [computeLuminance(first), computeLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textPairs: [ColorName, ColorName][] = [
  ['onSurface', 'surfaceVariant'],
  ['onSurface', 'primaryContainer'],
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ...Object.values(toneColorNames).flatMap(
    ({ foreground, container }): [ColorName, ColorName][] => [
      [foreground, container],
      [foreground, 'surface'],
      [foreground, 'background'],
    ],
  ),
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colors', (_name, colors) => {
  it.each(textPairs)('%s on %s meets WCAG AA', (foreground, container) => {
    expect(computeContrast(colors[foreground], colors[container])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});

it.each([...summaryGradient, ...coverGradients.flat()])(
  'gradient text on %s meets WCAG AA',
  (color) => {
    expect(computeContrast(lightColors.onGradient, color)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  },
);
