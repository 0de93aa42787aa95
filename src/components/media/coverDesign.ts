import type { ViewStyle } from 'react-native';

import { coverGradients, coverOverlays } from '../../theme/coverColors';

/** A circle in fractions of the cover's width, measured from its bottom left corner. */
interface Circle {
  x: number;
  y: number;
  radius: number;
  isRing?: boolean;
}

const motifs: readonly (readonly Circle[])[] = [
  [{ x: 0.85, y: 0.2, radius: 0.45 }],
  [0.75, 0.52, 0.29].map((radius) => ({ x: 1, y: 0, radius })),
  [
    { x: 0.2, y: -0.5, radius: 0.95 },
    { x: 1, y: -0.35, radius: 0.9 },
  ],
  [
    { x: 0.78, y: 0.34, radius: 0.38, isRing: true },
    { x: 0.78, y: 0.34, radius: 0.16 },
  ],
  [
    { x: 0.55, y: -0.85, radius: 1.25 },
    { x: 0.74, y: 0.52, radius: 0.13 },
  ],
];

/** 32-bit FNV-1a, so that consecutive ids get unrelated designs. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

export function getCoverGradient(titleId: string): readonly [string, string] {
  return coverGradients[hashText(titleId) % coverGradients.length] ?? coverGradients[0];
}

export function getMotifStyles(titleId: string, coverWidth: number): ViewStyle[] {
  const circles =
    motifs[Math.floor(hashText(titleId) / coverGradients.length) % motifs.length] ?? [];
  return circles.map(({ x, y, radius, isRing }) => ({
    position: 'absolute',
    left: (x - radius) * coverWidth,
    bottom: (y - radius) * coverWidth,
    width: 2 * radius * coverWidth,
    height: 2 * radius * coverWidth,
    borderRadius: radius * coverWidth,
    ...(isRing
      ? { borderWidth: 0.1 * coverWidth, borderColor: coverOverlays.motif }
      : { backgroundColor: coverOverlays.motif }),
  }));
}
