import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import { utcDayOf } from '../utcDay.ts';

/** Gives the member's count for the day, this message included. Earlier days are not kept. */
export async function countMessage(db: Database, userId: string, now: Date): Promise<number> {
  const day = utcDayOf(now);
  const earlierToday = sql`case when guide_usage.day = ${day} then guide_usage.messages else 0 end`;

  const usage = await db
    .insertInto('guide_usage')
    .values({ user_id: userId, day, messages: 1 })
    .onConflict((conflict) =>
      conflict.column('user_id').doUpdateSet({ day, messages: sql`${earlierToday} + 1` }),
    )
    .returning('messages')
    .executeTakeFirstOrThrow();
  return usage.messages;
}
