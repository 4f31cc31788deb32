import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { IOS_ENTITLEMENTS, IOS_PERMISSIONS } from './intended.ts';
import { compare, found } from './problems.ts';

export function checkIos(project: string): string[] {
  function read(pattern: string): string {
    const [name] = globSync(pattern, { cwd: project });
    if (!name) throw new Error(`The iOS project has no ${pattern}.`);
    return readFileSync(join(project, name), 'utf8');
  }

  const info = read('*/Info.plist');
  const prompts = [...info.matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>([^<]*)/g)];
  const entitlements = [...read('*/*.entitlements').matchAll(/<key>([^<]+)<\/key>/g)];
  const nameOf = ([, name = '']: RegExpExecArray) => name;
  const stockPrompts = prompts.filter(([, , words]) => words?.includes('$(PRODUCT_NAME)'));

  return [
    ...compare(prompts.map(nameOf), IOS_PERMISSIONS),
    ...compare(entitlements.map(nameOf), IOS_ENTITLEMENTS),
    ...stockPrompts.map((prompt) => `${nameOf(prompt)} still has a library’s wording.`),
    ...found({
      'The app asks to run in the background.': info.includes('UIBackgroundModes'),
      'The Files app can see our files.': /UIFileSharingEnabled<\/key>\s*<true/.test(info),
      'iCloud backup is on.': !read('*/AppDelegate.swift').includes('isExcludedFromBackup = true'),
      'SQLCipher is off.': !/useSQLCipher": "true"/.test(read('Podfile.properties.json')),
    }),
  ];
}
