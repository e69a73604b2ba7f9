import { LicencesScreen } from './LicencesScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsRoutes = [
  { name: 'Settings', component: SettingsScreen, titleKey: 'settings.title' },
  { name: 'Licences', component: LicencesScreen, titleKey: 'licences.title' },
];
