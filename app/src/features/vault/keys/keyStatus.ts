import type { Reader } from '../../../db/database';
import { hasCaughtUp } from '../../../db/hasCaughtUp';
import type { Vault } from '../vault';
import { readKeys } from './keyring';

export type KeyStatus = {
  /**
   * What stands between this phone and a Vault that syncs. `firstSync`: there may be a Vault that
   * has not arrived yet. `setup`: there is no phrase. `phrase`: there is one, not yet entered here.
   */
  needs: 'nothing' | 'firstSync' | 'setup' | 'phrase';
  /** The key for new writing, or null where this phone holds none. */
  writingKeyId: string | null;
  hasMissingKeys: boolean;
};

/** Steps from one key to the next, where DISTINCT would read an index row for every entry. */
const USED_KEY_IDS = `
  WITH RECURSIVE used (id) AS (
    SELECT min(key_id) FROM vault_entries
    UNION ALL
    SELECT (SELECT min(key_id) FROM vault_entries WHERE key_id > used.id) FROM used WHERE used.id NOT NULL
  )
  SELECT id FROM used WHERE id NOT NULL`;

async function listIds(db: Reader, sql: string): Promise<string[]> {
  return (await db.all<{ id: string }>(sql)).map(({ id }) => id);
}

export async function readKeyStatus(vault: Vault, db: Reader = vault.db): Promise<KeyStatus> {
  // First, or a pull that ended between these reads could pass for an account with no Vault.
  const isCaughtUp = await hasCaughtUp.read(db);
  const wrapped = await listIds(db, 'SELECT key_id AS id FROM vault_keys');
  const used = await listIds(db, USED_KEY_IDS);
  const held = (await readKeys(vault)).map(({ id }) => id);

  const hasMissingKeys = [...wrapped, ...used].some((id) => !held.includes(id));
  const recoverableId = held.findLast((id) => wrapped.includes(id));
  const status = { hasMissingKeys, writingKeyId: recoverableId ?? held.at(-1) ?? null };

  if (recoverableId) return { ...status, needs: 'nothing' };
  if (hasMissingKeys) return { ...status, needs: 'phrase' };
  return { ...status, needs: isCaughtUp ? 'setup' : 'firstSync' };
}
