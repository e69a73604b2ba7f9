import { createShipTime, getOffsetAcrossDateLine, shouldOfferClearing } from './shipTime';

const createAssignments = (statuses) =>
  statuses.map((status, index) => ({ id: `assignment-${index}`, status, plannedJoin: `${2026 + index}-01-01` }));

test.each([
  [['onboard'], ['completed'], true],
  [['joining'], ['completed', 'confirmed'], true],
  [['onboard'], ['onboard'], false],
  [['completed'], ['completed'], false],
  [[], ['completed'], true],
  [[], ['completed', 'confirmed'], false],
  [['onboard', 'confirmed'], ['completed', 'onboard'], false],
])('with assignments that were %p and are %p, the offer to clear is %p', (earlierStatuses, statuses, expected) => {
  const shipTime = createShipTime(480, createAssignments(earlierStatuses));

  expect(shouldOfferClearing({ shipTime, assignments: createAssignments(statuses), hasJoiningFlag: true })).toBe(
    expected,
  );
});

test('clearing is offered to a user who reconnects after the assignment has left the app', () => {
  const shipTime = createShipTime(480, createAssignments(['onboard']));

  expect(shouldOfferClearing({ shipTime, assignments: undefined, hasJoiningFlag: false })).toBe(true);
});

test.each([
  [720, -720],
  [-660, 780],
  [480, null],
  [0, null],
])('across the date line an offset of %i minutes becomes %p', (offsetMinutes, expected) => {
  expect(getOffsetAcrossDateLine(offsetMinutes)).toBe(expected);
});
