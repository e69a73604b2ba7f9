import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useFormatters';
import { addDays } from '../../lib/dates';
import { buildPrayerDay, readClock } from '../../lib/prayerSchedule';
import { CONTROL_HEIGHT, createStylesHook, space } from '../../theme';
import { formatRelativeDay } from './labels';

const TIME_ICONS = {
  fajr: 'cloudy-night-outline',
  sunrise: 'partly-sunny-outline',
  dhuhr: 'sunny-outline',
  asr: 'sunny-outline',
  maghrib: 'partly-sunny-outline',
  isha: 'moon-outline',
};

function TimeRow({ entry: { name, time, dayShift }, isNext }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isNext ? 'accent' : 'text';
  const title = t(`voyage.prayers.${name}`);
  const dayNote = dayShift !== 0 && t(dayShift > 0 ? 'voyage.prayer.afterMidnight' : 'voyage.prayer.beforeMidnight');
  const label = [title, time, dayNote, isNext && t('voyage.prayer.nextMarker')].filter(Boolean).join(', ');

  return (
    <View accessible role="group" aria-label={label} style={[styles.row, isNext && styles.nextRow]}>
      <Icon name={TIME_ICONS[name]} color={color} />
      <View style={styles.name}>
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {dayNote && (
          <Text variant="small" color="secondary">
            {dayNote}
          </Text>
        )}
      </View>
      <Text variant="mono" color={color} style={styles.time}>
        {time}
      </Text>
    </View>
  );
}

/** One day's six times, with controls for other days. */
export function PrayerDay({ settings, nextPrayer, nowMs }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const [dayShift, setDayShift] = useState(0);
  const date = addDays(readClock(settings.clock, nowMs).date, dayShift);
  const { entries, isEstimated } = buildPrayerDay(settings, date);
  const dateLabel = (
    <Text variant="bodyStrong" aria-live="polite" style={styles.centered}>
      {`${formatRelativeDay(t, dayShift) ?? formatDate(date, 'dddd')}, ${formatDate(date, 'D MMMM')}`}
    </Text>
  );

  return (
    <>
      <View style={styles.pager}>
        <IconButton
          icon="chevron-back"
          variant="plain"
          label={t('voyage.prayer.previousDay')}
          onPress={() => setDayShift(dayShift - 1)}
        />
        {dayShift === 0 ? (
          <View style={styles.date}>{dateLabel}</View>
        ) : (
          <Touchable onPress={() => setDayShift(0)} style={styles.date}>
            {dateLabel}
            <Text variant="captionStrong" color="accent" style={styles.centered}>
              {t('voyage.prayer.backToToday')}
            </Text>
          </Touchable>
        )}
        <IconButton
          icon="chevron-forward"
          variant="plain"
          label={t('voyage.prayer.nextDay')}
          onPress={() => setDayShift(dayShift + 1)}
        />
      </View>
      {isEstimated && (
        <Callout title={t('voyage.prayer.estimatedTitle')} message={t('voyage.prayer.estimatedMessage')} />
      )}
      <RowGroup>
        {entries.map((entry) => (
          <TimeRow key={entry.name} entry={entry} isNext={entry.timestampMs === nextPrayer.timestampMs} />
        ))}
      </RowGroup>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  pager: { flexDirection: 'row', alignItems: 'center', marginVertical: -space.sm },
  date: { flex: 1, justifyContent: 'center' },
  centered: { textAlign: 'center' },
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
  },
  // The bar marks the row without relying on colour.
  nextRow: { backgroundColor: colors.infoTint, borderLeftWidth: 3, borderLeftColor: colors.accent, paddingLeft: 11 },
  name: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  time: { fontSize: 17 },
}));
