const { expo } = require('./app.json');

// What a store build adds to app.json, which the development build shares.
module.exports = {
  ...expo,
  ios: { ...expo.ios, bundleIdentifier: process.env.IOS_BUNDLE_ID || expo.ios.bundleIdentifier },
  android: { ...expo.android, package: process.env.ANDROID_PACKAGE || expo.android.package },
  plugins: [...expo.plugins, './plugins/withStoreSettings.js', './plugins/withoutDevClient.js'],
};
