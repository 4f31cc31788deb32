import { expect, test } from 'vitest';
import { createTestDatabase, openOwnDatabase } from '../../../test/server/openTestDatabase.ts';
import { migrate } from './migrate.ts';

test('several servers can migrate an empty database at once', async () => {
  const url = await createTestDatabase('template0');
  const pools = await Promise.all([url, url, url].map(openOwnDatabase));

  await Promise.all(pools.map(migrate));

  expect(await pools[0].selectFrom('records').selectAll().execute()).toEqual([]);
});

test('a migration that fails throws, and leaves nothing half made', async () => {
  const db = await openOwnDatabase(await createTestDatabase('template0'));
  await db.schema.createTable('pushes').addColumn('in_the_way', 'text').execute();

  await expect(migrate(db)).rejects.toThrow('"pushes"');

  expect(await db.introspection.getTables()).toMatchObject([{ name: 'pushes' }]);
});
