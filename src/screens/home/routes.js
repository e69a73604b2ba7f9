import { HomeScreen } from './HomeScreen';

export const homeRoutes = [{ name: 'Home', component: HomeScreen, titleKey: 'home.title', tabIcon: 'grid' }];
