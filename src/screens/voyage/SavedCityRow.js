import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/Button';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useCalendar } from '../../hooks/useCalendar';
import { useFormatters } from '../../hooks/useFormatters';
import { readCityClock } from '../../lib/worldTime';
import { formatRelativeDay, formatTimeDifference } from './labels';

function useCityDescription(city, nowMs) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const clock = readCityClock(city, { phoneTimeZone: useCalendar().timeZone, nowMs });
  if (!clock) {
    return { icon: 'help-outline', subtitle: t('voyage.world.zoneMissing') };
  }
  const day = formatRelativeDay(t, clock.dayShift) ?? formatShortDate(clock.date);
  return {
    icon: clock.isDaytime ? 'sunny-outline' : 'moon-outline',
    subtitle: `${day}, ${formatTimeDifference(t, clock.differenceMinutes)}`,
    time: clock.time,
    daylight: t(clock.isDaytime ? 'voyage.world.daytime' : 'voyage.world.night'),
  };
}

export function SavedCityRow({ city, nowMs, isEditing, isFirst, onRemove, onMoveUp }) {
  const { t } = useTranslation();
  const { name } = city;
  const { icon, subtitle, time, daylight } = useCityDescription(city, nowMs);

  if (isEditing) {
    const actions = (
      <>
        {!isFirst && <IconButton icon="arrow-up" label={t('voyage.world.moveUp', { name })} onPress={onMoveUp} />}
        <IconButton
          icon="trash-outline"
          variant="danger"
          label={t('voyage.world.remove', { name })}
          onPress={onRemove}
        />
      </>
    );
    return <Row title={name} subtitle={subtitle} trailing={actions} />;
  }
  return (
    <View accessible role="group" aria-label={[name, time, subtitle, daylight].filter(Boolean).join(', ')}>
      <Row
        icon={icon}
        title={name}
        subtitle={subtitle}
        trailing={
          <Text variant="monoLarge" maxFontSizeMultiplier={1.3}>
            {time}
          </Text>
        }
      />
    </View>
  );
}
