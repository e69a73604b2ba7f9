import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useLocator } from '../../hooks/useLocator';
import { useNow } from '../../hooks/useNow';
import { usePrayerSettings } from '../../hooks/usePrayerSettings';
import { listUpcomingPrayers } from '../../lib/prayerSchedule';
import { LocationChoices } from './LocationChoices';
import { NextPrayerCard } from './NextPrayerCard';
import { PrayerDay } from './PrayerDay';
import { PrayerLocationRow } from './PrayerLocationRow';
import { SaveFailure } from './SaveFailure';
import { ShipTimeClearOffer } from './ShipTimeClearOffer';

function PrayerSchedule({ settings, locator }) {
  const nowMs = useNow();
  const [nextPrayer] = listUpcomingPrayers(settings, { nowMs, count: 1 });
  return (
    <>
      <NextPrayerCard {...{ settings, nextPrayer, nowMs }} />
      {settings.clock.kind === 'ship' && <ShipTimeClearOffer />}
      <PrayerDay {...{ settings, nextPrayer, nowMs }} />
      <PrayerLocationRow location={settings.location} {...{ locator, nowMs }} />
    </>
  );
}

export function PrayerTimesTab({ heading, tabControl }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = usePrayerSettings();
  const hasLocation = Boolean(settings.location);
  const openCityPicker = useCallback((failure) => navigation.navigate('PrayerCity', { failure }), [navigation]);
  const locator = useLocator(openCityPicker);
  const { locate } = locator;

  useEffect(() => {
    if (!hasLocation) {
      locate();
    }
  }, [hasLocation, locate]);

  const action = (
    <IconButton
      icon="options-outline"
      label={t('voyage.prayer.settings')}
      onPress={() => navigation.navigate('PrayerSettings')}
    />
  );

  return (
    <Screen heading={{ ...heading, action }} hasBanner={false}>
      {tabControl}
      <SaveFailure error={locator.error} />
      {hasLocation ? (
        <PrayerSchedule settings={settings} locator={locator} />
      ) : (
        <>
          <EmptyState
            icon="compass-outline"
            title={t('voyage.location.emptyTitle')}
            message={t('voyage.location.privacy')}
          />
          <LocationChoices locator={locator} />
        </>
      )}
    </Screen>
  );
}
