import { EditProfileScreen } from './EditProfileScreen';
import { ProfileScreen } from './ProfileScreen';
import { SeaTimeScreen } from './SeaTimeScreen';

export const profileRoutes = [
  { name: 'Profile', component: ProfileScreen, titleKey: 'profile.title', flag: 'profile', tabIcon: 'person' },
  { name: 'EditProfile', component: EditProfileScreen, titleKey: 'profile.editTitle', flag: 'profile' },
  { name: 'SeaTime', component: SeaTimeScreen, titleKey: 'seaTime.title', flag: 'profile' },
];
