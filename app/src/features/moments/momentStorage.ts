import { localDateOf } from '@self-care/domain/localTime';
import type { Database, Reader } from '../../db/database';
import { phoneState } from '../../db/phoneState';
import { listRecords, type Stored } from '../../db/readRecords';
import { deleteRecord, saveRecord } from '../../db/writeRecords';

export type StoredCompletion = Stored<'moment_completions'>;

export const prefersOwnPace = phoneState<boolean>('prefersOwnPace');

export async function logCompletion(
  db: Database,
  id: string,
  momentId: string,
  now: Date,
): Promise<void> {
  const completion = { momentId, completedAt: now.toISOString(), localDate: localDateOf(now) };
  await db.transaction((tx) => saveRecord(tx, 'moment_completions', id, completion));
}

export function deleteCompletion(db: Database, id: string): Promise<void> {
  return db.transaction((tx) => deleteRecord(tx, 'moment_completions', id));
}

export function listCompletionsBetween(
  db: Reader,
  from: string,
  to: string,
): Promise<StoredCompletion[]> {
  return listRecords(db, 'moment_completions', 'WHERE local_date BETWEEN ? AND ?', [from, to]);
}
