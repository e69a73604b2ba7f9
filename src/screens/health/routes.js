import { HealthScreen } from './HealthScreen';
import { ValidityScreen } from './ValidityScreen';

export const healthRoutes = [
  { name: 'Health', component: HealthScreen, titleKey: 'health.title', flag: 'health' },
  { name: 'Validity', component: ValidityScreen, titleKey: 'validity.title', flag: 'joining' },
];
