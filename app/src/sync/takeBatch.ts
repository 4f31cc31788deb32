import { MAX_BODY_BYTES, MAX_SYNC_RECORDS } from '@self-care/domain/api/sync';
import type { SyncRecord } from '@self-care/domain/sync/readRecord';
import type { Reader } from '../db/database';
import type { RecordKey } from '../db/readRecords';
import { TOO_LARGE_TO_SYNC } from '../db/writeRecords';
import { findReadyRecord } from './syncStorage';
import { hasUnreadableVersion } from './unreadableRecords';

/** One more record of the largest size still fits in a request after this. */
const FULL_BATCH_BYTES = 1024 * 1024;
const NEEDS_UPDATE = 'Another phone changed this with a newer app. Update this app to sync it.';

export type Failure = { record: SyncRecord; problem: string };
export type Batch = { changes: SyncRecord[]; unsendable: Failure[] };

/** Takes one request's worth off the front of the queue. */
export async function takeBatch(db: Reader, queue: RecordKey[]): Promise<Batch> {
  const batch: Batch = { changes: [], unsendable: [] };
  const encoder = new TextEncoder();
  let batchBytes = 0;
  let taken = 0;

  for (const key of queue) {
    if (batch.changes.length === MAX_SYNC_RECORDS || batchBytes >= FULL_BATCH_BYTES) break;
    taken += 1;
    const record = await findReadyRecord(db, key);
    if (!record) continue;

    const bytes = encoder.encode(JSON.stringify(record)).length;
    if (bytes > MAX_BODY_BYTES) {
      batch.unsendable.push({ record, problem: TOO_LARGE_TO_SYNC });
    } else if (await hasUnreadableVersion(db, record)) {
      batch.unsendable.push({ record, problem: NEEDS_UPDATE });
    } else {
      batch.changes.push(record);
      batchBytes += bytes;
    }
  }
  queue.splice(0, taken);
  return batch;
}
