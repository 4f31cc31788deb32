import { type Collection, collections } from '@self-care/domain/records/collections';
import { conflictCopyId } from '@self-care/domain/sync/derivedId';
import type { SyncRecord } from '@self-care/domain/sync/readRecord';
import { compareVersions, mergeVersions } from '@self-care/domain/sync/version';
import type { Transaction } from '../db/database';
import { findVersion } from '../db/readRecords';
import { saveRecord } from '../db/writeRecords';
import { findSyncRecord, putRecord, queueAgain } from './syncStorage';

/** `queued` means that settling a conflict made something new to push. */
export type Applied = 'settled' | 'queued';

async function copyAside(tx: Transaction, local: SyncRecord): Promise<void> {
  const id = conflictCopyId(local.id, local.version);
  // Another phone may have made this copy already, and the member may have changed it since.
  const isKnown = (await findVersion(tx, local.collection, id)) !== null;
  if (!isKnown) await putRecord(tx, { ...local, id }, 'local');
}

async function settleConflict(
  tx: Transaction,
  local: SyncRecord,
  pulled: SyncRecord,
): Promise<Applied> {
  const { schema, onConflict } = collections[pulled.collection] as Collection<SyncRecord['body']>;
  // Parsing puts the local body's keys in the schema's order, as the pulled body's are.
  const localBody = schema.safeParse(local.body).data ?? local.body;
  const isSameContent = JSON.stringify(localBody) === JSON.stringify(pulled.body);
  const resolution = onConflict(local.body, pulled.body);

  // A choice that wins is saved again even over its equal, which another phone may have undone.
  if (resolution.keep === 'server' || (resolution.keep === 'both' && isSameContent)) {
    await putRecord(tx, pulled, 'synced');
    return 'settled';
  }
  if (resolution.keep === 'both') {
    await copyAside(tx, local);
    await putRecord(tx, pulled, 'synced');
    return 'queued';
  }
  await putRecord(tx, { ...local, version: mergeVersions(local.version, pulled.version) }, 'local');
  await saveRecord(tx, local.collection, local.id, resolution.body);
  return 'queued';
}

export async function applyPulled(tx: Transaction, pulled: SyncRecord): Promise<Applied> {
  const local = await findSyncRecord(tx, pulled);
  if (local) {
    const order = compareVersions(pulled.version, local.version);
    if (order === 'conflicting') return settleConflict(tx, local, pulled);
    // Usually it was edited while the request was out, and so is still in the queue. Otherwise the
    // server's copy was damaged, and a phone with an older one has replaced it.
    if (order === 'older') return (await queueAgain(tx, local)) ? 'queued' : 'settled';
  }
  await putRecord(tx, pulled, 'synced');
  return 'settled';
}
