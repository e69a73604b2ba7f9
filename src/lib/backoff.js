/** Exponential backoff with jitter: a random delay between half of the step and the whole step. */
export function calculateBackoffMs(failureCount, { baseMs, maxMs }) {
  const stepMs = Math.min(maxMs, baseMs * 2 ** (failureCount - 1));
  return stepMs * (0.5 + Math.random() / 2);
}
