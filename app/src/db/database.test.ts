import { expect, test } from 'vitest';
import { moodNoted } from '../../../test/support/moods';
import { openDatabase } from '../../../test/support/openDatabase';
import { explain } from '../memberError';
import { findRecord } from './readRecords';
import { saveRecord } from './writeRecords';

async function saveThenFail(tx) {
  await saveRecord(tx, 'mood_entries', 'a', moodNoted('half done'));
  await new Promise((resolve) => setTimeout(resolve));
  throw new Error('failed');
}

test('a failed transaction leaves nothing behind', async () => {
  const { db } = await openDatabase();

  await expect(db.transaction(saveThenFail)).rejects.toThrow('failed');

  expect(await findRecord(db, 'mood_entries', 'a')).toBeNull();
});

test('a save made during another transaction outlives that one’s failure', async () => {
  const { db, save } = await openDatabase();

  await Promise.allSettled([
    db.transaction(saveThenFail),
    save('mood_entries', 'b', moodNoted('kept')),
  ]);

  expect((await findRecord(db, 'mood_entries', 'b')).body.note).toBe('kept');
});

test('a full disk is named as the cause', async () => {
  const { sqlite, save } = await openDatabase();
  sqlite.exec('PRAGMA max_page_count = 1');

  const error = await save('mood_entries', 'a', moodNoted('x'.repeat(100_000))).catch(
    (cause) => cause,
  );

  expect(explain(error)).toMatch(/out of space/);
});
