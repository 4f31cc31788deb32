import type { Cursor } from '@self-care/domain/api/sync';
import { compareVersions } from '@self-care/domain/sync/version';
import type { Database } from '../db/database.ts';
import type { Member } from '../keys/memberKey.ts';
import {
  listStoredVersions,
  lockUser,
  resendRecords,
  type StoredVersion,
  storeRecords,
} from './pushQueries.ts';
import type { Change } from './readChanges.ts';
import { pathOf, sealRecord } from './sealedRecord.ts';

type Plan = { toStore: Change[]; toResend: StoredVersion[] };

/**
 * Only a pull settles a row on the phone, so every change must be answered by a record past the
 * cursor: the change itself, or else the stored record that stands in its way.
 */
function planPush(changes: Change[], storedVersions: StoredVersion[], cursor: Cursor): Plan {
  const storedByPath = new Map(storedVersions.map((stored) => [pathOf(stored), stored]));
  const plan: Plan = { toStore: [], toResend: [] };

  for (const change of changes) {
    const stored = storedByPath.get(pathOf(change));
    if (!stored || compareVersions(change.version, stored.version) === 'newer') {
      plan.toStore.push(change);
    } else if (stored.seq <= cursor.seq) {
      plan.toResend.push(stored);
    }
  }
  return plan;
}

/** Stores each change that is absent or newer. With an unknown cursor it stores nothing. */
export async function pushChanges(
  db: Database,
  member: Member,
  cursor: Cursor,
  changes: Change[],
): Promise<'ok' | 'unknownCursor'> {
  if (changes.length === 0) return 'ok';

  return db.transaction().execute(async (tx) => {
    const isCursorKnown = await lockUser(tx, member.id, cursor);
    if (!isCursorKnown) return 'unknownCursor';

    // This cannot share the lock's statement, which sees only what was there before it waited.
    const storedVersions = await listStoredVersions(tx, member.id, changes);
    const { toStore, toResend } = planPush(changes, storedVersions, cursor);
    const records = toStore.map((change) => ({ ...change, sealed: sealRecord(member, change) }));

    if (toResend.length > 0) await resendRecords(tx, member.id, toResend);
    if (records.length > 0) await storeRecords(tx, member.id, records);
    return 'ok';
  });
}
