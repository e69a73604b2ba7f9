import { useSavedCities } from '../../hooks/useSavedCities';
import { CityPicker } from './CityPicker';

export function AddCityScreen({ navigation }) {
  const { addCity, isSaved, error } = useSavedCities(navigation.goBack);
  return <CityPicker error={error} isAdded={isSaved} onSelect={addCity} />;
}
