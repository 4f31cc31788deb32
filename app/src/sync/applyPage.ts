import type { SyncPage } from '@self-care/domain/api/sync';
import { compareVersions } from '@self-care/domain/sync/version';
import type { Transaction } from '../db/database';
import { hasCaughtUp } from '../db/hasCaughtUp';
import { findVersion } from '../db/readRecords';
import { markFailed } from '../db/writeRecords';
import { addNewRecords } from './addNewRecords';
import { offerOwnCopy } from './damagedRecords';
import { queueFilesAgain } from './mediaQueue';
import { settleEchoes } from './settleEchoes';
import { deleteStrayMessages } from './strayMessages';
import { syncCursor } from './syncStorage';
import type { Failure } from './takeBatch';
import { applyOrKeepRaw } from './unreadableRecords';

async function failUnlessEdited(tx: Transaction, { record, problem }: Failure): Promise<void> {
  const current = await findVersion(tx, record.collection, record.id);
  const isUnchanged = current !== null && compareVersions(current, record.version) === 'same';
  if (isUnchanged) await markFailed(tx, record, problem);
}

/** Says whether the page left anything new to push. */
export async function applyPage(
  tx: Transaction,
  page: SyncPage,
  failures: Failure[],
  filesToResend: string[],
): Promise<boolean> {
  let hasQueued = false;
  for (const failure of failures) await failUnlessEdited(tx, failure);
  const notNew = await addNewRecords(tx, page.records);
  for (const raw of await settleEchoes(tx, notNew)) {
    if ((await applyOrKeepRaw(tx, raw)) === 'queued') hasQueued = true;
  }
  for (const damaged of page.damaged) {
    if ((await offerOwnCopy(tx, damaged)) === 'queued') hasQueued = true;
  }
  await queueFilesAgain(tx, filesToResend);
  await syncCursor.write(tx, page.cursor);
  if (page.hasMore) return hasQueued;

  await hasCaughtUp.write(tx, true);
  // Only now, since a later page could have brought a deleted conversation back.
  const hasDeleted = await deleteStrayMessages(tx);
  return hasQueued || hasDeleted;
}
