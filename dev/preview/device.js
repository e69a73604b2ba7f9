import { loadAsync } from 'expo-font';
import * as indexedDatabase from 'idb-keyval';

import { version } from '../../package.json';
import { createStandInDevice } from '../device';
import { createFiles, createKeyValueStore } from '../device/storage';
import { datePicker } from './datePicker';
import { media } from './media';
import { createPreviewSharing } from './sharing';
import { signature } from './signature';

function createBackend(name) {
  const store = indexedDatabase.createStore(`seabag-${name}`, 'entries');
  return {
    get: (key) => indexedDatabase.get(key, store),
    set: (key, value) => indexedDatabase.set(key, value, store),
    delete: (key) => indexedDatabase.del(key, store),
    keys: () => indexedDatabase.keys(store),
  };
}

export function createPreviewDevice() {
  const device = createStandInDevice({ createWebSocket: (url) => new WebSocket(url) });
  window.addEventListener('online', () => device.network.simulateChange(true));
  window.addEventListener('offline', () => device.network.simulateChange(false));
  document.addEventListener('visibilitychange', () =>
    device.appState.simulateChange(document.hidden ? 'background' : 'active'),
  );

  const files = createFiles(createBackend('files'), {
    readTemporaryFile: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    createUri: (bytes, path) =>
      URL.createObjectURL(new Blob([bytes], { type: path.endsWith('.pdf') ? 'application/pdf' : '' })),
    createFile: (...args) => new File(...args),
  });

  return {
    ...device,
    createId: () => crypto.randomUUID(),
    datePicker,
    files,
    keyValueStore: createKeyValueStore(createBackend('values')),
    locale: {
      getLanguageCodes: () => navigator.languages.map((tag) => tag.split('-')[0]),
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    media,
    secureStore: createKeyValueStore(createBackend('secrets')),
    sharing: createPreviewSharing(files),
    signature,
    system: {
      getAppVersion: () => version,
      loadFonts: loadAsync,
      hideSplashScreen() {},
      setAppearance() {},
      openSettings: async () => window.alert('On a phone, this opens the system settings.'),
      openUrl: async (url) => window.open(url),
    },
  };
}
