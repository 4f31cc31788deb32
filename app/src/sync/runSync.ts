import { FIRST_CURSOR, type SyncPage, type SyncResponse } from '@self-care/domain/api/sync';
import { UnreachableError } from '../api/apiErrors';
import { postSync } from '../api/syncApi';
import type { Transaction } from '../db/database';
import { entriesInFlight } from '../db/entriesInFlight';
import type { Files } from '../device/files/files';
import { listHeld } from '../features/vault/media/heldFiles';
import type { OpenedMember } from '../member';
import { applyPage } from './applyPage';
import { listQueue, queueEverything, syncCursor } from './syncStorage';
import { type Batch, type Failure, takeBatch } from './takeBatch';
import { applyNewlyReadable } from './unreadableRecords';

// A run starts small and doubles, so that on a link which keeps dropping each run still gains.
const FIRST_BYTES_EACH_WAY = 32 * 1024;
const MOST_BYTES_EACH_WAY = 256 * 1024;

type SyncOutcome = { pushed: number; failed: number; hasStartedOver: boolean };
export type Line = Pick<OpenedMember, 'db' | 'api'>;

function rejectedOf(batch: Batch, page: SyncPage): Failure[] {
  return page.rejections.flatMap(({ index, message }) => {
    const record = batch.changes[index];
    return record ? [{ record, problem: message }] : [];
  });
}

/** The server was restored from a backup, so it may lack anything that this phone holds. */
async function startOver(tx: Transaction): Promise<void> {
  await queueEverything(tx);
  await syncCursor.write(tx, FIRST_CURSOR);
}

async function send(
  { db, api }: Line,
  { changes }: Batch,
  pageBytes: number,
): Promise<SyncResponse> {
  const cursor = (await syncCursor.read(db)) ?? FIRST_CURSOR;
  const entryIds = changes
    .filter(({ collection }) => collection === 'vault_entries')
    .map(({ id }) => id);
  return entriesInFlight(db).during(entryIds, () => postSync(api, { cursor, changes, pageBytes }));
}

/** Sends each queued record once and pulls to the end. Says whether another pass is needed. */
async function runPass(line: Line, files: Files, outcome: SyncOutcome): Promise<boolean> {
  const { db } = line;
  let queue = await listQueue(db);
  let bytesEachWay = FIRST_BYTES_EACH_WAY;
  let needsAnotherPass = false;
  let hasMore = true;

  while (hasMore || queue.length > 0) {
    const batch = await takeBatch(db, queue, bytesEachWay);
    const page = await send(line, batch, bytesEachWay);
    if (page.status === 'unknownCursor') {
      // A server that keeps forgetting would be sent everything again and again, with no pause.
      if (outcome.hasStartedOver) throw new UnreachableError();
      outcome.hasStartedOver = true;
      await db.transaction(startOver, 'background');
      return true;
    }

    const failures = [...batch.unsendable, ...rejectedOf(batch, page)];
    const filesToResend = await listHeld(files, page.missingMedia);
    const hasQueued = await db.transaction(
      (tx) => applyPage(tx, page, failures, filesToResend),
      'background',
    );
    outcome.pushed += batch.changes.length - page.rejections.length;
    outcome.failed += failures.length;
    needsAnotherPass ||= hasQueued;
    hasMore = page.hasMore;
    queue = batch.restOfQueue;
    bytesEachWay = Math.min(2 * bytesEachWay, MOST_BYTES_EACH_WAY);
  }
  return needsAnotherPass;
}

export async function runSync(line: Line, files: Files): Promise<SyncOutcome> {
  const outcome = { pushed: 0, failed: 0, hasStartedOver: false };
  await applyNewlyReadable(line.db);

  let needsPass = true;
  while (needsPass) needsPass = await runPass(line, files, outcome);
  return outcome;
}
