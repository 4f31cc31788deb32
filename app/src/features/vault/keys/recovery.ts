import type { Transaction } from '../../../db/database';
import { listRecords } from '../../../db/readRecords';
import { deleteRecord, saveRecord } from '../../../db/writeRecords';
import type { Vault } from '../vault';
import { addKeys, addNewKey, readKeys, type VaultKey } from './keyring';
import type { Phrase } from './recoveryPhrase';
import { unwrapKey, wrapKey } from './wrapping';

async function saveWrapped(
  vault: Vault,
  tx: Transaction,
  keys: VaultKey[],
  phrase: Phrase,
): Promise<void> {
  for (const key of keys) {
    // Always a new record. An edited one could conflict, and a conflict keeps the old wrapping too.
    await saveRecord(tx, 'vault_keys', vault.random.id(), await wrapKey(vault, key, phrase));
  }
}

/**
 * Makes this the one phrase for every key that the phone holds, with a new key if it holds none.
 * That is setting up, replacing a lost phrase and starting anew. Other keys stay as they are.
 */
export function adoptPhrase(vault: Vault, phrase: Phrase): Promise<void> {
  return vault.db.transaction(async (tx) => {
    const held = await readKeys(vault);
    const keys = held.length > 0 ? held : [await addNewKey(vault)];

    for (const { id, body } of await listRecords(tx, 'vault_keys', '')) {
      if (keys.some((key) => key.id === body.keyId)) await deleteRecord(tx, 'vault_keys', id);
    }
    await saveWrapped(vault, tx, keys, phrase);
  });
}

/** Gives the keys that the phrase opens. What was written here before any phrase comes under it. */
async function openKeys(vault: Vault, tx: Transaction, phrase: Phrase): Promise<VaultKey[]> {
  const records = await listRecords(tx, 'vault_keys', '');
  const opened = new Map<string, VaultKey>();
  for (const { body } of records) {
    const key = await unwrapKey(vault, body, phrase);
    if (key) opened.set(key.id, key);
  }
  if (opened.size === 0) return [];

  const held = await readKeys(vault);
  const unwrapped = held.filter((key) => !records.some(({ body }) => body.keyId === key.id));
  await saveWrapped(vault, tx, unwrapped, phrase);
  return [...opened.values()];
}

/** `nothingNew`: the phrase is right, and this phone already holds every key that it opens. */
export async function enterPhrase(
  vault: Vault,
  phrase: Phrase,
): Promise<'opened' | 'nothingNew' | 'wrong'> {
  // This commits first. With the new keys held, nothing would ask for the phrase again after a kill.
  const opened = await vault.db.transaction((tx) => openKeys(vault, tx, phrase));
  if (opened.length === 0) return 'wrong';

  return vault.db.transaction(async () => {
    const held = await readKeys(vault);
    const added = opened.filter((key) => !held.some(({ id }) => id === key.id));
    if (added.length === 0) return 'nothingNew';
    await addKeys(vault, added);
    return 'opened';
  });
}
