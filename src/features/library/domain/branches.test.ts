import { createLibrary } from '../../../../dev/fake-api/catalogData';
import { createMailUrl, createPhoneUrl, sortBranches } from './branches';

it('lists the branch with the most open days first', () => {
  const branches = createLibrary().branches.reverse();

  expect(sortBranches(branches).map(({ id }) => id)).toEqual(['ZB', 'NORD']);
});

it.each([
  ['030 23125-100', 'tel:03023125100'],
  ['(030) 23125 / 100', 'tel:03023125100'],
  ['+49 (0)30 23125 100', 'tel:+493023125100'],
])('dials %s', (phone, expected) => {
  expect(createPhoneUrl(phone)).toBe(expected);
});

it('keeps a question mark in an address from starting mail headers', () => {
  expect(createMailUrl('info?cc=x@lindenau.example')).toBe('mailto:info%3Fcc%3Dx@lindenau.example');
});
