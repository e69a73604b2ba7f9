import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { HOUR_MS, MINUTE_MS } from '../../lib/dates';
import { formatPosition } from '../../lib/position';
import { formatDuration } from './labels';
import { LocationChoices } from './LocationChoices';

// In this time a ship can cross 4° of longitude, which moves the times by a quarter of an hour.
const STALE_AGE_MS = 12 * HOUR_MS;
const SOURCE_ICONS = { device: 'locate-outline', city: 'business-outline', manual: 'create-outline' };

/** Names the location and the age of a position, and opens the ways to change it. */
export function PrayerLocationRow({ location, locator, nowMs }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const isCity = location.source === 'city';
  const ageMs = isCity ? 0 : nowMs - location.timestampMs;

  function describeSource() {
    if (locator.isLocating) {
      return t('voyage.location.locating');
    }
    if (isCity) {
      return formatPosition(location);
    }
    const age =
      ageMs < MINUTE_MS
        ? t('voyage.location.justNow')
        : t('voyage.location.age', { duration: formatDuration(t, Math.floor(ageMs / MINUTE_MS)) });
    return `${t(`voyage.location.sources.${location.source}`)}, ${age}`;
  }

  return (
    <>
      <RowGroup>
        <Row
          icon={SOURCE_ICONS[location.source]}
          title={isCity ? location.name : formatPosition(location)}
          alert={ageMs > STALE_AGE_MS ? { text: t('voyage.location.stale'), tone: 'warning' } : undefined}
          subtitle={describeSource()}
          accessibilityHint={t('voyage.location.change')}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && (
        <Sheet title={t('voyage.location.change')} onClose={closeSheet}>
          <LocationChoices locator={locator} onChoose={closeSheet} />
          <Text variant="small" color="secondary">
            {t('voyage.location.privacy')}
          </Text>
        </Sheet>
      )}
    </>
  );
}
