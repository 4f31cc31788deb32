import { parseCrontab } from 'graphile-worker';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { buildTestServer } from '../../../test/server/buildTestServer.ts';
import { createTestDatabase, openOwnDatabase } from '../../../test/server/openTestDatabase.ts';
import { filesIn } from '../../../test/server/temporaryFolder.ts';
import { workThroughJobs } from '../../../test/server/workThroughJobs.ts';
import { addJob } from './addJob.ts';
import { runJobs } from './runJobs.ts';
import { CRONTAB } from './tasks.ts';

const url = await createTestDatabase();

test('every job on the schedule exists, and runs to its end', async () => {
  const db = await openOwnDatabase(url);
  for (const { task } of parseCrontab(CRONTAB)) await addJob(db, task, {});

  await workThroughJobs(await buildTestServer({ db }));

  const { rows } = await sql`select task_identifier from graphile_worker.jobs`.execute(db);
  expect(rows).toEqual([]);
});

test('the queue carries on after its connections are cut', async () => {
  const db = await openOwnDatabase(url);
  const { services, signIn } = await buildTestServer({ db });
  const queueUrl = new URL(url);
  queueUrl.searchParams.set('application_name', 'queue');
  const stop = Promise.withResolvers();
  const running = runJobs(services, queueUrl.href, stop.promise);
  onTestFinished(() => {
    stop.resolve();
    return running;
  });
  await (await signIn()).delete('/account');
  await expect.poll(() => filesIn(services.mediaDir)).toHaveLength(1);

  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'queue'
  `.execute(db);
  await (await signIn()).delete('/account');

  await expect.poll(() => filesIn(services.mediaDir)).toHaveLength(2);
});
