import { randomUUID } from 'node:crypto';
import type { Cursor } from '@self-care/domain/api/sync';
import type { Version } from '@self-care/domain/sync/version';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../db/database.ts';
import { knowsCursor } from './knowsCursor.ts';
import type { RecordKey, SealedRecord } from './sealedRecord.ts';

export type StoredVersion = RecordKey & {
  version: Version;
  seq: number;
  bytes: number;
  isDamaged: boolean;
};

/** The first two arguments of an `unnest`. */
function keyArrays(keys: RecordKey[]): RawBuilder<unknown> {
  const collections = keys.map((key) => key.collection);
  const ids = keys.map((key) => key.id);
  return sql`${collections}::text[], ${ids}::text[]`;
}

/**
 * Makes a member's pushes take turns, so that `seq` grows in the order of commits and no pull can
 * pass a record by. Gives false, and locks nothing, if the cursor is unknown.
 */
export async function lockUser(tx: Database, userId: string, cursor: Cursor): Promise<boolean> {
  const { rows } = await sql`
    select id from users where id = ${userId} and ${knowsCursor(cursor)} for no key update
  `.execute(tx);
  return rows.length > 0;
}

export async function listStoredVersions(
  tx: Database,
  userId: string,
  keys: RecordKey[],
): Promise<StoredVersion[]> {
  // The limit keeps this to a look-up for each key. A plain join may read the member's history.
  const { rows } = await sql<StoredVersion>`
    select collection, id, version, seq, bytes, is_damaged as "isDamaged"
    from unnest(${keyArrays(keys)}) as pushed (collection, id),
    lateral (
      select version, seq, length(sealed) as bytes, is_damaged from records
      where user_id = ${userId} and collection = pushed.collection and id = pushed.id
      limit 1
    ) as stored
  `.execute(tx);
  return rows;
}

/** Stores the records in order after the member's last `seq`, and logs the push under a token. */
export async function storeRecords(
  tx: Database,
  userId: string,
  records: (SealedRecord & { version: Version; replacedBytes: number })[],
): Promise<void> {
  const versions = records.map((record) => JSON.stringify(record.version));
  const seals = records.map((record) => record.sealed);
  const growths = records.map((record) => record.sealed.length - record.replacedBytes);
  const addedBytes = growths.reduce((sum, growth) => sum + growth, 0);

  await sql`
    with ${logPush(userId, records.length, addedBytes)}
    insert into records (user_id, collection, id, version, sealed, seq)
    select user_id, collection, id, version, sealed, seq_before + place
    from push, unnest(${keyArrays(records)}, ${versions}::jsonb[], ${seals}::bytea[])
      with ordinality as pushed (collection, id, version, sealed, place)
    on conflict (user_id, collection, id) do update
    set version = excluded.version, sealed = excluded.sealed, seq = excluded.seq, is_damaged = false
  `.execute(tx);
}

/** Moves stored records, unchanged, after the member's last `seq`, to be pulled again. */
export async function resendRecords(
  tx: Database,
  userId: string,
  records: { seq: number }[],
): Promise<void> {
  const seqs = records.map((record) => record.seq);

  await sql`
    with ${logPush(userId, records.length)}
    update records set seq = seq_before + array_position(${seqs}::bigint[], seq)
    from push
    where records.user_id = ${userId} and seq = any(${seqs}::bigint[])
  `.execute(tx);
}

/** Gives the ones that were not marked already. A record that was replaced has another `seq`. */
export function markDamaged(
  tx: Database,
  userId: string,
  records: { seq: number }[],
): Promise<{ seq: number }[]> {
  const seqs = records.map((record) => record.seq);

  return tx
    .updateTable('records')
    .set({ is_damaged: true })
    .where('user_id', '=', userId)
    .where('seq', 'in', seqs)
    .where('is_damaged', '=', false)
    .returning('seq')
    .execute();
}

/** Takes `count` numbers from the member's counter. They follow `push.seq_before`. */
function logPush(userId: string, count: number, addedBytes = 0): RawBuilder<unknown> {
  return sql`
    counter as (
      update users
      set last_seq = last_seq + ${count}, last_push_token = ${randomUUID()},
        record_bytes = record_bytes + ${addedBytes}
      where id = ${userId}
      returning id, last_push_token, last_seq
    ),
    push as (
      insert into pushes (user_id, token, last_seq) select * from counter
      returning user_id, last_seq - ${count} as seq_before
    )
  `;
}
