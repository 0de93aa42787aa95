import { selectPickupBranch } from './reservationOptions';

const central = { id: 'ZB', name: 'Zentralbibliothek' };
const north = { id: 'NORD', name: 'Nord' };

test('skips a preferred branch that is not offered', () => {
  expect(selectPickupBranch([central, north], [null, 'BUS', 'NORD', 'ZB'])).toBe(north);
});

test('selects the only branch', () => {
  expect(selectPickupBranch([north], ['ZB'])).toBe(north);
});

test('guesses none of several branches', () => {
  expect(selectPickupBranch([central, north], ['BUS'])).toBeNull();
});
