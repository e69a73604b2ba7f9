import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { ScreenFrame } from '../../components/ScreenFrame';
import { SectionLabel } from '../../components/Section';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { getCountryName, searchCities } from '../../lib/cities';
import { formatShortPosition } from '../../lib/position';
import { space } from '../../theme';
import { CityList } from './CityList';
import { SaveFailure } from './SaveFailure';

/** Searches the bundled list. introduction shows above the suggestions until the user types. */
export function CityPicker({ introduction, error, isAdded, onSelect }) {
  const { t, i18n } = useTranslation();
  const [query, setQuery] = useState('');
  const cities = useMemo(() => searchCities(query), [query]);

  function renderCity(city) {
    const details = [getCountryName(city.countryCode, i18n.language), formatShortPosition(city)];
    return (
      <Row
        icon="location-outline"
        title={city.name}
        subtitle={details.join(' · ')}
        chip={isAdded?.(city) && <Chip tone="success" label={t('voyage.cities.added')} />}
        onPress={() => onSelect(city)}
      />
    );
  }

  return (
    <ScreenFrame>
      <View style={styles.search}>
        <TextField
          label={t('voyage.cities.search')}
          icon="search-outline"
          value={query}
          onChange={setQuery}
          autoFocus={!introduction}
          autoCorrect={false}
          autoComplete="off"
          clearButtonMode="while-editing"
          returnKeyType="search"
        />
        <SaveFailure error={error} />
      </View>
      <CityList
        cities={cities}
        renderCity={renderCity}
        header={
          query.trim() ? null : (
            <>
              {introduction}
              <SectionLabel title={t('voyage.cities.suggestions')} />
            </>
          )
        }
        ListEmptyComponent={
          <View>
            <EmptyState
              icon="search-outline"
              title={t('voyage.cities.emptyTitle')}
              message={t('voyage.cities.emptyMessage')}
            />
          </View>
        }
        ListFooterComponent={
          <Text variant="caption" color="muted" style={styles.credit}>
            {t('voyage.cities.credit')}
          </Text>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  search: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  credit: { marginTop: space.md, textAlign: 'center' },
});
