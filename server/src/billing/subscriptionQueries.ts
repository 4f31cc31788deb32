import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import type { StoreName, Subscription, SubscriptionKey } from './store.ts';

/** A store's word, with the time at which it was asked for. */
export type Finding = Subscription & { store: StoreName; checkedAt: Date };
export type Owner = { id: string; purchaseId: string };

/** Other findings on this subscription wait until the transaction ends, so it gets one owner. */
export async function lockSubscription(tx: Database, id: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext(${id}))`.execute(tx);
}

/** The account that the store names, or else the one that has it, or had the one it replaces. */
export async function findOwner(tx: Database, finding: Finding): Promise<Owner | undefined> {
  const { store, id, purchaseId, replaces } = finding;
  const { rows } = await sql<Owner>`
    select id, purchase_id as "purchaseId" from users
    where id = coalesce(
      (select id from users where purchase_id = ${purchaseId}),
      (select user_id from subscriptions where store = ${store} and id = ${id}),
      (select user_id from subscriptions where store = ${store} and id = ${replaces})
    )
  `.execute(tx);
  return rows[0];
}

function rowOf(userId: string, { store, id, isSandbox, status, until, checkedAt }: Finding) {
  return {
    store,
    id,
    is_sandbox: isSandbox,
    user_id: userId,
    status,
    until,
    checked_at: checkedAt,
  };
}

/** A slow answer from the store never overwrites one that was asked for later. */
export async function saveFinding(db: Database, userId: string, finding: Finding): Promise<void> {
  const row = rowOf(userId, finding);
  await db
    .insertInto('subscriptions')
    .values(row)
    .onConflict((conflict) =>
      conflict
        .columns(['store', 'id'])
        .doUpdateSet(row)
        .where('subscriptions.checked_at', '<=', row.checked_at),
    )
    .execute();
}

/** It gets a row even if it had none, so that nobody can claim it later. */
export async function saveAsReplaced(
  tx: Database,
  userId: string,
  finding: Finding,
): Promise<void> {
  await tx
    .insertInto('subscriptions')
    .values({ ...rowOf(userId, finding), is_replaced: true })
    .onConflict((conflict) => conflict.columns(['store', 'id']).doUpdateSet({ is_replaced: true }))
    .execute();
}

export function findHeldSubscription(
  db: Database,
  store: StoreName,
  id: string,
): Promise<(SubscriptionKey & { purchaseId: string }) | undefined> {
  return db
    .selectFrom('subscriptions')
    .innerJoin('users', 'users.id', 'subscriptions.user_id')
    .select(['subscriptions.id', 'is_sandbox as isSandbox', 'purchase_id as purchaseId'])
    .where('store', '=', store)
    .where('subscriptions.id', '=', id)
    .executeTakeFirst();
}

/** Those that ran out between the two times, with no word from their store since. */
export function listLapsedUnheard(
  db: Database,
  from: Date,
  to: Date,
): Promise<(SubscriptionKey & { store: StoreName })[]> {
  return db
    .selectFrom('subscriptions')
    .select(['store', 'id', 'is_sandbox as isSandbox'])
    .whereRef('checked_at', '<', 'until')
    .where((row) => row.between('until', from, to))
    .where('is_replaced', '=', false)
    .execute();
}
