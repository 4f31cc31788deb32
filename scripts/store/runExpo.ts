import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

/** npm runs every script from here. The benchmark compiles this file, so its own path won't do. */
export const ROOT = process.cwd();

/** Made-up store settings, and nothing that would have Expo call its own servers. */
const SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_SUBSCRIPTION_ID: 'monthly',
  IOS_BUNDLE_ID: 'com.example.selfcare',
  ANDROID_PACKAGE: 'com.example.selfcare',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  CI: '1',
};

/** Runs one of Expo's installed commands, and gives what it printed. */
export async function runExpo(cwd: string, command: string, args: string[]): Promise<string> {
  const options = { cwd, env: { ...process.env, ...SETTINGS } };
  const { stdout } = await promisify(execFile)(
    join(ROOT, 'node_modules/.bin', command),
    args,
    options,
  );
  return stdout;
}

export async function inScratchFolder<Result>(
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(join(tmpdir(), 'self-care-'));
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true });
  }
}
