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
export type Batch = { changes: SyncRecord[]; unsendable: Failure[]; restOfQueue: RecordKey[] };

async function findProblem(db: Reader, record: SyncRecord, bytes: number): Promise<string | null> {
  if (bytes > MAX_BODY_BYTES) return TOO_LARGE_TO_SYNC;
  return (await hasUnreadableVersion(db, record)) ? NEEDS_UPDATE : null;
}

/** Takes up to `maxBytes` from the front of the queue. A record that is larger goes alone. */
export async function takeBatch(db: Reader, queue: RecordKey[], maxBytes: number): Promise<Batch> {
  const changes: SyncRecord[] = [];
  const unsendable: Failure[] = [];
  let batchBytes = 0;

  for (const [place, key] of queue.entries()) {
    const record = await findReadyRecord(db, key);
    if (!record) continue;

    const bytes = jsonBytes(record);
    const problem = await findProblem(db, record, bytes);
    if (problem) {
      unsendable.push({ record, problem });
      continue;
    }

    const isFull = changes.length === MAX_SYNC_RECORDS || batchBytes + bytes > maxBytes;
    if (isFull && changes.length > 0)
      return { changes, unsendable, restOfQueue: queue.slice(place) };
    changes.push(record);
    batchBytes += bytes;
  }
  return { changes, unsendable, restOfQueue: [] };
}
