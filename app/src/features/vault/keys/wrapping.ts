import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import type { BodyOf } from '@self-care/domain/records/collections';
import type { Vault } from '../vault';
import type { VaultKey } from './keyring';
import type { Phrase } from './recoveryPhrase';

const PURPOSE = 'Vault key wrapping v1';

type WrappedKey = BodyOf<'vault_keys'>;

/** A phrase is 128 random bits, so no slow function is needed to hold off guessing. */
function wrappingKeyOf(phrase: Phrase, salt: Uint8Array): Uint8Array {
  return hkdf(sha256, utf8ToBytes(phrase.join(' ')), salt, utf8ToBytes(PURPOSE), 32);
}

function associatedDataOf({ memberId }: Vault, keyId: string): Uint8Array {
  return utf8ToBytes(JSON.stringify([PURPOSE, keyId, memberId]));
}

export async function wrapKey(vault: Vault, key: VaultKey, phrase: Phrase): Promise<WrappedKey> {
  const salt = vault.random.bytes(32);
  const wrappingKey = wrappingKeyOf(phrase, salt);
  const sealed = await vault.cipher.seal(wrappingKey, key.bytes, associatedDataOf(vault, key.id));
  return { keyId: key.id, salt: base64.encode(salt), wrappedKey: base64.encode(sealed) };
}

/** Null for any phrase but the one that wrapped it. */
export async function unwrapKey(
  vault: Vault,
  { keyId, salt, wrappedKey }: WrappedKey,
  phrase: Phrase,
): Promise<VaultKey | null> {
  const wrappingKey = wrappingKeyOf(phrase, base64.decode(salt));
  const sealed = base64.decode(wrappedKey);
  const bytes = await vault.cipher.open(wrappingKey, sealed, associatedDataOf(vault, keyId));
  return bytes && { id: keyId, bytes };
}
