const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
} = require('expo/config-plugins');

// Members' records reach a new phone by sync alone. Their keys never leave this one.

const LAUNCH_ENDS = '    return super.application(application, didFinishLaunchingWithOptions:';
const EXCLUDE_DOCUMENTS = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? documents.setResourceValues(notBackedUp)

`;

const EXCLUDE_EVERYTHING = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${EXCLUDE_EVERYTHING}</cloud-backup>
  <device-transfer>${EXCLUDE_EVERYTHING}</device-transfer>
</data-extraction-rules>
`;

/** The databases and the media folders are all under Documents. */
function excludeFromICloud(build) {
  const { contents } = build.modResults;
  if (contents.includes(EXCLUDE_DOCUMENTS)) return build;
  if (!contents.includes(LAUNCH_ENDS)) {
    throw new Error('AppDelegate.swift has changed, so iCloud backup could not be turned off.');
  }
  build.modResults.contents = contents.replace(LAUNCH_ENDS, EXCLUDE_DOCUMENTS + LAUNCH_ENDS);
  return build;
}

/** From Android 12, `allowBackup: false` no longer stops a transfer from phone to phone. */
function writeExtractionRules(build) {
  const folder = join(build.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'no_extraction.xml'), EXTRACTION_RULES);
  return build;
}

function nameExtractionRules(build) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(build.modResults);
  application.$['android:dataExtractionRules'] = '@xml/no_extraction';
  return build;
}

module.exports = function withoutBackup(config) {
  config = withAppDelegate(config, excludeFromICloud);
  config = withDangerousMod(config, ['android', writeExtractionRules]);
  return withAndroidManifest(config, nameExtractionRules);
};
