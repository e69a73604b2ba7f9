import Constants from 'expo-constants';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, Linking } from 'react-native';

export const system = {
  getAppVersion: () => Constants.expoConfig.version,
  loadFonts: loadAsync,
  keepSplashScreen: SplashScreen.preventAutoHideAsync,
  hideSplashScreen: SplashScreen.hide,
  /** Makes native pickers and the keyboard follow the app's appearance setting. */
  setAppearance: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  openSettings: () => Linking.openSettings(),
  /** Rejects if no app handles the URL. */
  openUrl: (url) => Linking.openURL(url),
};
