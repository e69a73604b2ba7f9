import { useTranslation } from 'react-i18next';

import { HeroCard } from '../../components/HeroCard';
import { MINUTE_MS } from '../../lib/dates';
import { formatShortPosition } from '../../lib/position';
import { readClock } from '../../lib/prayerSchedule';
import { calculateQiblaBearing } from '../../lib/prayerTimes';
import { formatClockName, formatDuration } from './labels';

export function NextPrayerCard({ settings: { location, method, clock }, nextPrayer: { prayer, timestampMs }, nowMs }) {
  const { t } = useTranslation();
  const duration = formatDuration(t, Math.ceil((timestampMs - nowMs) / MINUTE_MS));
  const offsetMinutes = clock.getOffsetMinutes(timestampMs);
  const degrees = String(calculateQiblaBearing(location)).padStart(3, '0');

  return (
    <HeroCard
      overline={t('voyage.prayer.next', { duration })}
      title={`${t(`voyage.prayers.${prayer}`)} ${readClock(clock, timestampMs).time}`}
      titleVariant="display"
      subtitle={formatClockName(t, { kind: clock.kind, name: location.name, offsetMinutes })}
      facts={[
        { label: t('voyage.prayer.location'), value: location.name ?? formatShortPosition(location) },
        { label: t('voyage.prayer.method'), value: t(`voyage.methods.${method}.name`) },
        { label: t('voyage.prayer.qibla'), value: t('voyage.prayer.bearing', { degrees }) },
      ]}
    />
  );
}
