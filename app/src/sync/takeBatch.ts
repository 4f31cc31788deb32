import { MAX_BODY_BYTES, MAX_SYNC_RECORDS } from '@self-care/domain/api/sync';
import type { SyncRecord } from '@self-care/domain/sync/readRecord';
import { jsonBytes } from '../api/jsonBytes';
import type { Reader } from '../db/database';
import type { RecordKey } from '../db/readRecords';
import { TOO_LARGE_TO_SYNC } from '../db/writeRecords';
import { findReadyRecord } from './syncStorage';
import { hasUnreadableVersion } from './unreadableRecords';

const NEEDS_UPDATE = 'Another phone changed this with a newer app. Update this app to sync it.';

export type Failure = { record: SyncRecord; problem: string };
export type Batch = { changes: SyncRecord[]; unsendable: Failure[] };

async function findProblem(db: Reader, record: SyncRecord, bytes: number): Promise<string | null> {
  if (bytes > MAX_BODY_BYTES) return TOO_LARGE_TO_SYNC;
  return (await hasUnreadableVersion(db, record)) ? NEEDS_UPDATE : null;
}

/** Takes up to `maxBytes` off the front of the queue. A record that is larger goes alone. */
export async function takeBatch(db: Reader, queue: RecordKey[], maxBytes: number): Promise<Batch> {
  const batch: Batch = { changes: [], unsendable: [] };
  let batchBytes = 0;
  let taken = 0;

  for (const key of queue) {
    const record = await findReadyRecord(db, key);
    if (record) {
      const bytes = jsonBytes(record);
      const isFull = batch.changes.length === MAX_SYNC_RECORDS || batchBytes + bytes > maxBytes;
      const problem = await findProblem(db, record, bytes);

      if (problem) {
        batch.unsendable.push({ record, problem });
      } else if (isFull && batch.changes.length > 0) {
        break;
      } else {
        batch.changes.push(record);
        batchBytes += bytes;
      }
    }
    taken += 1;
  }
  queue.splice(0, taken);
  return batch;
}
