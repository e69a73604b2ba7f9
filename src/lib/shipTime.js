export const SHIP_OFFSET_STEP_MINUTES = 30;
export const MIN_SHIP_OFFSET_MINUTES = -12 * 60;
export const MAX_SHIP_OFFSET_MINUTES = 14 * 60;

export function roundShipOffset(offsetMinutes) {
  return Math.round(offsetMinutes / SHIP_OFFSET_STEP_MINUTES) * SHIP_OFFSET_STEP_MINUTES;
}

/** Returns the offset that shows the same time on the other side of the date line, or null if it is out of range. */
export function getOffsetAcrossDateLine(offsetMinutes) {
  const newOffsetMinutes = offsetMinutes + (offsetMinutes > 0 ? -24 : 24) * 60;
  const isInRange = newOffsetMinutes >= MIN_SHIP_OFFSET_MINUTES && newOffsetMinutes <= MAX_SHIP_OFFSET_MINUTES;
  return isInRange ? newOffsetMinutes : null;
}

/** The stored value. It records each assignment's status, so that only a later completion raises the offer to clear. */
export function createShipTime(offsetMinutes, assignments = []) {
  return { offsetMinutes, assignmentStatuses: Object.fromEntries(assignments.map(({ id, status }) => [id, status])) };
}

/** hasJoiningFlag matters because the assignments leave the phone with that flag, 14 days after the last completion. */
export function shouldOfferClearing({ shipTime, assignments = [], hasJoiningFlag }) {
  if (!shipTime) {
    return false;
  }
  const { assignmentStatuses } = shipTime;
  if (!hasJoiningFlag) {
    return Object.values(assignmentStatuses).includes('onboard');
  }
  // An assignment that was not on the phone when the time was set may be an old one, unless it is the latest.
  const isLatest = ({ plannedJoin }) =>
    assignments.every((other) => other.status === 'cancelled' || other.plannedJoin <= plannedJoin);
  const isNewlyCompleted = (assignment) =>
    assignment.status === 'completed' &&
    (assignment.id in assignmentStatuses ? assignmentStatuses[assignment.id] !== 'completed' : isLatest(assignment));
  return assignments.some(isNewlyCompleted) && !assignments.some(({ status }) => status === 'onboard');
}
