import { collectionNames } from '@self-care/domain/records/collections';
import { expect, test } from 'vitest';
import { openDatabase } from '../../../test/support/openDatabase';
import { listRecords } from './readRecords';

test.each(collectionNames)('%s has its table', async (collection) => {
  const { db } = await openDatabase();

  expect(await listRecords(db, collection, '')).toEqual([]);
});

test('a database from a newer app is refused', async () => {
  const { sqlite } = await openDatabase();
  sqlite.exec('PRAGMA user_version = 999');

  await expect(openDatabase(sqlite)).rejects.toThrow(/newer version/);
});
