import { bytesToHex } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import { z } from 'zod';
import type { Database } from '../../../db/database';
import type { Vault } from '../vault';

export type VaultKey = { id: string; bytes: Uint8Array };

const storedKeyring = z.array(z.tuple([z.string(), z.base64()]));

/** The keychain shuts when the phone locks, which is just when the last words need saving. */
const keysInMemory = new WeakMap<Database, VaultKey[]>();

export function keyringNameOf(memberId: string): string {
  return `vault-keys.${memberId}`;
}

/** The keys that this phone holds, oldest first. A failed read throws: it never means "none". */
export async function readKeys({ db, secureStore, memberId }: Vault): Promise<VaultKey[]> {
  const remembered = keysInMemory.get(db);
  if (remembered) return remembered;

  const json = await secureStore.read(keyringNameOf(memberId));
  if (json === null) return [];
  const keys = storedKeyring
    .parse(JSON.parse(json))
    .map(([id, key]) => ({ id, bytes: base64.decode(key) }));
  // A key may have been added while this read was out.
  if (!keysInMemory.has(db)) keysInMemory.set(db, keys);
  return keys;
}

/** Call it inside a transaction, which makes changes take turns, so that none drops another's key. */
export async function addKeys(vault: Vault, added: VaultKey[]): Promise<void> {
  const keys = [...(await readKeys(vault)), ...added];
  const stored = keys.map(({ id, bytes }) => [id, base64.encode(bytes)]);
  await vault.secureStore.write(keyringNameOf(vault.memberId), JSON.stringify(stored));
  keysInMemory.set(vault.db, keys);
}

export async function addNewKey(vault: Vault): Promise<VaultKey> {
  const key = { id: bytesToHex(vault.random.bytes(16)), bytes: vault.random.bytes(32) };
  await addKeys(vault, [key]);
  return key;
}
