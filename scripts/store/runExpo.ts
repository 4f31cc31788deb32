import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { OFFLINE_EXPO } from '../../dev/offlineExpo.ts';

/** npm runs every script from here. The benchmark compiles this file, so its own path won't do. */
export const ROOT = process.cwd();

const MADE_UP_STORE_SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_SUBSCRIPTION_ID: 'monthly',
  IOS_BUNDLE_ID: 'com.example.selfcare',
  ANDROID_PACKAGE: 'com.example.selfcare',
};

/** Runs one of Expo's installed commands, and gives what it printed. */
export async function runExpo(cwd: string, command: string, args: string[]): Promise<string> {
  const program = join(ROOT, 'node_modules/.bin', command);
  const env = { ...process.env, ...MADE_UP_STORE_SETTINGS, ...OFFLINE_EXPO, CI: '1' };
  const { stdout } = await promisify(execFile)(program, args, { cwd, env });
  return stdout;
}
