import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useShipTime } from '../../hooks/useShipTime';
import { DATE_FORMAT, getWallTime } from '../../lib/dates';
import {
  getOffsetAcrossDateLine,
  MAX_SHIP_OFFSET_MINUTES,
  MIN_SHIP_OFFSET_MINUTES,
  SHIP_OFFSET_STEP_MINUTES,
} from '../../lib/shipTime';
import { formatClockTime, formatUtcOffset } from '../../lib/worldTime';
import { space } from '../../theme';
import { SaveFailure } from './SaveFailure';

export function ShipTimeSheet({ initialOffsetMinutes, nowMs, onClose }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const shipTime = useShipTime(onClose);
  const [offsetMinutes, setOffsetMinutes] = useState(initialOffsetMinutes);
  const date = getWallTime(nowMs, offsetMinutes).format(DATE_FORMAT);
  const dateLineOffsetMinutes = getOffsetAcrossDateLine(offsetMinutes);

  return (
    <Sheet title={t('voyage.clocks.ship')} onClose={onClose}>
      <Text color="secondary">{t('voyage.ship.explanation')}</Text>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          label={t('voyage.ship.retard')}
          isDisabled={offsetMinutes <= MIN_SHIP_OFFSET_MINUTES}
          onPress={() => setOffsetMinutes(offsetMinutes - SHIP_OFFSET_STEP_MINUTES)}
        />
        <View aria-live="polite" style={styles.reading}>
          <Text variant="clock">{formatClockTime(nowMs, offsetMinutes)}</Text>
          <Text variant="bodyStrong">{formatUtcOffset(offsetMinutes)}</Text>
          <Text variant="small" color="secondary">
            {formatDate(date, 'dddd D MMM')}
          </Text>
        </View>
        <IconButton
          icon="add"
          label={t('voyage.ship.advance')}
          isDisabled={offsetMinutes >= MAX_SHIP_OFFSET_MINUTES}
          onPress={() => setOffsetMinutes(offsetMinutes + SHIP_OFFSET_STEP_MINUTES)}
        />
      </View>
      {dateLineOffsetMinutes !== null && (
        <Button
          variant="secondary"
          icon="swap-horizontal"
          label={t('voyage.ship.crossDateLine', { offset: formatUtcOffset(dateLineOffsetMinutes) })}
          onPress={() => setOffsetMinutes(dateLineOffsetMinutes)}
        />
      )}
      <SaveFailure error={shipTime.error} />
      <Button label={t('voyage.ship.save')} onPress={() => shipTime.setOffset(offsetMinutes)} />
      {shipTime.offsetMinutes !== null && (
        <Button variant="secondary" label={t('voyage.ship.clear')} onPress={shipTime.clearOffset} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.sm },
  reading: { flex: 1, alignItems: 'center' },
});
