import fc from 'fast-check';

import {
  calculateContractProgress,
  pickAssignment,
  selectActiveAssignments,
  selectJoiningAssignments,
} from './assignments';
import { addDays } from './dates';

const today = '2028-03-01';
const buildAssignment = (id, status, plannedJoin, fields) => ({ id, status, plannedJoin, travelLegs: [], ...fields });
const getIds = (assignments) => assignments.map(({ id }) => id);

test('the next assignment has the earliest join among proposed, confirmed and joining', () => {
  const assignments = [
    buildAssignment('later', 'confirmed', '2028-09-01'),
    buildAssignment('cancelled', 'cancelled', '2028-03-02'),
    buildAssignment('unknown', 'on_hold', '2028-03-03'),
    buildAssignment('earliest', 'proposed', '2028-04-01'),
  ];

  expect(getIds(selectActiveAssignments(assignments))).toEqual(['earliest']);
});

test('the on-board assignment precedes the next one', () => {
  const assignments = [
    buildAssignment('next', 'joining', '2028-01-01'),
    buildAssignment('onboard', 'onboard', '2028-02-01'),
  ];

  expect(getIds(selectActiveAssignments(assignments))).toEqual(['onboard', 'next']);
});

test.each([
  ['2028-02-16T09:00:00Z', ['completed']],
  ['2028-02-15T23:00:00Z', []],
])('an assignment completed at %s is listed for 14 days', (completedAt, expectedIds) => {
  const assignments = [buildAssignment('completed', 'completed', '2027-06-01', { completedAt })];

  expect(getIds(selectJoiningAssignments(assignments, today))).toEqual(expectedIds);
});

test.each([
  ['2028-03-01', 'completed'],
  ['2028-02-29', 'next'],
])('with a flight home that arrives on %s, the default assignment is %s', (arrivalDate, expectedId) => {
  const assignments = [
    buildAssignment('completed', 'completed', '2027-06-01', {
      travelLegs: [{ departureDate: '2028-02-28', arrivalDate }],
    }),
    buildAssignment('next', 'proposed', '2028-06-01'),
  ];

  expect(pickAssignment(assignments, { today }).id).toBe(expectedId);
});

test.each([
  ['2028-03-01', 1],
  ['2028-02-28', 3],
  ['2028-03-05', 0],
])('a contract joined on %s has %i days served on 1 March of a leap year', (plannedJoin, servedDayCount) => {
  expect(calculateContractProgress({ plannedJoin, plannedSignOff: null }, today)).toEqual({
    servedDayCount,
    remainingDayCount: null,
    fraction: null,
  });
});

test('an overrun contract has a negative remainder and a fraction of 1', () => {
  expect(calculateContractProgress({ plannedJoin: '2027-06-01', plannedSignOff: '2028-02-28' }, today)).toMatchObject({
    remainingDayCount: -2,
    fraction: 1,
  });
});

test('days served and days to sign-off sum to the length of the contract', () => {
  fc.assert(
    fc.property(fc.nat(3000), fc.nat(400), fc.nat(400), (joinOffset, elapsedDayCount, remainingDayCount) => {
      const plannedJoin = addDays('2026-01-01', joinOffset);
      const plannedSignOff = addDays(plannedJoin, elapsedDayCount + remainingDayCount);

      const progress = calculateContractProgress(
        { plannedJoin, plannedSignOff },
        addDays(plannedJoin, elapsedDayCount),
      );

      expect(progress.servedDayCount + progress.remainingDayCount).toBe(elapsedDayCount + remainingDayCount + 1);
    }),
    { seed: 1 },
  );
});
