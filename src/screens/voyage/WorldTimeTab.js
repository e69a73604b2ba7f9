import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, TextButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenFrame, ScreenTop } from '../../components/ScreenFrame';
import { useNow } from '../../hooks/useNow';
import { useSavedCities } from '../../hooks/useSavedCities';
import { CityList } from './CityList';
import { SavedCityRow } from './SavedCityRow';
import { SaveFailure } from './SaveFailure';
import { ShipClockCard } from './ShipClockCard';
import { ShipTimeClearOffer } from './ShipTimeClearOffer';

export function WorldTimeTab({ heading, tabControl }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useNow();
  const { cities, error, removeCity, moveCityUp } = useSavedCities();
  const [isEditing, setIsEditing] = useState(false);

  function openCityPicker() {
    setIsEditing(false);
    navigation.navigate('AddCity');
  }

  const addButton = (
    <IconButton icon="add" variant="primary" label={t('voyage.world.addCity')} onPress={openCityPicker} />
  );

  return (
    <ScreenFrame>
      <CityList
        cities={cities}
        header={
          <>
            <ScreenTop heading={{ ...heading, action: addButton }} hasBanner={false} />
            {tabControl}
            <ShipClockCard nowMs={nowMs} />
            <ShipTimeClearOffer />
            <SaveFailure error={error} />
          </>
        }
        renderCity={(city, index) => (
          <SavedCityRow
            {...{ city, nowMs, isEditing }}
            isFirst={index === 0}
            onRemove={() => removeCity(city)}
            onMoveUp={() => moveCityUp(index)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="earth-outline"
            title={t('voyage.world.emptyTitle')}
            message={t('voyage.world.emptyMessage')}
            action={<Button icon="add" label={t('voyage.world.addCity')} onPress={openCityPicker} />}
          />
        }
        ListFooterComponent={
          cities.length > 0 ? (
            <TextButton
              label={t(isEditing ? 'common.done' : 'voyage.world.edit')}
              onPress={() => setIsEditing(!isEditing)}
            />
          ) : null
        }
      />
    </ScreenFrame>
  );
}
