import type { Entitlement } from '@self-care/domain/api/billing';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../db/database.ts';
import type { Subscription } from './store.ts';

export type LatestSubscription = Pick<Subscription, 'status' | 'until'>;

export function latestSubscription(userId: string): RawBuilder<LatestSubscription> {
  return sql`
    select status, until from subscriptions
    where user_id = ${userId} and not is_replaced
    order by until desc limit 1
  `;
}

/** Expiry is never stored. It follows from the time, so no job has to notice it. */
export function entitlementOf(
  subscription: LatestSubscription | undefined,
  now: Date,
): Entitlement {
  if (!subscription) return { status: 'none', until: null };

  const { status, until } = subscription;
  return { status: now < until ? status : 'expired', until: until.toISOString() };
}

export async function readEntitlement(
  db: Database,
  userId: string,
  now: Date,
): Promise<Entitlement> {
  const { rows } = await latestSubscription(userId).execute(db);
  return entitlementOf(rows[0], now);
}
