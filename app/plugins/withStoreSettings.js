const { withDangerousMod } = require('expo/config-plugins');

const APP_ID = /^[a-z][\w-]*(\.[\w-]+)+$/i;

const SHARED_SETTINGS = [
  [
    'EXPO_PUBLIC_API_URL',
    /^https:\/\/\S*[^\s/]$/,
    'the server’s https:// address, with no final slash',
  ],
  ['EXPO_PUBLIC_SUBSCRIPTION_ID', /^[\w.]+$/, 'the subscription’s product id in the store'],
];
const OWN_SETTING = {
  ios: ['IOS_BUNDLE_ID', APP_ID, 'the app’s bundle id'],
  android: ['ANDROID_PACKAGE', APP_ID, 'the app’s package name'],
};

function requireSettings(settings, environment) {
  const problems = settings
    .filter(([name, format]) => !format.test(environment[name] ?? ''))
    .map(([name, , meaning]) => `  ${name} must be ${meaning}`);
  if (problems.length > 0)
    throw new Error(['A store build is not set up:', ...problems].join('\n'));
}

/** Checked as a native project is made. Tools that only read the config need none of these. */
module.exports = function withStoreSettings(config) {
  function check(build) {
    requireSettings([...SHARED_SETTINGS, OWN_SETTING[build.modRequest.platform]], process.env);
    return build;
  }
  return withDangerousMod(withDangerousMod(config, ['ios', check]), ['android', check]);
};
