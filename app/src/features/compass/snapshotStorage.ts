import { localDateOf } from '@self-care/domain/localTime';
import { mergeSnapshots } from '@self-care/domain/records/compassSnapshot';
import { weekStartOf } from '../../dates';
import type { Database, Reader, SqlValue } from '../../db/database';
import { findRecord, listRecords, PAGE_SIZE, type Stored } from '../../db/readRecords';
import { deleteRecord, saveRecord } from '../../db/writeRecords';
import { spokeAngle } from './bullseye/geometry';
import type { PlacedValue } from './rings';
import { findById, type Value } from './values/mergeRepeats';
import { listValues } from './valueStorage';

/** A snapshot, with its values named. Its id is its Monday. */
export type CompassWeek = Stored<'compass_snapshots'> & {
  placed: PlacedValue[];
  /** The value that its small step is for. */
  stepLabel?: string;
};

function nameValues(snapshot: Stored<'compass_snapshots'>, values: Value[]): CompassWeek {
  const placed = new Map<string, PlacedValue>();
  for (const { valueId, ring } of snapshot.body.placements) {
    // A value can be missing for a while, when its snapshot syncs first.
    const value = findById(values, valueId);
    if (value) placed.set(value.id, { valueId: value.id, label: value.body.label, ring });
  }
  const { step } = snapshot.body;
  const stepLabel = step && findById(values, step.valueId)?.body.label;
  return { ...snapshot, placed: [...placed.values()], stepLabel };
}

async function listWeeks(db: Reader, clauses: string, params: SqlValue[]): Promise<CompassWeek[]> {
  const snapshots = await listRecords(db, 'compass_snapshots', clauses, params);
  const values = await listValues(db);
  return snapshots.map((snapshot) => nameValues(snapshot, values));
}

/**
 * Newest first. A week that is still to come counts only if its check-in has really happened,
 * which tells a flight over the date line from a wrong clock on another phone.
 */
export function listLatestWeeks(db: Reader, now: Date, count: number): Promise<CompassWeek[]> {
  const params = [weekStartOf(localDateOf(now)), now.toISOString(), count];
  return listWeeks(db, 'WHERE id <= ? OR created_at <= ? ORDER BY id DESC LIMIT ?', params);
}

/** Every week, a wrongly dated one included, so that it can be deleted. */
export function listWeekPage(db: Reader, after: CompassWeek | null): Promise<CompassWeek[]> {
  if (!after) return listWeeks(db, 'ORDER BY id DESC LIMIT ?', [PAGE_SIZE]);
  return listWeeks(db, 'WHERE id < ? ORDER BY id DESC LIMIT ?', [after.id, PAGE_SIZE]);
}

/** The check-ins made on these days, oldest first. */
export function listWeeksBetween(db: Reader, from: string, to: string): Promise<CompassWeek[]> {
  return listWeeks(db, 'WHERE local_date BETWEEN ? AND ? ORDER BY local_date', [from, to]);
}

export async function findWeek(db: Reader, weekStart: string): Promise<CompassWeek | null> {
  const [week] = await listWeeks(db, 'WHERE id = ?', [weekStart]);
  return week ?? null;
}

export async function findWeekBefore(db: Reader, weekStart: string): Promise<CompassWeek | null> {
  const [week] = await listWeeks(db, 'WHERE id < ? ORDER BY id DESC LIMIT 1', [weekStart]);
  return week ?? null;
}

/** Gives the Monday that it was saved under. */
export function saveCheckIn(
  db: Database,
  placed: PlacedValue[],
  note: string,
  now: Date,
): Promise<string> {
  const localDate = localDateOf(now);
  const weekStart = weekStartOf(localDate);
  const placements = placed.map(({ valueId, ring }, index) => ({
    valueId,
    ring,
    angle: spokeAngle(index, placed.length),
  }));
  const snapshot = { createdAt: now.toISOString(), localDate, placements, note: note.trim() };

  return db.transaction(async (tx) => {
    // Another phone's check-in can arrive while this one is being made.
    const other = await findRecord(tx, 'compass_snapshots', weekStart);
    const merged = other ? mergeSnapshots(snapshot, other.body) : snapshot;
    await saveRecord(tx, 'compass_snapshots', weekStart, merged);
    return weekStart;
  });
}

export function deleteSnapshot(db: Database, weekStart: string): Promise<void> {
  return db.transaction((tx) => deleteRecord(tx, 'compass_snapshots', weekStart));
}
