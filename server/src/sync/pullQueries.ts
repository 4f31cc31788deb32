import { type Cursor, MAX_SYNC_RECORDS } from '@self-care/domain/api/sync';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import { knowsCursor } from './knowsCursor.ts';
import type { SealedRecord } from './sealedRecord.ts';

export type StoredRecord = SealedRecord & { seq: number };
type Page = { records: StoredRecord[]; cursor: Cursor; hasMore: boolean };

/** When there is nothing new, one row comes back with no record in it. */
type Row = { last_seq: number; token: string | null } & (StoredRecord | { seq: null });

/**
 * Gives null if the cursor is unknown. It is one statement, so it needs no lock: the records and
 * the push token are read at the same moment. The first record comes whatever its size.
 */
export async function readPage(
  db: Database,
  userId: string,
  after: Cursor,
  pageBytes: number,
): Promise<Page | null> {
  // The limit is a subquery so that PostgreSQL always walks the index. Given a plain number, it
  // reads and sorts all of a history that it has guessed to be shorter than a page.
  const { rows } = await sql<Row>`
    select last_seq, last_push_token as token, collection, page.id, sealed, seq
    from users
    left join (
      select collection, id, sealed, seq,
        sum(length(sealed)) over (order by seq rows unbounded preceding) as bytes_so_far
      from records
      where user_id = ${userId} and seq > ${after.seq}
      order by seq
      limit (select ${MAX_SYNC_RECORDS}::integer)
    ) as page on bytes_so_far <= ${pageBytes} or bytes_so_far = length(sealed)
    where users.id = ${userId} and ${knowsCursor(after)}
    order by seq
  `.execute(db);

  const last = rows.at(-1);
  if (!last) return null;

  const seq = last.seq ?? last.last_seq;
  return {
    records: rows.filter((row) => row.seq !== null),
    cursor: { seq, token: last.token },
    hasMore: seq < last.last_seq,
  };
}
