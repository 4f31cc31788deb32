import { z } from 'zod';
import type { PlainCollection, PlainRecord } from '../../export/format.ts';
import { localDate } from '../../localTime.ts';
import { collections } from '../../records/collections.ts';
import { recordId } from '../../records/recordId.ts';

const identified = z.looseObject({ id: recordId });

/** Screens read a snapshot's id as its date, and find a setting by its name. */
function hasFittingId({ collection, id, body }: PlainRecord): boolean {
  if (collection === 'compass_snapshots') return localDate.safeParse(id).success;
  return collection !== 'settings' || id === body.name;
}

/** Null for one that is damaged. */
export function readOwnRecord(collection: PlainCollection, item: unknown): PlainRecord | null {
  const outside = identified.safeParse(item).data;
  if (!outside) return null;
  const { id, ...fields } = outside;
  delete fields.aiGenerated;

  const body = collections[collection].schema.safeParse(fields).data;
  if (!body) return null;
  const record = { collection, id, body } as PlainRecord;
  return hasFittingId(record) ? record : null;
}
