import type { EntryContent } from '@self-care/domain/vault/entryContent';
import type { Database, Transaction } from '../../../db/database';
import { blindMark } from '../keys/blindMark';
import { readKeys, type VaultKey } from '../keys/keyring';
import type { Vault } from '../vault';
import { openPage } from './entryPages';

// A row's labels let the list filter by type, and a lesson find its answers, without decrypting.

export function labelEntry(
  tx: Transaction,
  key: VaultKey,
  id: string,
  { type, lesson }: EntryContent,
): Promise<void> {
  return tx.run('UPDATE vault_entries SET type = ?, lesson_mark = ? WHERE id = ?', [
    type,
    lesson && blindMark(key, lesson.id),
    id,
  ]);
}

async function labelPageByPage(vault: Vault): Promise<void> {
  const keys = await readKeys(vault);
  const [markingKey] = keys;
  if (!markingKey) return;

  // The plus keeps SQLite off the index of keys, which would take it through every entry.
  const unlabelled = {
    sql: 'type IS NULL AND +key_id IN (SELECT value FROM json_each(?))',
    params: [JSON.stringify(keys.map(({ id }) => id))],
  };
  let page = await openPage(vault, unlabelled, null);
  while (page.length > 0) {
    const readable = page.filter((entry) => entry.content !== undefined);
    if (readable.length > 0) {
      await vault.db.transaction(async (tx) => {
        for (const { id, content } of readable) await labelEntry(tx, markingKey, id, content);
      }, 'background');
    }
    page = await openPage(vault, unlabelled, page.at(-1) ?? null);
  }
}

const latestRuns = new WeakMap<Database, Promise<void>>();

/**
 * Labels the entries that sync has brought, or whose key has only now arrived. Runs take turns,
 * since each commit makes the screen ask again, and two at once would open the same entries.
 */
export function labelNewArrivals(vault: Vault): Promise<void> {
  const label = () => labelPageByPage(vault);
  const run = (latestRuns.get(vault.db) ?? Promise.resolve()).then(label, label);
  latestRuns.set(vault.db, run);
  return run;
}
