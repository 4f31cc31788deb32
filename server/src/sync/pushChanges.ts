import type { Cursor, Rejection } from '@self-care/domain/api/sync';
import { compareVersions } from '@self-care/domain/sync/version';
import type { Member } from '../keys/memberKey.ts';
import { nameFiles } from '../media/mediaQueries.ts';
import { STORAGE_FULL } from '../media/storageLimit.ts';
import type { Services } from '../services.ts';
import { listOverflow } from './listOverflow.ts';
import {
  listStoredVersions,
  lockUser,
  resendRecords,
  type StoredVersion,
  storeRecords,
} from './pushQueries.ts';
import type { Change } from './readChanges.ts';
import { pathOf, sealRecord } from './sealedRecord.ts';

type Write = Change & { replacedBytes: number };
type Plan = { toStore: Write[]; toResend: StoredVersion[] };

/**
 * Only a pull settles a row on the phone, so every change must be answered by a record past the
 * cursor: the change itself, or else the stored record that stands in its way.
 */
function planPush(changes: Change[], storedVersions: StoredVersion[], cursor: Cursor): Plan {
  const storedByPath = new Map(storedVersions.map((stored) => [pathOf(stored), stored]));
  const plan: Plan = { toStore: [], toResend: [] };

  for (const change of changes) {
    const stored = storedByPath.get(pathOf(change));
    if (
      !stored ||
      stored.isDamaged ||
      compareVersions(change.version, stored.version) === 'newer'
    ) {
      plan.toStore.push({ ...change, replacedBytes: stored?.bytes ?? 0 });
    } else if (stored.seq <= cursor.seq) {
      plan.toResend.push(stored);
    }
  }
  return plan;
}

function isVaultEntry({ collection }: Change): boolean {
  return collection === 'vault_entries';
}

/** A full account refuses only these, so its member can still edit, delete and log a mood. */
function isNewVaultEntry(write: Write): boolean {
  return isVaultEntry(write) && write.replacedBytes === 0 && !write.isDeletion;
}

/**
 * Stores each change that is absent, newer or in place of a damaged row, and gives the ones that it
 * had no room for. With an unknown cursor it stores nothing.
 */
export async function pushChanges(
  { db, now }: Pick<Services, 'db' | 'now'>,
  member: Member,
  cursor: Cursor,
  changes: Change[],
): Promise<Rejection[] | 'unknownCursor'> {
  if (changes.length === 0) return [];

  return db.transaction().execute(async (tx) => {
    const isCursorKnown = await lockUser(tx, member.id, cursor);
    if (!isCursorKnown) return 'unknownCursor';

    // This cannot share the lock's statement, which sees only what was there before it waited.
    const storedVersions = await listStoredVersions(tx, member.id, changes);
    const { toStore, toResend } = planPush(changes, storedVersions, cursor);
    const overflow = await listOverflow(tx, member.id, toStore.filter(isNewVaultEntry));
    const records = toStore
      .filter((change) => !overflow.includes(change))
      .map((change) => ({ ...change, sealed: sealRecord(member, change) }));
    const entries = records.filter(isVaultEntry);

    if (toResend.length > 0) await resendRecords(tx, member.id, toResend);
    if (records.length > 0) await storeRecords(tx, member.id, records);
    if (entries.length > 0) await nameFiles(tx, member.id, entries, now());
    return overflow.map(({ index }) => ({ index, reason: 'storageFull', message: STORAGE_FULL }));
  });
}
