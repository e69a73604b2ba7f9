import fc from 'fast-check';

import { addDays } from './dates';
import { calculateSeaTime, isServingOn, splitDuration, sumCreditedDays } from './seaTime';

const TODAY = '2027-01-11';
const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 60 };

function createContract(signOn, signOff, fields) {
  return { id: signOn, vesselName: 'MV Rote', vesselType: 'Tanker', rank: 'Bosun', signOn, signOff, ...fields };
}

const getRouteDayCounts = (contracts, today) =>
  calculateSeaTime(contracts, today).revalidationRoutes.map(({ dayCount }) => dayCount);

test.each([
  ['a one-day contract', [['2026-03-01', '2026-03-01']], 1],
  ['both end days', [['2026-02-03', '2026-10-28']], 268],
  ['a leap day', [['2024-02-28', '2024-03-01']], 3],
  ['February of a common year', [['2023-02-28', '2023-03-01']], 2],
  ['an open contract up to today', [['2027-01-01', null]], 11],
  ['a future sign-off up to today', [['2027-01-01', '2027-06-01']], 11],
  ['a contract that begins today', [[TODAY, null]], 1],
  ['nothing of a future contract', [['2027-01-12', null]], 0],
  [
    'the day of a transfer once',
    [
      ['2026-01-01', '2026-01-10'],
      ['2026-01-10', '2026-01-20'],
    ],
    20,
  ],
  [
    'a contract inside another once',
    [
      ['2026-01-01', '2026-01-31'],
      ['2026-01-10', '2026-01-20'],
    ],
    31,
  ],
])('the total counts %s', (_description, periods, expectedDayCount) => {
  const contracts = periods.map(([signOn, signOff]) => createContract(signOn, signOff));

  expect(calculateSeaTime(contracts, TODAY).totalDayCount).toBe(expectedDayCount);
});

test('the day of a promotion on board is credited to the new rank', () => {
  const contracts = [
    createContract('2026-01-01', '2026-01-10', { rank: 'Third Officer' }),
    createContract('2026-01-10', '2026-01-20', { rank: 'Second Officer' }),
  ];

  expect(calculateSeaTime(contracts, TODAY).totalsByRank).toEqual([
    { name: 'Second Officer', creditedDayCount: 11 },
    { name: 'Third Officer', creditedDayCount: 9 },
  ]);
});

test('spellings that differ in case and spacing form one group', () => {
  const contracts = [
    createContract('2025-01-01', '2025-01-10', { vesselType: 'BULK  CARRIER ' }),
    createContract('2026-01-01', '2026-01-10', { vesselType: 'Bulk carrier' }),
  ];

  expect(calculateSeaTime(contracts, TODAY).totalsByVesselType).toEqual([
    { name: 'Bulk carrier', creditedDayCount: 20 },
  ]);
});

test('days are added before they are rounded to months', () => {
  const contracts = [createContract('2025-01-01', '2025-01-20'), createContract('2026-01-01', '2026-01-20')];

  expect(splitDuration(calculateSeaTime(contracts, TODAY).totalDayCount)).toEqual({ years: 0, months: 1, days: 10 });
});

test.each([
  [359, { years: 0, months: 11, days: 29 }],
  [360, { years: 1, months: 0, days: 0 }],
])('%i days are rounded down to %j', (dayCount, expectedDuration) => {
  expect(splitDuration(dayCount)).toEqual(expectedDuration);
});

test.each([
  ['2022-01-11', [0, 0]],
  ['2022-01-12', [1, 0]],
  ['2022-01-31', [20, 0]],
])('the 5-year window cuts a contract that ends on %s', (signOff, expectedDayCounts) => {
  expect(getRouteDayCounts([createContract('2021-06-01', signOff)], TODAY)).toEqual(expectedDayCounts);
});

test('the 6-month window starts the day after the same date 6 months ago', () => {
  expect(getRouteDayCounts([createContract('2026-07-10', '2026-07-13')], TODAY)).toEqual([4, 2]);
});

test.each([
  ['2028-02-29', ['2023-03-01', '2027-08-30']],
  ['2028-08-31', ['2023-09-01', '2028-03-01']],
])('on %s the windows start on %j', (today, expectedStarts) => {
  expect(calculateSeaTime([], today).revalidationRoutes.map(({ windowStart }) => windowStart)).toEqual(expectedStarts);
});

test.each([
  [null, true],
  ['2027-01-12', true],
  [TODAY, false],
])('with signOff=%s, isServingOn today is %s', (signOff, isExpectedToServe) => {
  expect(isServingOn([createContract('2026-06-01', signOff)], TODAY)).toBe(isExpectedToServe);
});

describe('for any history', () => {
  const today = '2028-03-15';
  const contractArbitrary = fc.record({
    startOffset: fc.integer({ min: -2100, max: 30 }),
    length: fc.option(fc.nat(400), { freq: 10 }),
    rank: fc.constantFrom('Cadet', 'Bosun', 'Master'),
    vesselType: fc.constantFrom('Tanker', 'Ferry'),
  });
  const historyArbitrary = fc.array(contractArbitrary, { maxLength: 8 }).map((entries) =>
    entries.map(({ startOffset, length, ...fields }, index) =>
      createContract(addDays(today, startOffset), length === null ? null : addDays(today, startOffset + length), {
        id: `id-${index}`,
        ...fields,
      }),
    ),
  );
  const calendarDates = Array.from({ length: 2101 }, (_, index) => addDays(today, -index));
  const listServedDates = (contracts) =>
    calendarDates.filter((date) =>
      contracts.some(({ signOn, signOff }) => signOn <= date && date <= (signOff ?? today)),
    );
  const assertProperty = (check) => fc.assert(fc.property(historyArbitrary, check), PROPERTY_OPTIONS);

  test('the total equals a day-by-day count of the calendar', () => {
    assertProperty((contracts) => {
      expect(calculateSeaTime(contracts, today).totalDayCount).toBe(listServedDates(contracts).length);
    });
  });

  test('each revalidation route equals a day-by-day count of its window', () => {
    assertProperty((contracts) => {
      const servedDates = listServedDates(contracts);
      const expectedDayCounts = ['2023-03-16', '2027-09-16'].map(
        (start) => servedDates.filter((date) => date >= start).length,
      );
      expect(getRouteDayCounts(contracts, today)).toEqual(expectedDayCounts);
    });
  });

  test('contracts, ranks and vessel types each add up to the total', () => {
    assertProperty((history) => {
      const { totalDayCount, contracts, totalsByRank, totalsByVesselType } = calculateSeaTime(history, today);
      expect([contracts, totalsByRank, totalsByVesselType].map(sumCreditedDays)).toEqual(Array(3).fill(totalDayCount));
    });
  });

  test('the order of the records does not change the result', () => {
    assertProperty((contracts) => {
      expect(calculateSeaTime([...contracts].reverse(), today)).toEqual(calculateSeaTime(contracts, today));
    });
  });
});
