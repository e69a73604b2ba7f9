export const TABS_ROUTE_NAME = 'Tabs';

export function getTabNames(featureFlags) {
  return featureFlags.includes('tasks')
    ? ['Home', 'Documents', 'Tasks', 'Voyage', 'Profile']
    : ['Home', 'Documents', 'Vacancies', 'Notices', 'Profile'];
}

export function openScreen(navigation, { name, params, featureFlags }) {
  if (getTabNames(featureFlags).includes(name)) {
    navigation.navigate(TABS_ROUTE_NAME, { screen: name, params }, { pop: true });
  } else {
    navigation.navigate(name, params);
  }
}
