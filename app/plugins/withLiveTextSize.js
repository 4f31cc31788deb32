const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** By default Android restarts the app at a new text size, which would lose an unsaved form. */
module.exports = function withLiveTextSize(config) {
  return withAndroidManifest(config, (build) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(build.modResults);
    const handled = new Set(activity['android:configChanges'].split('|')).add('fontScale');
    activity['android:configChanges'] = [...handled].join('|');
    return build;
  });
};
