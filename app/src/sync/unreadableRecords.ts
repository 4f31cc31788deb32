import type { RawRecord } from '@self-care/domain/api/sync';
import { readRecord } from '@self-care/domain/sync/readRecord';
import type { Database, Reader, Transaction } from '../db/database';
import type { RecordKey } from '../db/readRecords';
import { type Applied, applyPulled } from './applyPulled';

/** Applies a pulled record, or keeps it raw where only a newer app could read it. */
export async function applyOrKeepRaw(tx: Transaction, raw: RawRecord): Promise<Applied> {
  const key = [raw.collection, raw.id];
  const { record } = readRecord(raw);
  if (!record) {
    await tx.run('REPLACE INTO unreadable_records VALUES (?, ?, ?)', [...key, JSON.stringify(raw)]);
    return 'settled';
  }
  await tx.run('DELETE FROM unreadable_records WHERE collection = ? AND record_id = ?', key);
  return applyPulled(tx, record);
}

export async function applyNewlyReadable(db: Database): Promise<void> {
  const rows = await db.all<{ record: string }>('SELECT record FROM unreadable_records');
  const readable = rows
    .map(({ record }) => JSON.parse(record) as RawRecord)
    .filter((raw) => readRecord(raw).record !== null);
  if (readable.length === 0) return;

  await db.transaction(async (tx) => {
    for (const raw of readable) await applyOrKeepRaw(tx, raw);
  }, 'background');
}

export async function hasUnreadableVersion(db: Reader, key: RecordKey): Promise<boolean> {
  const rows = await db.all(
    'SELECT 1 FROM unreadable_records WHERE collection = ? AND record_id = ?',
    [key.collection, key.id],
  );
  return rows.length > 0;
}
