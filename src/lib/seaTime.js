import { addDays, addMonths, countDaysBetween } from './dates';
import { normalizeText } from './text';

// STCW regulation I/1 counts 30 days as a month when service is made up of shorter periods.
export const DAYS_PER_MONTH = 30;

// The sea-service routes of STCW Code section A-I/11.
const REVALIDATION_ROUTES = [
  { id: 'fiveYears', requiredMonthCount: 12, windowMonthCount: 60 },
  { id: 'sixMonths', requiredMonthCount: 3, windowMonthCount: 6 },
];

/** Returns the contract's days up to today as inclusive offsets from today. A future contract has first > last. */
function getDayRange({ signOn, signOff }, today) {
  return { first: countDaysBetween(today, signOn), last: Math.min(0, countDaysBetween(today, signOff ?? today)) };
}

function countDistinctDays(ranges, firstCountedDay = -Infinity) {
  let nextUncountedDay = firstCountedDay;
  let dayCount = 0;
  for (const { first, last } of [...ranges].sort((left, right) => left.first - right.first)) {
    dayCount += Math.max(0, last - Math.max(first, nextUncountedDay) + 1);
    nextUncountedDay = Math.max(nextUncountedDay, last + 1);
  }
  return dayCount;
}

export function sumCreditedDays(entries) {
  return entries.reduce((total, { creditedDayCount }) => total + creditedDayCount, 0);
}

function groupCreditedDays(contracts, fieldName) {
  const groups = new Map();
  for (const contract of contracts.filter(({ dayCount }) => dayCount > 0)) {
    const key = normalizeText(contract[fieldName]);
    const { name = contract[fieldName].trim(), creditedDayCount = 0 } = groups.get(key) ?? {};
    groups.set(key, { name, creditedDayCount: creditedDayCount + contract.creditedDayCount });
  }
  return [...groups.values()].sort((left, right) => right.creditedDayCount - left.creditedDayCount);
}

function calculateRouteProgress({ id, requiredMonthCount, windowMonthCount }, ranges, today) {
  const windowStart = addDays(addMonths(today, -windowMonthCount), 1);
  return {
    id,
    windowStart,
    requiredDayCount: requiredMonthCount * DAYS_PER_MONTH,
    dayCount: countDistinctDays(ranges, countDaysBetween(today, windowStart)),
  };
}

/**
 * Counts both end days of each contract, and no day after today. In the result, contracts are ordered by latest
 * sign-on and gain dayCount (their length) and creditedDayCount. A day that contracts share is credited to the one that
 * began last, so totalsByRank and totalsByVesselType each add up to totalDayCount.
 */
export function calculateSeaTime(seaService, today) {
  const sortedService = [...seaService].sort(
    (left, right) => countDaysBetween(left.signOn, right.signOn) || (left.id < right.id ? -1 : 1),
  );
  const ranges = sortedService.map((contract) => getDayRange(contract, today));
  const contracts = sortedService.map((contract, index) => ({
    ...contract,
    dayCount: countDistinctDays([ranges[index]]),
    creditedDayCount: countDistinctDays(ranges.slice(0, index + 1)) - countDistinctDays(ranges.slice(0, index)),
  }));

  return {
    contracts,
    totalDayCount: countDistinctDays(ranges),
    vesselCount: groupCreditedDays(contracts, 'vesselName').length,
    totalsByRank: groupCreditedDays(contracts, 'rank'),
    totalsByVesselType: groupCreditedDays(contracts, 'vesselType'),
    revalidationRoutes: REVALIDATION_ROUTES.map((route) => calculateRouteProgress(route, ranges, today)),
  };
}

/** The one rounding of a total: down to whole 30-day months, with the remainder in days. */
export function splitDuration(dayCount) {
  const monthCount = Math.floor(dayCount / DAYS_PER_MONTH);
  return { years: Math.floor(monthCount / 12), months: monthCount % 12, days: dayCount % DAYS_PER_MONTH };
}

export function isServingOn(seaService, date) {
  return seaService.some(({ signOn, signOff }) => signOn <= date && (!signOff || signOff > date));
}
