import { HOUR_MS } from '../../lib/dates';

// Without the exact-alarm permission, Android delivers up to this much later than asked.
const MAX_DELIVERY_DELAY_MS = HOUR_MS;

/** Brings the phone's scheduled notifications in line with a plan. Calls must not overlap. */
export function createScheduler(notifications) {
  // Empty at launch, so that everything is scheduled again: a force stop on Android clears alarms but not their list.
  const submittedJsonById = new Map();

  return async function applyPlan(plan) {
    const plannedIds = new Set(plan.map(({ id }) => id));
    const scheduled = await notifications.listScheduled();
    const scheduledIds = new Set(scheduled.map(({ id }) => id));

    for (const { id, timestampMs } of scheduled) {
      const delayMs = Date.now() - timestampMs;
      const isAwaitingDelivery = delayMs >= 0 && delayMs < MAX_DELIVERY_DELAY_MS;
      if (!plannedIds.has(id) && !isAwaitingDelivery) {
        await notifications.cancel(id);
        submittedJsonById.delete(id);
      }
    }
    for (const notification of plan) {
      const json = JSON.stringify(notification);
      const isCurrent = scheduledIds.has(notification.id) && submittedJsonById.get(notification.id) === json;
      // iOS rejects a time that has passed since the plan was built.
      if (!isCurrent && notification.timestampMs > Date.now()) {
        await notifications.schedule(notification);
        submittedJsonById.set(notification.id, json);
      }
    }
  };
}
