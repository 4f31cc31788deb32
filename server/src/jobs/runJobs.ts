import { run } from 'graphile-worker';
import { openPool } from '../db/database.ts';
import type { Services } from '../services.ts';
import { queueOptions } from './queueOptions.ts';
import { createTasks, CRONTAB } from './tasks.ts';

/** Enough that a long sweep does not hold up a deletion. */
const JOBS_AT_ONCE = 3;

/** Works through the queue until `stop` resolves. It throws if the queue gives up before then. */
export async function runJobs(
  services: Services,
  databaseUrl: string,
  stop: Promise<unknown>,
): Promise<void> {
  const pool = openPool(databaseUrl, services.log);
  const runner = await run({
    ...queueOptions(pool, services.log),
    taskList: createTasks(services),
    crontab: CRONTAB,
    concurrency: JOBS_AT_ONCE,
  });

  const wasAskedToStop = await Promise.race([stop.then(() => true), runner.promise]);
  if (!wasAskedToStop) throw new Error('The job queue stopped, so the server must be restarted.');

  await runner.stop();
  await pool.end();
}
