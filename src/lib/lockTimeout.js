import { MINUTE_MS } from './dates';

export const LOCK_TIMEOUT_MS = 15 * MINUTE_MS;
// Network time corrections move the clock back by seconds.
const CLOCK_TOLERANCE_MS = MINUTE_MS;

/**
 * Whether an absence requires the lock. wallElapsedMs is measured on the clock that the user can set.
 * monotonicElapsedMs is a lower bound of the real time: it stops in deep sleep, and is 0 across a cold start.
 */
export function isLockDue({ wallElapsedMs, monotonicElapsedMs }) {
  const wasClockSetBack = wallElapsedMs < monotonicElapsedMs - CLOCK_TOLERANCE_MS;
  return wasClockSetBack || Math.max(wallElapsedMs, monotonicElapsedMs) > LOCK_TIMEOUT_MS;
}
