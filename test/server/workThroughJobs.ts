import { runOnce } from 'graphile-worker';
import { sql } from 'kysely';
import { openPool } from '../../server/src/db/database.ts';
import { queueOptions } from '../../server/src/jobs/queueOptions.ts';
import { createTasks } from '../../server/src/jobs/tasks.ts';
import type { Services } from '../../server/src/services.ts';
import { databaseUrlOf } from './testDatabases.ts';

/** Gives each queued job one try on the real worker, without the wait that follows a failure. */
export async function workThroughJobs({ services }: { services: Services }): Promise<void> {
  const { db, log } = services;
  await sql`
    select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())
  `.execute(db);

  const { rows } = await sql<{ name: string }>`select current_database() as name`.execute(db);
  const pool = openPool(databaseUrlOf(rows[0].name), log);
  await runOnce(queueOptions(pool, log), createTasks(services)).finally(() => pool.end());
}
