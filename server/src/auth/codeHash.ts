import { createHmac, type KeyObject } from 'node:crypto';
import { deriveKey } from '../keys/masterKey.ts';

/** The hash is keyed, since anyone with a database dump could try a million plain ones. */
export function codeHash(masterKey: KeyObject, ...parts: string[]): Buffer {
  const hashKey = deriveKey(masterKey, 'sign-in codes');
  return createHmac('sha256', hashKey).update(parts.join(' ')).digest();
}
