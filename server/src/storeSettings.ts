import { createPrivateKey, type KeyObject, X509Certificate } from 'node:crypto';
import { z } from 'zod';
import { readWith } from './readWith.ts';

/** Many hosts hold a setting on one line, where a line break has to be written as `\n`. */
function withLineBreaks(text: string): string {
  return text.replaceAll('\\n', '\n');
}

function readAppleKey(text: string): KeyObject {
  const key = createPrivateKey(withLineBreaks(text));
  if (key.asymmetricKeyDetails?.namedCurve !== 'prime256v1') throw new Error('Not a P-256 key');
  return key;
}

function readCertificates(text: string): Buffer[] {
  return text.split(',').map((base64) => new X509Certificate(Buffer.from(base64, 'base64')).raw);
}

function readServiceAccount(text: string): { email: string; key: string } {
  const file = z.object({ client_email: z.string(), private_key: z.string() });
  const { client_email, private_key } = file.parse(JSON.parse(text));
  // Google's client would not read the key until a member's first purchase.
  createPrivateKey(private_key);
  return { email: client_email, key: private_key };
}

const appleKey = readWith(readAppleKey, 'must be the text of a .p8 key from Apple');

/** What Apple and Google need to know the app by. */
export const storeSettings = z.object({
  SUBSCRIPTION_ID: z.string(),

  APPLE_BUNDLE_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_SIGN_IN_KEY_ID: z.string(),
  APPLE_SIGN_IN_KEY: appleKey,

  APP_STORE_APP_ID: z
    .string()
    .regex(/^\d+$/, 'must be the app’s numeric Apple ID')
    .transform(Number),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_KEY: appleKey,
  APP_STORE_ROOTS: readWith(readCertificates, 'must be .cer files in base64, with commas between'),

  GOOGLE_PACKAGE_NAME: z.string(),
  GOOGLE_SERVICE_ACCOUNT: readWith(readServiceAccount, 'must be the text of a JSON key file'),
  GOOGLE_PUSH_AUDIENCE: z.string(),
  GOOGLE_PUSH_ACCOUNT: z.email('must be a service account’s address'),
});
