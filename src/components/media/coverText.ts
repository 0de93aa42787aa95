export interface CoverTextBox {
  width: number;
  height: number;
  maxFontSize: number;
  minFontSize: number;
}

export interface CoverTextLayout {
  fontSize: number;
  lines: string[];
}

export const COVER_LINE_HEIGHT_RATIO = 1.2;
const FONT_SIZE_STEP = 0.5;
const ELLIPSIS = '…';

/** Upper bounds of glyph widths in em for the heavy weights of San Francisco and Roboto. */
const glyphWidths: readonly [RegExp, number][] = [
  [/[ ijlI.,:;!'|]/, 0.33],
  [/[frt()[\]/-]/, 0.45],
  [/[mw]/, 0.93],
  [/[a-zß-ž]/, 0.64],
  [/[\d?"]/, 0.7],
  [/[A-LN-VX-ZÀ-Þ]/, 0.78],
];
const WIDEST_GLYPH_WIDTH = 1.08;

export function estimateTextWidth(text: string, fontSize: number): number {
  let widthInEm = 0;
  for (const character of text) {
    widthInEm +=
      glyphWidths.find(([pattern]) => pattern.test(character))?.[1] ?? WIDEST_GLYPH_WIDTH;
  }
  return widthInEm * fontSize;
}

/** Splits after spaces and after hyphens, the only positions at which a line may end. */
function splitIntoSegments(text: string): string[] {
  return (
    text
      .trim()
      .replace(/\s+/g, ' ')
      .match(/[^ -]*-+ ?|[^ -]+ ?/g) ?? []
  );
}

function wrapSegments(segments: readonly string[], width: number, fontSize: number): string[] {
  const lines: string[] = [];
  let line = '';
  for (const segment of segments) {
    if (line !== '' && estimateTextWidth((line + segment).trimEnd(), fontSize) > width) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += segment;
  }
  return [...lines, line.trimEnd()];
}

function fitSegments(segments: readonly string[], box: CoverTextBox): CoverTextLayout | null {
  for (let fontSize = box.maxFontSize; fontSize >= box.minFontSize; fontSize -= FONT_SIZE_STEP) {
    const lines = wrapSegments(segments, box.width, fontSize);
    const fitsHeight = lines.length * fontSize * COVER_LINE_HEIGHT_RATIO <= box.height;
    if (fitsHeight && lines.every((line) => estimateTextWidth(line, fontSize) <= box.width)) {
      return { fontSize, lines };
    }
  }
  return null;
}

const MAX_SHORTENED_SEGMENT_COUNT = 8;
const MIN_SHORTENED_LENGTH = 10;

/**
 * Breaks `text` into lines at the largest font size that fits `box`. Text that does not fit loses
 * whole trailing words and ends in an ellipsis. Returns null if too little of it would remain.
 */
export function layOutCoverText(text: string, box: CoverTextBox): CoverTextLayout | null {
  const segments = splitIntoSegments(text);
  if (segments.length === 0) {
    return null;
  }
  let layout = fitSegments(segments, box);
  for (
    let count = Math.min(segments.length - 1, MAX_SHORTENED_SEGMENT_COUNT);
    layout === null;
    count--
  ) {
    const leadingSegments = segments.slice(0, count);
    if (leadingSegments.join('').length < MIN_SHORTENED_LENGTH) {
      return null;
    }
    layout = fitSegments([...leadingSegments, ELLIPSIS], box);
  }
  return layout;
}

const LEADING_ARTICLE = /^(der|die|das|ein|eine|the|a|an)\s+/i;

/** Returns the first letter or digit of `title` after a leading article, or '' if it has none. */
export function getInitial(title: string): string {
  const [initial = ''] = /[\p{L}\p{N}]/u.exec(title.replace(LEADING_ARTICLE, '')) ?? [];
  return initial.toUpperCase();
}
