import { HelpScreen } from './HelpScreen';

export const helpRoutes = [{ name: 'Help', component: HelpScreen, titleKey: 'help.title' }];
