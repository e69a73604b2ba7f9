import * as fastCheck from 'fast-check';

import { formatDecimal, negateAmount, sumAmounts } from './money';

test.each([
  ['0.00', '0.00'],
  ['999.50', '999.50'],
  ['-100.00', '−100.00'],
  ['12345678901.00', '12,345,678,901.00'],
  ['0.00006154', '0.00006154'],
  ['16250', '16,250'],
])('%s is formatted as %s', (amount, expected) => {
  expect(formatDecimal(amount, { groupSeparator: ',', decimalSeparator: '.' })).toBe(expected);
});

test('a sum keeps the third decimal place of a dinar', () => {
  expect(sumAmounts(['0.10', '0.205'])).toBe('0.305');
});

test.each([
  ['37.50', '-37.50'],
  ['-37.50', '37.50'],
  ['0.00', '0.00'],
])('%s negated is %s', (amount, expected) => {
  expect(negateAmount(amount)).toBe(expected);
});

test('a sum equals the sum of the cents as integers', () => {
  const formatCents = (cents) => `${cents / 100n}.${String(cents % 100n).padStart(2, '0')}`;
  fastCheck.assert(
    fastCheck.property(fastCheck.array(fastCheck.bigInt({ min: 0n, max: 10n ** 17n })), (centAmounts) => {
      expect(sumAmounts(centAmounts.map(formatCents))).toBe(
        formatCents(centAmounts.reduce((sum, cents) => sum + cents, 0n)),
      );
    }),
    { seed: 1 },
  );
});
