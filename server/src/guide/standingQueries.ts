import { sql } from 'kysely';
import { type LatestSubscription, latestSubscription } from '../billing/entitlementQueries.ts';
import type { Database } from '../db/database.ts';
import type { StoredRecord } from '../sync/pullQueries.ts';

type Standing = { subscription?: LatestSubscription; consent?: StoredRecord };

/** In one statement, since every message waits for it. Without a subscription it reads no more. */
export async function readStanding(db: Database, userId: string): Promise<Standing> {
  const { rows } = await sql<LatestSubscription & (StoredRecord | { seq: null })>`
    select status, until, collection, id, sealed, seq
    from (${latestSubscription(userId)}) as subscription
    left join records on user_id = ${userId} and collection = 'settings' and id = 'guideConsent'
  `.execute(db);

  const [row] = rows;
  return { subscription: row, consent: row?.seq === null ? undefined : row };
}
