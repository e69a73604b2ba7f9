import { AddCityScreen } from './AddCityScreen';
import { PositionScreen } from './PositionScreen';
import { PrayerCityScreen } from './PrayerCityScreen';
import { PrayerSettingsScreen } from './PrayerSettingsScreen';
import { VoyageScreen } from './VoyageScreen';

export const voyageRoutes = [
  { name: 'Voyage', component: VoyageScreen, titleKey: 'voyage.title', flag: 'voyage', tabIcon: 'compass' },
  { name: 'AddCity', component: AddCityScreen, titleKey: 'voyage.world.addCity', flag: 'voyage' },
  { name: 'PrayerCity', component: PrayerCityScreen, titleKey: 'voyage.cities.title', flag: 'voyage' },
  { name: 'PrayerPosition', component: PositionScreen, titleKey: 'voyage.location.typePosition', flag: 'voyage' },
  { name: 'PrayerSettings', component: PrayerSettingsScreen, titleKey: 'voyage.prayer.settings', flag: 'voyage' },
];
