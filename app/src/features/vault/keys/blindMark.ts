import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { VaultKey } from './keyring';

const PURPOSE = utf8ToBytes('Vault blind mark v1');

/** The same key and words always give the same mark, which says nothing to anyone without the key. */
export function blindMark(key: VaultKey, words: string): string {
  return bytesToHex(hkdf(sha256, key.bytes, PURPOSE, utf8ToBytes(words), 16));
}
