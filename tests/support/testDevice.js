import { File } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { TextInput } from 'react-native';
import NodeWebSocket from 'ws';

import { createStandInDevice } from '../../dev/device';
import { createFiles, createKeyValueStore } from '../../dev/device/storage';
import { createMedia } from './media';
import { signature } from './signature';

export const DATE_PICKER_LABEL = 'Date picker';

function DatePicker({ value, onChange }) {
  return <TextInput aria-label={DATE_PICKER_LABEL} value={value} onChangeText={onChange} />;
}

/** A phone in memory. disk holds everything that it has stored; hand the same device to a new app for a restart. */
export function createTestDevice({ timeZone = 'UTC', languageCode = 'en' } = {}) {
  const disk = { files: new Map(), values: new Map(), secrets: new Map() };
  return {
    ...createStandInDevice({ createWebSocket: (url) => new NodeWebSocket(url) }),
    disk,
    createId: randomUUID,
    datePicker: { isDialog: true, DatePicker },
    files: createFiles(disk.files, {
      readTemporaryFile: readFile,
      createUri: (_bytes, path) => `file:///documents/${path}`,
      createFile: (...args) => new File(...args),
    }),
    keyValueStore: createKeyValueStore(disk.values),
    locale: { getLanguageCodes: () => [languageCode], getTimeZone: () => timeZone },
    media: createMedia(),
    secureStore: createKeyValueStore(disk.secrets),
    signature,
    system: {
      getAppVersion: () => '1.0.0',
      loadFonts: async () => {},
      hideSplashScreen() {},
      setAppearance() {},
      openSettings: jest.fn(),
      openUrl: jest.fn(async () => {}),
    },
  };
}

/** Returns every stored key and value as one string, to search for content that must not be stored. */
export function dumpDisk({ disk }) {
  return Object.values(disk)
    .flatMap((entries) => [...entries].map(([key, value]) => `${key}\n${Buffer.from(value).toString()}`))
    .join('\n');
}
