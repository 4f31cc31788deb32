import { z } from 'zod';
import type { PlainCollection, PlainRecord } from '../../export/format.ts';
import { localDate } from '../../localTime.ts';
import { collections } from '../../records/collections.ts';
import { recordId } from '../../records/recordId.ts';
import type { Setting } from '../../records/setting.ts';

/** Any setting that is not listed, such as a consent, can be made only by the member's own hand. */
const PREFERENCES: Setting['name'][] = [
  'theme',
  'regionCode',
  'concerns',
  'moodReminderTimes',
  'compassReminder',
];

const identified = z.looseObject({ id: recordId });

/** Null for one that is damaged. */
export function readOwnRecord(collection: PlainCollection, item: unknown): PlainRecord | null {
  const outside = identified.safeParse(item).data;
  if (!outside) return null;
  const { id, ...fields } = outside;
  delete fields.aiGenerated;

  const body = collections[collection].schema.safeParse(fields).data;
  // Screens read a snapshot's id as its date.
  const hasFittingId = collection !== 'compass_snapshots' || localDate.safeParse(id).success;
  return body && hasFittingId ? ({ collection, id, body } as PlainRecord) : null;
}

/** A file can pause the guide's memory, and can never resume it. */
export function mayComeFromFile({ collection, body }: PlainRecord): boolean {
  if (collection !== 'settings') return true;
  return body.name === 'memoryPaused' ? body.value : PREFERENCES.includes(body.name);
}
