import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useCalendar } from '../../hooks/useCalendar';
import { useFormatters } from '../../hooks/useFormatters';
import { useShipTime } from '../../hooks/useShipTime';
import { DATE_FORMAT, getWallTime } from '../../lib/dates';
import { roundShipOffset } from '../../lib/shipTime';
import { getPhoneOffsetMinutes } from '../../lib/timeZones';
import { formatClockTime } from '../../lib/worldTime';
import { createStylesHook, radius, space } from '../../theme';
import { formatClockName } from './labels';
import { ShipTimeSheet } from './ShipTimeSheet';

/** Ship's time, or the phone's until it is set. */
export function ShipClockCard({ nowMs }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const phoneOffsetMinutes = getPhoneOffsetMinutes(useCalendar().timeZone, nowMs);
  const shipOffsetMinutes = useShipTime().offsetMinutes;
  const isSet = shipOffsetMinutes !== null;
  const offsetMinutes = shipOffsetMinutes ?? phoneOffsetMinutes;
  const date = getWallTime(nowMs, offsetMinutes).format(DATE_FORMAT);
  const actionLabel = t(isSet ? 'voyage.ship.change' : 'voyage.ship.set');

  const button = (
    <Touchable label={actionLabel} onPress={() => setIsSheetOpen(true)} style={styles.button}>
      <Icon name={isSet ? 'create-outline' : 'boat-outline'} color="onHero" />
      {!isSet && (
        <Text variant="smallStrong" color="onHero" style={styles.buttonLabel}>
          {actionLabel}
        </Text>
      )}
    </Touchable>
  );

  return (
    <View>
      <HeroCard
        overline={formatClockName(t, { kind: isSet ? 'ship' : 'phone', offsetMinutes })}
        title={formatClockTime(nowMs, offsetMinutes)}
        titleVariant="clock"
        aside={isSet && button}
        facts={[
          { label: 'UTC', value: formatClockTime(nowMs, 0) },
          ...(isSet ? [{ label: t('voyage.world.thisPhone'), value: formatClockTime(nowMs, phoneOffsetMinutes) }] : []),
          { label: t('voyage.world.date'), value: formatDate(date, 'ddd D MMM') },
        ]}
      >
        {!isSet && button}
      </HeroCard>
      {isSheetOpen && (
        <ShipTimeSheet
          initialOffsetMinutes={roundShipOffset(offsetMinutes)}
          nowMs={nowMs}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.heroLine,
  },
  buttonLabel: { flexShrink: 1 },
}));
