const { expo } = require('@self-care/app/app.json');

// The shipped app's settings under another name, so that both can be on one phone.
module.exports = {
  ...expo,
  name: `${expo.name} (dev)`,
  icon: '../../app/assets/icon.png',
  ios: { ...expo.ios, bundleIdentifier: `${expo.ios.bundleIdentifier}.dev` },
  android: { ...expo.android, package: `${expo.android.package}.dev`, adaptiveIcon: undefined },
};
