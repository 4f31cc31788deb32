import { createPrivateKey, type KeyObject } from 'node:crypto';
import { z } from 'zod';

/** A setting that is usable only if `read` takes it without throwing. */
function readWith<Value>(read: (text: string) => Value, format: string) {
  return z.string().transform((text, context) => {
    try {
      return read(text);
    } catch {
      context.addIssue(format);
      return z.NEVER;
    }
  });
}

/** Many hosts hold a setting on one line, where a line break has to be written as `\n`. */
function withLineBreaks(text: string): string {
  return text.replaceAll('\\n', '\n');
}

function readAppleKey(text: string): KeyObject {
  const key = createPrivateKey(withLineBreaks(text));
  if (key.asymmetricKeyDetails?.namedCurve !== 'prime256v1') throw new Error('Not a P-256 key');
  return key;
}

const appleKey = readWith(readAppleKey, 'must be the text of a .p8 key from Apple');

/** What Apple and Google need to know the app by. */
export const storeSettings = z.object({
  APPLE_BUNDLE_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_SIGN_IN_KEY_ID: z.string(),
  APPLE_SIGN_IN_KEY: appleKey,
});
