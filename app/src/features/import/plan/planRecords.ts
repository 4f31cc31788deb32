import type { PlainRecord } from '@self-care/domain/export/format';
import { giveWay } from '@self-care/domain/import/inTurns';
import { type CompassSnapshot, keepBothNotes } from '@self-care/domain/records/compassSnapshot';
import type { LessonProgress } from '@self-care/domain/records/lessonProgress';
import type { MoodEntry } from '@self-care/domain/records/moodEntry';
import type { Reader } from '../../../db/database';
import { listRecords } from '../../../db/readRecords';
import { PLAN_ID } from '../../journey/plan/planStorage';
import { progressIdOf } from '../../journey/progressStorage';
import { batchesOf, findRecords } from './findRecords';
import type { PlannedRecord } from './plan';

/** Where the app works an id out, the file's word for it is not taken. */
function idOf({ collection, id, body }: PlainRecord, idSecret: string): string {
  if (collection === 'journey_plans') return PLAN_ID;
  return collection === 'lesson_progress' ? progressIdOf(idSecret, body.lessonId) : id;
}

/** A record that is here stands. This gives the few cases where a file can still add to one. */
function withAddition(record: PlainRecord, heldJson: string): PlainRecord | null {
  if (record.collection === 'mood_entries' && record.body.vaultEntryId) {
    const held = JSON.parse(heldJson) as MoodEntry;
    const { vaultEntryId } = record.body;
    return held.vaultEntryId ? null : { ...record, body: { ...held, vaultEntryId } };
  }
  if (record.collection === 'lesson_progress' && record.body.completed) {
    return (JSON.parse(heldJson) as LessonProgress).completed ? null : record;
  }
  if (record.collection === 'compass_snapshots') {
    const held = JSON.parse(heldJson) as CompassSnapshot;
    const isSameCheckIn = held.createdAt === record.body.createdAt;
    const merged = keepBothNotes(record.body, held);
    if (isSameCheckIn || merged.keep !== 'body' || !merged.body) return null;
    return { ...record, body: merged.body };
  }
  return null;
}

/** The plan that a new account is given is nobody's work until a lesson has been opened. */
async function isJourneyUnopened(db: Reader): Promise<boolean> {
  return (await listRecords(db, 'lesson_progress', 'LIMIT 1')).length === 0;
}

/** Every record but the settings, which have rules of their own. */
export async function planRecords(
  db: Reader,
  records: PlainRecord[],
  idSecret: string,
): Promise<PlannedRecord[]> {
  const takesJourney = await isJourneyUnopened(db);
  const planned: PlannedRecord[] = [];

  const others = records.filter(({ collection }) => collection !== 'settings');
  for (const arriving of batchesOf(others)) {
    const batch = arriving.map((record) => ({ ...record, id: idOf(record, idSecret) }));
    const foundById = await findRecords(db, batch);

    for (const record of batch) {
      const found = foundById.get(record.id);
      const replaces =
        takesJourney &&
        record.collection === 'journey_plans' &&
        found !== JSON.stringify(record.body);
      const toSave = found && !replaces ? withAddition(record, found) : record;
      if (toSave) planned.push({ ...toSave, found, offer: found === null ? 'bringBack' : null });
    }
    await giveWay();
  }
  return planned;
}
