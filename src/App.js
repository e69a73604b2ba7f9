import { useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmationProvider } from './components/Confirmation';
import { ErrorBoundary } from './components/ErrorBoundary';
import { FailureScreen } from './components/FailureScreen';
import { AppContext, useAppContext } from './hooks/useAppContext';
import { useSession } from './hooks/useSession';
import { useSettings } from './hooks/useSettings';
import { SignedInApp } from './navigation/SignedInApp';
import { SignInScreen } from './screens/signIn/SignInScreen';
import { FONT_FILES, ThemeContext, THEMES } from './theme';

/** Keeps the splash screen until the stored data and the bundled fonts are loaded. No request is awaited. */
function useIsStarted() {
  const { start, device } = useAppContext();
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    Promise.allSettled([start(), device.system.loadFonts(FONT_FILES)]).then(() => {
      setIsStarted(true);
      device.system.hideSplashScreen();
    });
  }, [start, device]);

  return isStarted;
}

function SessionScreens({ navigationRef }) {
  const { t } = useTranslation();
  const { status, scope, restore } = useSession();

  if (scope) {
    return <SignedInApp key={scope.userId} scope={scope} navigationRef={navigationRef} />;
  }
  if (status === 'signedOut') {
    return (
      <ConfirmationProvider>
        <SignInScreen />
      </ConfirmationProvider>
    );
  }
  return (
    <FailureScreen title={t('common.startFailureTitle')} message={t('common.startFailureMessage')} onRetry={restore} />
  );
}

function ThemedApp({ navigationRef }) {
  const [{ appearance }] = useSettings();
  const systemAppearance = useColorScheme();

  if (!useIsStarted()) {
    return null;
  }
  return (
    <ThemeContext value={THEMES[appearance] ?? THEMES[systemAppearance] ?? THEMES.light}>
      <ErrorBoundary>
        <SessionScreens navigationRef={navigationRef} />
      </ErrorBoundary>
    </ThemeContext>
  );
}

/** context comes from createAppContext. navigationRef lets the caller navigate. */
export function App({ context, navigationRef }) {
  const defaultNavigationRef = useNavigationContainerRef();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppContext value={context}>
            <I18nextProvider i18n={context.i18n}>
              <ThemedApp navigationRef={navigationRef ?? defaultNavigationRef} />
            </I18nextProvider>
          </AppContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
