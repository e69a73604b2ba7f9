import { getExpiry } from './expiry';

test.each([
  ['2027-01-10', 'expired'],
  ['2027-01-11', 'expiring'],
  ['2027-04-11', 'expiring'],
  ['2027-04-12', 'valid'],
  [null, 'valid'],
])('on 2027-01-11 an expiry date of %s is %s', (expiryDate, expectedState) => {
  expect(getExpiry(expiryDate, '2027-01-11').state).toBe(expectedState);
});
