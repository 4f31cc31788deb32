import { expect, test } from 'vitest';
import { queryOnce } from '../../../dev/localPostgres.ts';
import { logErrors } from '../../../dev/logErrors.ts';
import { createTestDatabase, openOwnDatabase } from '../../../test/server/openTestDatabase.ts';
import { migrate } from './migrate.ts';

test('several servers can migrate an empty database at once', async () => {
  const url = await createTestDatabase('template0');

  await Promise.all([1, 2, 3].map(() => migrate(url, logErrors)));

  expect(await queryOnce(url, 'select from records, graphile_worker.jobs')).toEqual([]);
});

test('a migration that fails throws, and leaves nothing half made', async () => {
  const url = await createTestDatabase('template0');
  const db = await openOwnDatabase(url);
  await db.schema.createTable('pushes').addColumn('in_the_way', 'text').execute();

  await expect(migrate(url, logErrors)).rejects.toThrow('"pushes"');

  expect(await db.introspection.getTables()).toMatchObject([{ name: 'pushes' }]);
});
