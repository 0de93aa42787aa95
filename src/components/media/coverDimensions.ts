const COVER_ASPECT_RATIO = 0.7;

function createDimensions(width: number, radius: number) {
  return { width, height: Math.round(width / COVER_ASPECT_RATIO), radius };
}

export const coverDimensions = {
  compact: createDimensions(46, 6),
  row: createDimensions(58, 7),
  shelf: createDimensions(108, 9),
  hero: createDimensions(148, 11),
};

export type CoverSize = keyof typeof coverDimensions;
