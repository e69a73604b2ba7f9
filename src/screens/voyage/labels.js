import { formatSign, formatUtcOffset } from '../../lib/worldTime';

const MIN_HOURS_SHOWN_AS_DAYS = 48;

/** "23 min", "2 h 23 min" or "3 days". */
export function formatDuration(t, totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours >= MIN_HOURS_SHOWN_AS_DAYS) {
    return t('voyage.duration.days', { count: Math.floor(hours / 24) });
  }
  if (hours === 0) {
    return t('voyage.duration.minutes', { minutes });
  }
  return t(minutes === 0 ? 'voyage.duration.hours' : 'voyage.duration.hoursAndMinutes', { hours, minutes });
}

export function formatTimeDifference(t, differenceMinutes) {
  return differenceMinutes === 0
    ? t('voyage.world.sameTime')
    : `${formatSign(differenceMinutes)}${formatDuration(t, Math.abs(differenceMinutes))}`;
}

/** "Yesterday", "Today" or "Tomorrow"; null for any other dayShift. */
export function formatRelativeDay(t, dayShift) {
  return Math.abs(dayShift) <= 1 ? t(`voyage.days.${dayShift}`) : null;
}

/** "Ship’s time · UTC+8". kind is 'city' (with name), 'ship' or 'phone'. */
export function formatClockName(t, { kind, name, offsetMinutes }) {
  return `${t(`voyage.clocks.${kind}`, { name })} · ${formatUtcOffset(offsetMinutes)}`;
}
