import type { Reader } from './database';
import { readSettings } from './settings';

export async function readIdSecret(db: Reader): Promise<string> {
  const { idSecret } = await readSettings(db);
  if (!idSecret) throw new Error('This comes after onboarding, which makes the secret.');
  return idSecret;
}
