const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';
// expo-image-picker refuses to open the camera without it, up to Android 9.
const STORAGE_PERMISSION_MAX_SDK = '28';

/** expo-notifications prepares every app for remote push. This one raises local notifications only. */
function withoutRemotePush(config) {
  config = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
  return withAndroidManifest(config, (modConfig) => {
    const application = getMainApplicationOrThrow(modConfig.modResults);
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    return modConfig;
  });
}

function withLimitedStoragePermission(config) {
  return withAndroidManifest(config, (modConfig) => {
    const permissions = modConfig.modResults.manifest['uses-permission'];
    Object.assign(permissions.find(({ $ }) => $['android:name'] === STORAGE_PERMISSION).$, {
      'android:maxSdkVersion': STORAGE_PERMISSION_MAX_SDK,
      'tools:replace': 'android:maxSdkVersion',
    });
    return modConfig;
  });
}

module.exports = function withoutUnusedCapabilities(config) {
  return withLimitedStoragePermission(withoutRemotePush(config));
};
