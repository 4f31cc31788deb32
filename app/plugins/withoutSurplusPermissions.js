const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Asked for by Expo's template and by libraries, for things that this app never does. */
const SURPLUS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // expo-notifications links Firebase Messaging, the install referrer and ShortcutBadger.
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

/** expo-image-picker will not open the camera without it, but only up to Android 9. */
function limitStorage({ manifest }) {
  const storage = manifest['uses-permission'].find(
    ({ $ }) => $['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
  );
  Object.assign(storage.$, {
    'android:maxSdkVersion': '28',
    'tools:replace': 'android:maxSdkVersion',
  });
}

/** With no Firebase project it cannot start anyway. This holds even if one is ever added. */
function stopPushRegistration(manifest) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  const setting = 'firebase_messaging_auto_init_enabled';
  AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, setting, 'false');
}

module.exports = function withoutSurplusPermissions(config) {
  config = AndroidConfig.Permissions.withBlockedPermissions(config, SURPLUS);
  return withAndroidManifest(config, (build) => {
    limitStorage(build.modResults);
    stopPushRegistration(build.modResults);
    return build;
  });
};
