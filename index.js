import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createPhoneDevice } from './src/device';
import { createAppContext } from './src/runtime/createAppContext';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled.');
}

const device = createPhoneDevice({ apiUrl });
const context = createAppContext({ device, apiUrl });

device.backgroundTask.define(context.refreshInBackground);
device.system.keepSplashScreen();
registerRootComponent(() => <App context={context} />);
