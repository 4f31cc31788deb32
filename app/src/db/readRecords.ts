import type { BodyOf, CollectionName } from '@self-care/domain/records/collections';
import type { Version } from '@self-care/domain/sync/version';
import type { Reader, SqlValue } from './database';

export const PAGE_SIZE = 50;

type SyncState = 'local' | 'synced' | 'failed';

export type RecordKey = { collection: CollectionName; id: string };

export type Stored<Name extends CollectionName> = {
  collection: Name;
  id: string;
  body: BodyOf<Name>;
  version: Version;
  syncState: SyncState;
  /** Why it failed to sync, in words for the member. */
  problem: string | null;
};

type Row = Pick<Stored<CollectionName>, 'id' | 'syncState' | 'problem'> & {
  body: string;
  version: string;
};

/** Reads from a collection's table. `clauses` is the SQL from WHERE onwards. */
export async function listRecords<Name extends CollectionName>(
  db: Reader,
  collection: Name,
  clauses: string,
  params: SqlValue[] = [],
): Promise<Stored<Name>[]> {
  // CROSS JOIN makes SQLite start from the collection's table, and so from its index.
  const rows = await db.all<Row>(
    `SELECT id, body, version, sync_state AS syncState, problem
     FROM ${collection} CROSS JOIN sync_records ON collection = ? AND record_id = id
     ${clauses}`,
    [collection, ...params],
  );
  return rows.map(({ id, body, version, syncState, problem }) => ({
    collection,
    id,
    body: JSON.parse(body) as BodyOf<Name>,
    version: JSON.parse(version) as Version,
    syncState,
    problem,
  }));
}

export async function findRecord<Name extends CollectionName>(
  db: Reader,
  collection: Name,
  id: string,
): Promise<Stored<Name> | null> {
  const [record] = await listRecords(db, collection, 'WHERE id = ?', [id]);
  return record ?? null;
}

/** A deleted record still has a version. Null means that this phone has never held the record. */
export async function findVersion(
  db: Reader,
  collection: CollectionName,
  id: string,
): Promise<Version | null> {
  const [row] = await db.all<{ version: string }>(
    'SELECT version FROM sync_records WHERE collection = ? AND record_id = ?',
    [collection, id],
  );
  return row ? (JSON.parse(row.version) as Version) : null;
}

/** How many saves this phone has ever made. A pull adds none. */
export async function countSaves(db: Reader): Promise<number> {
  const [device] = await db.all<{ saves: number }>('SELECT saves FROM device');
  return device?.saves ?? 0;
}
