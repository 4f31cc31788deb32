import { sql } from 'kysely';
import type { StoreName } from '../billing/store.ts';
import type { Database } from '../db/database.ts';

declare global {
  namespace GraphileWorker {
    /** The payload of each job that a request can queue. */
    interface Tasks {
      eraseAccount: { userId: string; tokenHashes: string[] };
      confirmPurchase: { store: StoreName; id: string };
      revokeAppleToken: { sealedToken: string };
    }
  }
}

/** The wait between tries grows from three seconds to six hours, so this is about eight months. */
const MAX_ATTEMPTS = 1000;

/** The job exists only if the transaction commits. */
export async function addJob<Name extends keyof GraphileWorker.Tasks>(
  tx: Database,
  name: Name,
  payload: GraphileWorker.Tasks[Name],
): Promise<void> {
  const json = JSON.stringify(payload);
  await sql`
    select from graphile_worker.add_job(${name}, ${json}, max_attempts => ${MAX_ATTEMPTS})
  `.execute(tx);
}
