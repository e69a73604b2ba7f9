import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const CANCELLATION_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel'];
const MAX_BLUR_INTENSITY = 1;

// Android hides a window in the app switcher only by the flag that also blocks screenshots.
const APP_SWITCHER_PROTECTION = Platform.select({
  ios: {
    enable: () => ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
    disable: () => ScreenCapture.disableAppSwitcherProtectionAsync(),
  },
  android: {
    enable: () => ScreenCapture.preventScreenCaptureAsync(),
    disable: () => ScreenCapture.allowScreenCaptureAsync(),
  },
});

export const security = {
  /** Biometrics require a passcode on both platforms. */
  hasPasscode: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  /** Offers biometrics, then the passcode. Resolves with 'success', 'cancelled' or 'failed'. */
  async authenticate({ promptMessage, cancelLabel }) {
    const { success, error } = await authenticateAsync({ promptMessage, cancelLabel, requireConfirmation: false });
    if (success) {
      return 'success';
    }
    return CANCELLATION_ERRORS.includes(error) ? 'cancelled' : 'failed';
  },

  /** Returns the function that ends the protection. On Android it lasts only as long as the current activity. */
  protectAppSwitcher() {
    APP_SWITCHER_PROTECTION.enable().catch((error) =>
      console.warn(`The app switcher protection was not enabled: ${error.message}`),
    );
    // Rejects when Android has already destroyed the activity, and the flag with it.
    return () => void APP_SWITCHER_PROTECTION.disable().catch(() => {});
  },
};
