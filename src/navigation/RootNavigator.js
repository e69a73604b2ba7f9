import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '../hooks/useUser';
import { getTabNames, TABS_ROUTE_NAME } from '../lib/routes';
import { typography, useTheme } from '../theme';
import { NotificationTargetOpener } from './NotificationTargetOpener';
import { getPermittedRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const STACK_OPTIONS = {
  headerTitleAlign: 'center',
  headerBackButtonDisplayMode: 'minimal',
  headerTitleStyle: {
    fontFamily: typography.heading.fontFamily,
    fontSize: typography.heading.fontSize,
    fontWeight: 'normal',
  },
};

function createNavigationTheme({ isDark, colors }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const { text, background, surface, border } = colors;
  return { ...baseTheme, colors: { ...baseTheme.colors, primary: text, text, background, card: surface, border } };
}

/** Holds only the screens that the user's flags permit; a screen whose flag goes is removed from the stack. */
export function RootNavigator({ navigationRef }) {
  const { t } = useTranslation();
  const { featureFlags } = useUser();
  const [isReady, setIsReady] = useState(false);
  const tabNames = getTabNames(featureFlags);
  const stackRoutes = getPermittedRoutes(featureFlags).filter(({ name }) => !tabNames.includes(name));

  return (
    <NavigationContainer ref={navigationRef} theme={createNavigationTheme(useTheme())} onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen
          name={TABS_ROUTE_NAME}
          component={TabNavigator}
          options={{ headerShown: false, title: t('common.back') }}
        />
        {stackRoutes.map(({ name, component, titleKey, options }) => (
          <Stack.Screen key={name} name={name} component={component} options={{ title: t(titleKey), ...options }} />
        ))}
      </Stack.Navigator>
      {isReady && <NotificationTargetOpener navigationRef={navigationRef} />}
    </NavigationContainer>
  );
}
