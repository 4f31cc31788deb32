import type { DamagedRecord } from '@self-care/domain/api/sync';
import { isCollectionName } from '@self-care/domain/records/collections';
import { compareVersions, type Version } from '@self-care/domain/sync/version';
import type { Database, Transaction } from '../db/database';
import { phoneState } from '../db/phoneState';
import { findVersion } from '../db/readRecords';
import type { Applied } from './applyPulled';
import { queueAgain } from './syncStorage';

/** Stored, so that the member is told even if the run that heard of it never finishes. */
const hasUntoldLoss = phoneState<boolean>('hasUntoldLoss');

function makesUpFor(held: Version, lost: Version | null): boolean {
  return lost !== null && ['same', 'newer'].includes(compareVersions(held, lost));
}

/** Sends the server whatever this phone holds of a record that it can no longer open. */
export async function offerOwnCopy(
  tx: Transaction,
  { collection, id, version }: DamagedRecord,
): Promise<Applied> {
  const key = isCollectionName(collection) ? { collection, id } : null;
  const held = key && (await findVersion(tx, key.collection, key.id));
  const isLost = !held || !makesUpFor(held, version);
  if (isLost) await hasUntoldLoss.write(tx, true);
  if (!held) return 'settled';
  // The lost change may have been a withdrawal. While its row stays damaged, the guide refuses.
  if (isLost && id === 'guideConsent') return 'settled';

  await queueAgain(tx, key);
  return 'queued';
}

/** Says, once, that the server has lost something that this phone could not give back. */
export async function takeNewsOfLoss(db: Database): Promise<boolean> {
  if (!(await hasUntoldLoss.read(db))) return false;
  await db.transaction((tx) => hasUntoldLoss.write(tx, false), 'background');
  return true;
}
