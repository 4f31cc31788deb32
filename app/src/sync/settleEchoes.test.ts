import { expect, test } from 'vitest';
import { moodNoted } from '../../../test/support/moods';
import { openDatabase } from '../../../test/support/openDatabase';
import { settleEchoes } from './settleEchoes';
import { findSyncRecord, listQueue } from './syncStorage';
import { applyOrKeepRaw } from './unreadableRecords';

const key = { collection: 'mood_entries', id: 'one' };

async function phoneThatPushed() {
  const { db, save } = await openDatabase();
  await save(key.collection, key.id, moodNoted('pushed'));
  const pushed = await findSyncRecord(db, key);
  return { db, save, pushed, hearEcho: () => db.transaction((tx) => settleEchoes(tx, [pushed])) };
}

test('a record that comes back unchanged is settled', async () => {
  const { db, hearEcho } = await phoneThatPushed();

  expect(await hearEcho()).toEqual([]);
  expect(await listQueue(db)).toEqual([]);
});

test('one that was edited meanwhile is left over', async () => {
  const { save, pushed, hearEcho } = await phoneThatPushed();
  await save(key.collection, key.id, moodNoted('edited'));

  expect(await hearEcho()).toEqual([pushed]);
});

test('one that takes the place of a newer app’s version is left over', async () => {
  const { db, pushed, hearEcho } = await phoneThatPushed();
  await db.transaction((tx) => applyOrKeepRaw(tx, { ...pushed, body: { weather: 'rain' } }));

  expect(await hearEcho()).toEqual([pushed]);
});
