import type { Cursor } from '@self-care/domain/api/sync';
import { type RawBuilder, sql } from 'kysely';

/**
 * A condition on a row of `users`. It fails when the phone has seen a push that this database has
 * not, which is how a restore from backup shows.
 */
export function knowsCursor({ seq, token }: Cursor): RawBuilder<boolean> {
  if (token === null) return sql`users.last_seq >= ${seq}`;

  return sql`exists (
    select from pushes
    where pushes.user_id = users.id and pushes.token = ${token} and pushes.last_seq >= ${seq}
  )`;
}
