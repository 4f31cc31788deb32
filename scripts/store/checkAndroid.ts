import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ANDROID_PERMISSIONS } from './intended.ts';
import { mergePermissions } from './mergePermissions.ts';
import { compare, found } from './problems.ts';
import { ROOT, runExpo } from './runExpo.ts';

/** The manifests and build files of every native library that the app links. */
async function readLibraryFiles(): Promise<string[]> {
  const files: string[] = [];
  for (const listing of ['resolve', 'react-native-config']) {
    const args = [listing, '--platform', 'android', '--json'];
    const json = await runExpo(join(ROOT, 'app'), 'expo-modules-autolinking', args);

    for (const [, cwd = ''] of json.matchAll(/"sourceDir":"([^"]*node_modules[^"]*)"/g)) {
      const names = globSync(['src/{main,release}/AndroidManifest*.xml', 'build.gradle*'], { cwd });
      files.push(...names.map((name) => readFileSync(join(cwd, name), 'utf8')));
    }
  }
  return files;
}

export async function checkAndroid(project: string): Promise<string[]> {
  const read = (path: string) => readFileSync(join(project, path), 'utf8');
  const manifest = read('app/src/main/AndroidManifest.xml');
  const rulesName = /android:dataExtractionRules="@(xml\/\w+)"/.exec(manifest)?.[1];
  const rules = rulesName ? read(`app/src/main/res/${rulesName}.xml`) : '';

  return [
    ...compare(mergePermissions(manifest, await readLibraryFiles()), ANDROID_PERMISSIONS),
    ...found({
      'Backup is on.': !manifest.includes('android:allowBackup="false"'),
      'Transfer to another phone is on.': !/<device-transfer>.*<exclude domain="file"/s.test(rules),
      'Firebase may register for push.': !/auto_init_enabled" android:value="false"/.test(manifest),
      'A new text size restarts the app.': !/configChanges="[^"]*fontScale/.test(manifest),
      'The English layout can be mirrored.': !manifest.includes('android:supportsRtl="false"'),
      'SQLCipher is off.': !read('gradle.properties').includes('expo.sqlite.useSQLCipher=true'),
    }),
  ];
}
