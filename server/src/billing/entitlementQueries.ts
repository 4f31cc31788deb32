import type { Entitlement } from '@self-care/domain/api/billing';
import type { Database } from '../db/database.ts';

/** Expiry is never stored. It follows from the time, so no job has to notice it. */
export async function readEntitlement(
  db: Database,
  userId: string,
  now: Date,
): Promise<Entitlement> {
  const subscription = await db
    .selectFrom('subscriptions')
    .select(['status', 'until'])
    .where('user_id', '=', userId)
    .where('is_replaced', '=', false)
    .orderBy('until', 'desc')
    .executeTakeFirst();
  if (!subscription) return { status: 'none', until: null };

  const { status, until } = subscription;
  return { status: now < until ? status : 'expired', until: until.toISOString() };
}
