import { createSecretKey, type KeyObject, randomBytes } from 'node:crypto';
import { KEY_BYTES } from './masterKey.ts';
import { seal, unseal } from './seal.ts';

/** A member's user id, with the key that seals all that is stored for them. */
export type Member = { id: string; key: KeyObject };

export function createWrappedKey(masterKey: KeyObject, userId: string): Buffer {
  return seal(masterKey, userId, randomBytes(KEY_BYTES));
}

export function unwrapMember(masterKey: KeyObject, userId: string, wrappedKey: Buffer): Member {
  return { id: userId, key: createSecretKey(unseal(masterKey, userId, wrappedKey)) };
}
