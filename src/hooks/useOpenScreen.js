import { useNavigation } from '@react-navigation/native';

import { openScreen } from '../lib/routes';
import { useUser } from './useUser';

/** Returns (name, params) => void, which opens any permitted screen, whether it is a tab for this user or is pushed. */
export function useOpenScreen() {
  const navigation = useNavigation();
  const { featureFlags } = useUser();
  return (name, params) => openScreen(navigation, { name, params, featureFlags });
}
