import { createNavigationContainerRef } from '@react-navigation/native';
import { registerRootComponent } from 'expo';
import { Dimensions } from 'react-native';

import { App } from '../../src/App';
import { openScreen } from '../../src/lib/routes';
import { createAppContext } from '../../src/runtime/createAppContext';
import { createPreviewDevice } from './device';

const apiUrl = window.seabagApiUrl ?? process.env.EXPO_PUBLIC_API_URL;
const context = createAppContext({ device: createPreviewDevice(), apiUrl });
const navigationRef = createNavigationContainerRef();

// A phone's multiline input grows with its text; a textarea has two rows.
document.head.insertAdjacentHTML('beforeend', '<style>textarea { field-sizing: content; }</style>');

// A phone's switch has thumbColor in both states; react-native-web's is teal when it is on.
document.head.insertAdjacentHTML(
  'beforeend',
  '<style>div:has(+ input[role=switch]) { background-color: white !important; }</style>',
);

// For the browser console and the screenshot tool.
window.seabag = {
  context,
  getScope: () => context.session.store.getState().scope,
  setFontScale: (fontScale) => Object.assign(Dimensions.get('window'), { fontScale }),
  openScreen(name, params) {
    const { featureFlags } = window.seabag.getScope().accountStore.getState().user;
    openScreen(navigationRef, { name, params, featureFlags });
  },
};

registerRootComponent(() => <App context={context} navigationRef={navigationRef} />);
