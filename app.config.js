const englishStrings = require('./assets/locales/en.json');
const { version } = require('./package.json');

const BRAND_COLOR = '#0033A0';
const appId = process.env.APP_ID ?? 'com.example.seabag';
const buildNumber = process.env.APP_BUILD_NUMBER ?? '1';
const usageStrings = englishStrings.ios;

// Requested by the project template or by a library, for features that the app does not use.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
];

// Requested by the launcher badge library inside expo-notifications. The app sets no badge.
const BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

module.exports = {
  name: 'Seabag',
  slug: 'seabag',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './assets/locales/en.json', id: './assets/locales/id.json' },
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // Info.plist is shared by debug and release, so only a project generated for an http API allows one, on the LAN.
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://'),
      },
    },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    allowBackup: false,
    // Prayer alerts are due at an exact minute.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [...UNUSED_ANDROID_PERMISSIONS, ...BADGE_PERMISSIONS],
  },
  plugins: [
    // Listed first, because the changes of earlier plugins are applied after those of later ones.
    './plugins/withoutUnusedCapabilities',
    './plugins/withBackupExclusion',
    '@react-native-community/datetimepicker',
    'expo-background-task',
    'expo-dev-client',
    'expo-font',
    'expo-image',
    [
      'expo-image-picker',
      {
        cameraPermission: usageStrings.NSCameraUsageDescription,
        photosPermission: usageStrings.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: usageStrings.NSFaceIDUsageDescription }],
    'expo-localization',
    [
      'expo-location',
      {
        locationWhenInUsePermission: usageStrings.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: usageStrings.NSFaceIDUsageDescription, configureAndroidBackup: false }],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR }],
    'expo-status-bar',
  ],
};
