const integerFormat = new Intl.NumberFormat('de-DE');

/** Formats 23945 as `23.945`. */
export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** Formats a count with its noun: `1 Ausleihe`, `3 Ausleihen`. */
export function formatCount(count: number, singular: string, plural: string): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
