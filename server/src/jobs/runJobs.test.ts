import { randomUUID } from 'node:crypto';
import { parseCrontab } from 'graphile-worker';
import { sql } from 'kysely';
import { expect, inject, onTestFinished, test } from 'vitest';
import { buildTestServer } from '../../../test/server/buildTestServer.ts';
import {
  createTestDatabase,
  openOwnDatabase,
  reserveDatabaseName,
} from '../../../test/server/openTestDatabase.ts';
import { filesIn } from '../../../test/server/temporaryFolder.ts';
import { cloneDatabase, databaseUrlOf } from '../../../test/server/testDatabases.ts';
import { workThroughJobs } from '../../../test/server/workThroughJobs.ts';
import { addJob } from './addJob.ts';
import { runJobs } from './runJobs.ts';
import { CRONTAB } from './tasks.ts';

function startQueue(services, url) {
  const stop = Promise.withResolvers();
  const running = runJobs(services, url, stop.promise);
  onTestFinished(() => {
    stop.resolve();
    return running;
  });
}

/** Deleting an account queues a job, and that job ends by writing one file. */
async function serveWithQueue() {
  const url = await createTestDatabase();
  const db = await openOwnDatabase(url);
  const { services, signIn, logLines } = await buildTestServer({ db });
  const queueUrl = new URL(url);
  queueUrl.searchParams.set('application_name', 'queue');
  startQueue(services, queueUrl.href);

  return {
    db,
    queueJob: async () => (await signIn()).delete('/account'),
    jobsDone: async () => (await filesIn(services.mediaDir)).length,
    failures: () => logLines.map((line) => line.during),
  };
}

test('every job on the schedule exists, and runs to its end', async () => {
  const db = await openOwnDatabase();
  for (const { task } of parseCrontab(CRONTAB)) await addJob(db, task, {});

  await workThroughJobs(await buildTestServer({ db }));

  const { rows } = await sql`select task_identifier from graphile_worker.jobs`.execute(db);
  expect(rows).toEqual([]);
});

test('the queue carries on after its connections are cut', async () => {
  const { db, queueJob, jobsDone } = await serveWithQueue();
  await queueJob();
  await expect.poll(jobsDone).toBe(1);

  // The second argument waits until each has closed, so none can take the next job with it.
  await sql`
    select pg_terminate_backend(pid, 30000) from pg_stat_activity
    where datname = current_database() and application_name = 'queue'
  `.execute(db);
  await queueJob();

  await expect.poll(jobsDone).toBe(2);
});

test('the queue carries on after a cut just as it saves a job’s outcome', async () => {
  const { db, queueJob, jobsDone, failures } = await serveWithQueue();
  await sql`
    create function cut_connection() returns trigger language plpgsql
    as 'begin perform pg_terminate_backend(pg_backend_pid()); return old; end';

    create trigger cut_connection before delete on graphile_worker._private_jobs
    for each row execute function cut_connection()
  `.execute(db);
  await queueJob();
  await expect.poll(failures).toContain('job queue');

  await sql`drop function cut_connection cascade`.execute(db);
  await queueJob();

  await expect.poll(jobsDone).toBe(2);
});

test('the queue waits for a database that it cannot reach', async () => {
  const { services, logLines } = await buildTestServer({ db: await openOwnDatabase() });
  const name = reserveDatabaseName();
  startQueue(services, databaseUrlOf(name));
  await expect.poll(() => logLines[0]?.during).toBe('job queue');

  await cloneDatabase(inject('templateDatabase'), name);
  const db = await openOwnDatabase(databaseUrlOf(name));
  await addJob(db, 'eraseAccount', { userId: randomUUID(), tokenHashes: [] });

  await expect.poll(() => filesIn(services.mediaDir)).toHaveLength(1);
});
