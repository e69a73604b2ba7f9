import { countDaysBetween, DAY_MS } from './dates';
import { hasRemainingTravel } from './travel';

const UPCOMING_STATUSES = ['proposed', 'confirmed', 'joining'];
// Mirrors the period for which the server keeps the joining flag.
const HOMEBOUND_PERIOD_MS = 14 * DAY_MS;

function sortByJoinDate(assignments) {
  return [...assignments].sort((first, second) => first.plannedJoin.localeCompare(second.plannedJoin));
}

/** Returns the on-board assignment, then the next one. Either may be absent. */
export function selectActiveAssignments(assignments) {
  const sortedAssignments = sortByJoinDate(assignments);
  return [
    sortedAssignments.filter(({ status }) => status === 'onboard').at(-1),
    sortedAssignments.find(({ status }) => UPCOMING_STATUSES.includes(status)),
  ].filter(Boolean);
}

/** Returns the assignment that was completed last, for 14 days after its completion. It holds the flight home. */
export function findHomeboundAssignment(assignments, today) {
  return sortByJoinDate(assignments)
    .filter(({ status, completedAt }) => status === 'completed' && completedAt)
    .filter(({ completedAt }) => Date.parse(today) - Date.parse(completedAt) <= HOMEBOUND_PERIOD_MS)
    .at(-1);
}

/** Returns the active assignments and the homebound one, in the order in which the user serves them. */
export function selectJoiningAssignments(assignments, today) {
  return [findHomeboundAssignment(assignments, today), ...selectActiveAssignments(assignments)].filter(Boolean);
}

/** Returns the assignment with assignmentId, or else the first one that is not over. */
export function pickAssignment(assignments, { assignmentId, today }) {
  return (
    assignments.find(({ id }) => id === assignmentId) ??
    assignments.find((assignment) => assignment.status !== 'completed' || hasRemainingTravel(assignment, today)) ??
    assignments[0]
  );
}

/** Returns 'onboard', 'homebound' or 'next'. */
export function getAssignmentPhase({ status }) {
  return { onboard: 'onboard', completed: 'homebound' }[status] ?? 'next';
}

/**
 * The day of joining and today both count as served, as they do in sea time.
 * remainingDayCount is negative after plannedSignOff. Without plannedSignOff, it and fraction are null.
 */
export function calculateContractProgress({ plannedJoin, plannedSignOff }, today) {
  const servedDayCount = Math.max(0, countDaysBetween(plannedJoin, today) + 1);
  if (!plannedSignOff) {
    return { servedDayCount, remainingDayCount: null, fraction: null };
  }
  return {
    servedDayCount,
    remainingDayCount: countDaysBetween(today, plannedSignOff),
    fraction: Math.min(1, servedDayCount / (countDaysBetween(plannedJoin, plannedSignOff) + 1)),
  };
}
