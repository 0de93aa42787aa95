import { formatInteger } from './numbers';

/** Converts a decimal string with two fraction digits (`"1.15"`) to integer cents. */
export function parseCents(amount: string): number {
  return Math.round(Number(amount) * 100);
}

/** Formats 100 as `1,00 €`, with a no-break space before the sign. */
export function formatCents(cents: number): string {
  const sign = cents < 0 ? '−' : '';
  const euros = formatInteger(Math.floor(Math.abs(cents) / 100));
  const fraction = String(Math.abs(cents) % 100).padStart(2, '0');
  return `${sign}${euros},${fraction}\u00A0€`;
}

/** Formats the API's decimal string `"1.00"` as `1,00 €`. */
export function formatMoney(amount: string): string {
  return formatCents(parseCents(amount));
}
