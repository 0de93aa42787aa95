import { formatMoney, parseCents } from './money';

it.each([
  ['1.15', 115],
  ['0.29', 29],
  ['-0.30', -30],
])('parses %s as exact cents', (amount, expected) => {
  expect(parseCents(amount)).toBe(expected);
});

it.each([
  ['1.00', '1,00\u00A0€'],
  ['0.05', '0,05\u00A0€'],
  ['1234.50', '1.234,50\u00A0€'],
  ['-0.30', '−0,30\u00A0€'],
])('formats %s in German notation', (amount, expected) => {
  expect(formatMoney(amount)).toBe(expected);
});
