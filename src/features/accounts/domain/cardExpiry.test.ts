import { getCardValidity } from './cardExpiry';

const profile = { displayName: 'Anna', cardNumber: '1234', homeBranch: 'ZB', expired: false };

test.each([
  [null, 'valid'],
  ['2027-04-01', 'valid'],
  ['2027-03-31', 'expiring'],
  ['2027-03-01', 'expiring'],
  ['2027-02-28', 'expired'],
])('on 2027-03-01 a card with expiry date %s is %s', (expiryDate, expected) => {
  expect(getCardValidity({ ...profile, expiryDate }, '2027-03-01')).toBe(expected);
});
