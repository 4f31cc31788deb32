import { FIRST_CURSOR, type SyncPage, type SyncResponse } from '@self-care/domain/api/sync';
import { compareVersions } from '@self-care/domain/sync/version';
import { UnreachableError } from '../api/apiErrors';
import { postSync } from '../api/syncApi';
import type { Transaction } from '../db/database';
import { entriesInFlight } from '../db/entriesInFlight';
import { hasCaughtUp } from '../db/hasCaughtUp';
import { findVersion } from '../db/readRecords';
import { markFailed } from '../db/writeRecords';
import type { Files } from '../device/files/files';
import { listHeld } from '../features/vault/media/heldFiles';
import type { OpenedMember } from '../member';
import { addNewRecords } from './addNewRecords';
import { queueFilesAgain } from './mediaQueue';
import { deleteStrayMessages } from './strayMessages';
import { listQueue, queueEverything, syncCursor } from './syncStorage';
import { type Batch, type Failure, takeBatch } from './takeBatch';
import { applyNewlyReadable, applyOrKeepRaw } from './unreadableRecords';

type SyncOutcome = { pushed: number; failed: number; hasStartedOver: boolean };
export type Line = Pick<OpenedMember, 'db' | 'api'>;

function rejectedOf(batch: Batch, page: SyncPage): Failure[] {
  return page.rejections.flatMap(({ index, message }) => {
    const record = batch.changes[index];
    return record ? [{ record, problem: message }] : [];
  });
}

async function failUnlessEdited(tx: Transaction, { record, problem }: Failure): Promise<void> {
  const current = await findVersion(tx, record.collection, record.id);
  const isUnchanged = current !== null && compareVersions(current, record.version) === 'same';
  if (isUnchanged) await markFailed(tx, record, problem);
}

/** Says whether the page left anything new to push. */
async function applyPage(
  tx: Transaction,
  page: SyncPage,
  failures: Failure[],
  filesToResend: string[],
): Promise<boolean> {
  let hasQueued = false;
  for (const failure of failures) await failUnlessEdited(tx, failure);
  const otherRecords = await addNewRecords(tx, page.records);
  for (const raw of otherRecords) {
    if ((await applyOrKeepRaw(tx, raw)) === 'queued') hasQueued = true;
  }
  await queueFilesAgain(tx, filesToResend);
  await syncCursor.write(tx, page.cursor);
  if (page.hasMore) return hasQueued;

  await hasCaughtUp.write(tx, true);
  // Only now, since a later page could have brought a deleted conversation back.
  const hasDeleted = await deleteStrayMessages(tx);
  return hasQueued || hasDeleted;
}

/** The server was restored from a backup, so it may lack anything that this phone holds. */
async function startOver(tx: Transaction): Promise<void> {
  await queueEverything(tx);
  await syncCursor.write(tx, FIRST_CURSOR);
}

async function send({ db, api }: Line, { changes }: Batch): Promise<SyncResponse> {
  const cursor = (await syncCursor.read(db)) ?? FIRST_CURSOR;
  const entryIds = changes
    .filter(({ collection }) => collection === 'vault_entries')
    .map(({ id }) => id);
  return entriesInFlight(db).during(entryIds, () => postSync(api, { cursor, changes }));
}

/** Sends each queued record once and pulls to the end. Says whether another pass is needed. */
async function runPass(line: Line, files: Files, outcome: SyncOutcome): Promise<boolean> {
  const { db } = line;
  const queue = await listQueue(db);
  let needsAnotherPass = false;
  let hasMore = true;

  while (hasMore || queue.length > 0) {
    const batch = await takeBatch(db, queue);
    const page = await send(line, batch);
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
