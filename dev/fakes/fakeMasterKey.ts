import { createSecretKey } from 'node:crypto';
import { KEY_BYTES } from '../../server/src/keys/masterKey.ts';

/** Public, so it protects nothing. It is fixed so that the dev database opens after a restart. */
export const fakeMasterKey = createSecretKey(Buffer.alloc(KEY_BYTES, 'development only '));
