import type { RawRecord } from '../api/sync.ts';
import {
  type BodyOf,
  type CollectionName,
  collections,
  isCollectionName,
} from '../records/collections.ts';
import type { Version } from './version.ts';

export type SyncRecord = {
  collection: CollectionName;
  id: string;
  version: Version;
  body: BodyOf<CollectionName> | null;
};

type Reading = { record: SyncRecord } | { record: null; problem: string };

/** Checks a body against its collection's schema. A problem names a field, never its content. */
export function readRecord({ collection, id, version, body }: RawRecord): Reading {
  if (!isCollectionName(collection)) return { record: null, problem: 'Unknown collection.' };
  if (body === null) return { record: { collection, id, version, body } };

  const parsed = collections[collection].schema.safeParse(body);
  if (parsed.success) return { record: { collection, id, version, body: parsed.data } };

  const field = parsed.error.issues[0]?.path.join('.') || 'body';
  return { record: null, problem: `Invalid ${field} in ${collection}.` };
}
