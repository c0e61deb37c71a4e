const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // The rest come with the Maven dependencies of expo-notifications: Firebase, Install Referrer and ShortcutBadger.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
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
const ANDROID_9_API_LEVEL = '28';

/** expo-image-picker opens the camera only with this permission up to Android 9, and nothing needs it later. */
function withLegacyStoragePermission(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const permission = manifestConfig.modResults.manifest['uses-permission'].find(
      ({ $: attributes }) => attributes['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
    );
    permission.$['android:maxSdkVersion'] = ANDROID_9_API_LEVEL;
    return manifestConfig;
  });
}

/** Every notification is local. */
function withoutRemotePush(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
}

/** expo-task-manager adds the `fetch` mode, whereas expo-background-task runs in `processing`. */
function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (plistConfig) => {
    const { modResults: infoPlist } = plistConfig;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return plistConfig;
  });
}

/** Removes the permissions that the project template and the libraries add for features which the app does not use. */
module.exports = (config) =>
  withPlugins(config, [
    [AndroidConfig.Permissions.withBlockedPermissions, UNUSED_ANDROID_PERMISSIONS],
    withLegacyStoragePermission,
    withoutRemotePush,
    withoutBackgroundFetch,
  ]);
