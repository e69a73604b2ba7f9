import { JoiningScreen } from './JoiningScreen';

export const joiningRoutes = [
  { name: 'Joining', component: JoiningScreen, titleKey: 'joining.title', flag: 'joining' },
];
