import { LicencesScreen } from './LicencesScreen';
import { LicenceTextScreen } from './LicenceTextScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsRoutes = [
  { name: 'Settings', component: SettingsScreen, titleKey: 'settings.title' },
  { name: 'Licences', component: LicencesScreen, titleKey: 'licences.title' },
  { name: 'LicenceText', component: LicenceTextScreen, titleKey: 'licences.textTitle' },
];
