const { readFileSync } = require('node:fs');

/** The app's pictures and plugins are named relative to its own folder. */
function pointAtApp(_key, value) {
  return typeof value === 'string' ? value.replace(/^\.\//, '../../app/') : value;
}

const appJson = readFileSync(require.resolve('@self-care/app/app.json'), 'utf8');
const { expo } = JSON.parse(appJson, pointAtApp);

// The shipped app's settings under another name, so that both can be on one phone.
module.exports = {
  ...expo,
  name: `${expo.name} (dev)`,
  ios: { ...expo.ios, bundleIdentifier: `${expo.ios.bundleIdentifier}.dev` },
  android: { ...expo.android, package: `${expo.android.package}.dev` },
};
