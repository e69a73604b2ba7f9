// An amount is a decimal string, and never passes through a floating-point number.
import Big from 'big.js';

const MIN_DECIMAL_PLACE_COUNT = 2;

function countDecimalPlaces(amount) {
  return amount.split('.')[1]?.length ?? 0;
}

/** The sum has as many decimal places as the most precise amount. */
export function sumAmounts(amounts) {
  const decimalPlaceCount = Math.max(MIN_DECIMAL_PLACE_COUNT, ...amounts.map(countDecimalPlaces));
  return amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)).toFixed(decimalPlaceCount);
}

export function negateAmount(amount) {
  return new Big(0).minus(amount).toFixed(countDecimalPlaces(amount));
}

export function isNegativeAmount(amount) {
  return new Big(amount).lt(0);
}

/** Keeps every digit. */
export function formatDecimal(decimal, { groupSeparator, decimalSeparator }) {
  const [integerPart, ...fractionParts] = decimal.replace('-', '−').split('.');
  return [integerPart.replace(/\B(?=(\d{3})+$)/g, groupSeparator), ...fractionParts].join(decimalSeparator);
}
