import type { Entitlement } from '@self-care/domain/api/billing';
import type { Database } from '../db/database.ts';
import type { Subscription } from './receipts.ts';

export async function saveEntitlement(
  db: Database,
  userId: string,
  { status, until }: Subscription,
): Promise<void> {
  await db
    .insertInto('entitlements')
    .values({ user_id: userId, status, until })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet({ status, until }))
    .execute();
}

/** Expiry is never stored. It follows from the time, so no job has to notice it. */
export async function readEntitlement(
  db: Database,
  userId: string,
  now: Date,
): Promise<Entitlement> {
  const subscription = await db
    .selectFrom('entitlements')
    .select(['status', 'until'])
    .where('user_id', '=', userId)
    .executeTakeFirst();
  if (!subscription) return { status: 'none', until: null };

  const { status, until } = subscription;
  return { status: now < until ? status : 'expired', until: until.toISOString() };
}
