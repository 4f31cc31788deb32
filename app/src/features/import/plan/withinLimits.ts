import type { Problem } from '@self-care/domain/import/imported';
import { MAX_MEMORY_ITEMS } from '@self-care/domain/records/memoryItem';
import { MAX_VALUES } from '@self-care/domain/records/value';
import type { Reader } from '../../../db/database';
import { listRecords } from '../../../db/readRecords';
import { readSettings } from '../../../db/settings';
import { countInWords } from '../../../ui/inWords';
import { tidyLabel } from '../../compass/values/mergeRepeats';
import { listActiveValues } from '../../compass/valueStorage';
import type { PlannedRecord } from './plan';

const COMPASS_FULL = 'It is set aside with its history, because the Compass holds seven values.';

/** Leaves out what the guide's memory may not take. */
export async function fitMemory(
  db: Reader,
  planned: PlannedRecord[],
  problems: Problem[],
): Promise<PlannedRecord[]> {
  const { memoryPaused } = await readSettings(db);
  const held = await listRecords(db, 'memory_items', '');
  const room = memoryPaused ? 0 : Math.max(0, MAX_MEMORY_ITEMS - held.length);

  const items = planned.filter(({ collection }) => collection === 'memory_items');
  const deletedLast = [
    ...items.filter(({ offer }) => !offer),
    ...items.filter(({ offer }) => offer),
  ];
  const surplus = new Set(deletedLast.slice(room));
  if (surplus.size === 0) return planned;

  const leftOut = `${countInWords(surplus.size, 'item')} couldn’t be added`;
  problems.push({
    place: 'What the guide remembers',
    reason: memoryPaused
      ? `Memory is paused, so ${leftOut}. Once it is on, import again.`
      : `Memory is full at ${MAX_MEMORY_ITEMS}, so ${leftOut}.`,
  });
  return planned.filter((record) => !surplus.has(record));
}

/** Archives the values that the Compass has no room for. Two with the same words count as one. */
export async function fitValues(
  db: Reader,
  planned: PlannedRecord[],
  problems: Problem[],
): Promise<PlannedRecord[]> {
  const wordsOf = (label: string) => tidyLabel(label).toLowerCase();
  const active = new Set((await listActiveValues(db)).map(({ body }) => wordsOf(body.label)));

  return planned.map((record) => {
    if (record.collection !== 'compass_values' || record.body.archived) return record;
    const { label } = record.body;
    if (active.size < MAX_VALUES) active.add(wordsOf(label));
    if (active.has(wordsOf(label))) return record;

    problems.push({ place: `Your value “${label}”`, reason: COMPASS_FULL });
    return { ...record, body: { ...record.body, archived: true } };
  });
}
