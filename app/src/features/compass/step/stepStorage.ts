import {
  type CompassSnapshot,
  mergeSnapshots,
  type SmallStep,
} from '@self-care/domain/records/compassSnapshot';
import type { Database } from '../../../db/database';
import { findRecord } from '../../../db/readRecords';
import { saveRecord } from '../../../db/writeRecords';
import { MemberError } from '../../../memberError';

/** Starts from the snapshot as it stands now, so nothing that was pulled meanwhile is undone. */
function changeSnapshot(
  db: Database,
  weekStart: string,
  change: (snapshot: CompassSnapshot) => CompassSnapshot,
): Promise<void> {
  return db.transaction(async (tx) => {
    const snapshot = await findRecord(tx, 'compass_snapshots', weekStart);
    if (!snapshot) throw new MemberError('The check-in for this step has been deleted.');
    await saveRecord(tx, 'compass_snapshots', weekStart, change(snapshot.body));
  });
}

export function chooseStep(db: Database, weekStart: string, step: SmallStep): Promise<void> {
  return changeSnapshot(db, weekStart, (snapshot) =>
    mergeSnapshots({ ...snapshot, step }, snapshot),
  );
}

export function markStep(db: Database, weekStart: string, isDone: boolean): Promise<void> {
  return changeSnapshot(db, weekStart, ({ step, ...rest }) => ({
    ...rest,
    step: step && { ...step, isDone },
  }));
}

export function removeStep(db: Database, weekStart: string): Promise<void> {
  return changeSnapshot(db, weekStart, (snapshot) => ({ ...snapshot, step: undefined }));
}
