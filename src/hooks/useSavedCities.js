import { usePreference } from './useFileStore';
import { useSavePreference } from './useSavePreference';

/** The cities of World time. Each is stored whole, so showing them does not load the bundled list. */
export function useSavedCities(onSaved) {
  const [cities] = usePreference('savedCities', []);
  const { run, error } = useSavePreference(onSaved);
  const saveCities = (newCities) => run('savedCities', newCities);
  const isSaved = (city) => cities.some(({ id }) => id === city.id);

  return {
    cities,
    error,
    isSaved,
    addCity: (city) => saveCities(isSaved(city) ? cities : [...cities, city]),
    removeCity: (city) => saveCities(cities.filter(({ id }) => id !== city.id)),
    moveCityUp: (index) =>
      saveCities([...cities.slice(0, index - 1), cities[index], cities[index - 1], ...cities.slice(index + 1)]),
  };
}
