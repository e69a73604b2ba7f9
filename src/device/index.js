import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { appState } from './appState';
import { backgroundTask } from './backgroundTask';
import { datePicker } from './datePicker';
import { files } from './files';
import { haptics } from './haptics';
import { locale } from './locale';
import { location } from './location';
import { media } from './media';
import { createNetwork } from './network';
import { notifications } from './notifications';
import { secureStore } from './secureStore';
import { security } from './security';
import { sharing } from './sharing';
import { signature } from './signature';
import { system } from './system';

/** Every native capability that the app uses. The preview and the tests hand in objects of the same shape. */
export function createPhoneDevice({ apiUrl }) {
  return {
    appState,
    backgroundTask,
    createId: randomUUID,
    datePicker,
    files,
    haptics,
    keyValueStore: AsyncStorage,
    locale,
    location,
    media,
    network: createNetwork({ apiUrl }),
    notifications,
    secureStore,
    security,
    sharing,
    signature,
    system,
  };
}
