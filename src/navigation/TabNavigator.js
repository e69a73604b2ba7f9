import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Icon';
import { IsTabContext } from '../components/ScreenFrame';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useUser } from '../hooks/useUser';
import { getTabNames } from '../lib/routes';
import { createStylesHook, space } from '../theme';
import { getPermittedRoutes } from './routes';

const Tab = createBottomTabNavigator();

function TabBar({ state, descriptors, navigation }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const { title, tabIcon } = descriptors[key].options;
        const isSelected = index === state.index;
        const color = isSelected ? 'text' : 'muted';
        return (
          <Touchable
            key={key}
            role="tab"
            label={title}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={isSelected ? tabIcon : `${tabIcon}-outline`} size={23} color={color} />
            <Text
              variant="captionStrong"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabNavigator() {
  const { t } = useTranslation();
  const { featureFlags } = useUser();
  const routes = getPermittedRoutes(featureFlags);
  const tabRoutes = getTabNames(featureFlags).flatMap((tabName) => routes.filter(({ name }) => name === tabName));

  return (
    <IsTabContext value={true}>
      <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
        {tabRoutes.map(({ name, component, titleKey, tabIcon, tabLabelKey = titleKey }) => (
          <Tab.Screen key={name} name={name} component={component} options={{ title: t(tabLabelKey), tabIcon }} />
        ))}
      </Tab.Navigator>
    </IsTabContext>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: space.sm, paddingBottom: 6 },
  label: { fontSize: 11 },
}));
