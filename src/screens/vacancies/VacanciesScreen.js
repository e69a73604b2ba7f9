import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useCalendar';
import { useVacancies } from '../../hooks/useVacancies';
import { filterVacancies, isVacancyOpen } from '../../lib/vacancies';
import { space } from '../../theme';
import { VacancyCard } from './VacancyCard';
import { VacancyFilter } from './VacancyFilter';

const NO_FILTERS = { rank: null, vesselType: null };

export function VacanciesScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const vacanciesQuery = useVacancies();
  const [filters, setFilters] = useState(NO_FILTERS);
  const vacancies = vacanciesQuery.data ?? [];
  const matches = filterVacancies(vacancies, filters, today);

  const header = vacancies.length > 0 && (
    <>
      <View style={styles.filters}>
        {Object.entries(filters).map(([property, value]) => (
          <VacancyFilter
            key={property}
            {...{ vacancies, property, value }}
            onChange={(newValue) => setFilters({ ...filters, [property]: newValue })}
          />
        ))}
      </View>
      {matches.length > 0 && (
        <Text variant="small" color="secondary">
          {t('vacancies.openCount', { count: matches.filter((vacancy) => isVacancyOpen(vacancy, today)).length })}
        </Text>
      )}
    </>
  );
  const emptyState =
    vacancies.length > 0 ? (
      <EmptyState
        icon="search-outline"
        title={t('vacancies.noMatch')}
        message={t('vacancies.noMatchHelp')}
        action={
          <Button variant="secondary" label={t('vacancies.clearFilters')} onPress={() => setFilters(NO_FILTERS)} />
        }
      />
    ) : (
      <EmptyState icon="briefcase-outline" title={t('vacancies.empty')} message={t('vacancies.emptyHelp')} />
    );

  return (
    <QueryList
      query={vacanciesQuery}
      heading={{ overline: t('vacancies.overline'), title: t('vacancies.title') }}
      header={header}
      sections={[{ items: matches }]}
      renderItem={(vacancy) => (
        <VacancyCard vacancy={vacancy} onPress={() => navigation.navigate('Vacancy', { vacancyId: vacancy.id })} />
      )}
      emptyState={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
