import { execFileSync } from 'node:child_process';

import englishStrings from '../../assets/locales/en.json';
import indonesianStrings from '../../assets/locales/id.json';

/** Runs the config plugins as prebuild does, in memory. */
function introspect(apiUrl) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: apiUrl };
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const { ios, android } = JSON.parse(execFileSync(process.execPath, args, { env, encoding: 'utf8' }))._internal
    .modResults;
  return { infoPlist: ios.infoPlist, entitlements: ios.entitlements, manifest: android.manifest.manifest };
}

let release;

beforeAll(() => {
  release = introspect('https://crew.example.com');
});

test('Android is asked only for the permissions in use', () => {
  const permissions = release.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => [$['android:name'].split('.').at(-1), $['android:maxSdkVersion']].join(' ').trim());

  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE 28',
  ]);
});

test('iOS has the app’s own usage strings and no others', () => {
  // expo-dev-client removes its local network string when it builds a release.
  const { NSLocalNetworkUsageDescription: _developmentString, ...entries } = release.infoPlist;

  const usageStrings = Object.entries(entries).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(usageStrings)).toEqual(englishStrings.ios);
});

test('every usage string has an Indonesian translation', () => {
  expect(Object.keys(indonesianStrings.ios)).toEqual(Object.keys(englishStrings.ios));
});

test('iOS has no push entitlement', () => {
  expect(release.entitlements).toEqual({});
});

test('Android excludes the app from backups and transfers', () => {
  expect(release.manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test('a project for an https API allows no clear-text traffic', () => {
  expect(release.manifest.application[0].$['android:usesCleartextTraffic']).toBeUndefined();
  expect(Object.values(release.infoPlist.NSAppTransportSecurity)).not.toContain(true);
});

test('an iOS project for an http API reaches the local network only', () => {
  expect(introspect('http://localhost:8000').infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});
