import type { KeyObject } from 'node:crypto';
import { deriveKey } from '../../keys/masterKey.ts';
import { seal, unseal } from '../../keys/seal.ts';

/** Not the member's key, since a token that Apple is slow to revoke outlives its account. */
const PURPOSE = 'Apple refresh tokens';

export function sealToken(masterKey: KeyObject, refreshToken: string): string {
  return seal(deriveKey(masterKey, PURPOSE), PURPOSE, Buffer.from(refreshToken)).toString('base64');
}

export function unsealToken(masterKey: KeyObject, sealedToken: string): string {
  const sealed = Buffer.from(sealedToken, 'base64');
  return unseal(deriveKey(masterKey, PURPOSE), PURPOSE, sealed).toString();
}
