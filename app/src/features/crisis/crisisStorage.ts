import type { CrisisCheck } from '@self-care/domain/records/crisisCheck';
import type { Database, Reader } from '../../db/database';
import { listRecords, PAGE_SIZE, type Stored } from '../../db/readRecords';
import { saveRecord } from '../../db/writeRecords';

export type StoredCheck = Stored<'crisis_checks'>;

export async function saveCrisisCheck(db: Database, id: string, check: CrisisCheck): Promise<void> {
  await db.transaction((tx) => saveRecord(tx, 'crisis_checks', id, check));
}

/** Newest first. */
export function listRecentChecks(db: Reader): Promise<StoredCheck[]> {
  return listRecords(db, 'crisis_checks', 'ORDER BY finished_at DESC LIMIT ?', [PAGE_SIZE]);
}

/** One timed after `now` was made on a wrong clock, and says nothing of what has happened since. */
export async function findLatestCheckOf(
  db: Reader,
  conversationId: string | null,
  now: Date,
): Promise<StoredCheck | null> {
  const [check] = await listRecords(
    db,
    'crisis_checks',
    'WHERE conversation_id = ? AND finished_at <= ? ORDER BY finished_at DESC LIMIT 1',
    [conversationId, now.toISOString()],
  );
  return check ?? null;
}
