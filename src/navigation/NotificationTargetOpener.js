import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { useNotificationTarget } from '../hooks/useNotificationTarget';
import { useUser } from '../hooks/useUser';
import { getTabNames, openScreen } from '../lib/routes';
import { getPermittedRoutes } from './routes';

function openTarget(navigationRef, { name, params }, featureFlags) {
  if (!getPermittedRoutes(featureFlags).some((route) => route.name === name)) {
    return;
  }
  const currentRoute = navigationRef.getCurrentRoute();
  const showsOtherRecord = currentRoute.name === name && JSON.stringify(currentRoute.params) !== JSON.stringify(params);
  if (showsOtherRecord && !getTabNames(featureFlags).includes(name)) {
    // navigate would reuse the open screen, with its typed input, for the other record.
    navigationRef.dispatch(StackActions.push(name, params));
  } else {
    openScreen(navigationRef, { name, params, featureFlags });
  }
}

/** Opens the screen of a tapped notification, if the user has it. Render it once the navigator is ready. */
export function NotificationTargetOpener({ navigationRef }) {
  const { target, clearTarget } = useNotificationTarget();
  const { featureFlags } = useUser();

  useEffect(() => {
    if (target) {
      clearTarget();
      openTarget(navigationRef, target, featureFlags);
    }
  }, [target, clearTarget, navigationRef, featureFlags]);

  return null;
}
