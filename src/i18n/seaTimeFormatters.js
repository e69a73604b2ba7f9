import { splitDuration } from '../lib/seaTime';

export function createSeaTimeFormatters({ t, formatDate }) {
  const formatCount = (count) => String(count).replace(/\B(?=(\d{3})+$)/g, t('common.groupSeparator'));

  return {
    formatCount,
    formatDays: (count) => t('seaTime.days', { count, number: formatCount(count) }),

    /** The two largest units: "4 y 2 m", "8 m 28 d" or "12 d". */
    formatDuration(dayCount) {
      const duration = splitDuration(dayCount);
      if (duration.years > 0) {
        return t('seaTime.duration.years', duration);
      }
      return t(duration.months > 0 ? 'seaTime.duration.months' : 'seaTime.duration.days', duration);
    },

    /** "3 Feb – 28 Oct 2026", or "since 3 Feb 2026" for an open contract. */
    formatPeriod({ signOn, signOff, dayCount }) {
      if (!signOff) {
        return t(dayCount > 0 ? 'seaTime.since' : 'seaTime.from', { date: formatDate(signOn) });
      }
      const isOneYear = signOn.slice(0, 4) === signOff.slice(0, 4);
      const dates = [formatDate(signOn, isOneYear ? 'D MMM' : undefined), formatDate(signOff)];
      // A line may break between the dates, but not inside one.
      return dates.map((date) => date.replace(/ /g, '\u00a0')).join(' – ');
    },
  };
}
