import { once } from 'node:events';
import { setTimeout as wait } from 'node:timers/promises';
import { run, type RunnerOptions } from 'graphile-worker';
import { openPool } from '../db/database.ts';
import { errorLine } from '../log.ts';
import type { Services } from '../services.ts';
import { queueOptions } from './queueOptions.ts';
import { createTasks, CRONTAB } from './tasks.ts';

/** Enough that a long sweep does not hold up a deletion. */
const JOBS_AT_ONCE = 3;

const RESTART_DELAY_MS = 1000;

/**
 * Works through the queue until `stop` resolves. graphile-worker gives up the first time that it
 * cannot save a job's outcome, so it is started again, for as long as the database is away.
 */
export async function runJobs(
  services: Services,
  databaseUrl: string,
  stop: Promise<unknown>,
): Promise<void> {
  const pool = openPool(databaseUrl, services.log);
  const options: RunnerOptions = {
    ...queueOptions(pool, services.log),
    taskList: createTasks(services),
    crontab: CRONTAB,
    concurrency: JOBS_AT_ONCE,
  };
  const askedToStop = stop.then(() => true);

  let isStopping = false;
  while (!isStopping) {
    await runQueue(options, stop).catch((error) => services.log(errorLine('job queue', error)));
    isStopping = await Promise.race([askedToStop, wait(RESTART_DELAY_MS, false, { ref: false })]);
  }
  await pool.end();
}

/** Ends when asked to, or when the queue gives up. */
async function runQueue(options: RunnerOptions, stop: Promise<unknown>): Promise<void> {
  const runner = await run(options);
  // `runner.promise` would not do: after a lost outcome, it can wait for ever.
  await Promise.race([stop, once(runner.events, 'pool:gracefulShutdown')]);
  await runner.stop();
}
