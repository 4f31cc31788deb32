import { expect, test } from 'vitest';
import { moodNoted } from '../../../test/support/moods';
import { openDatabase } from '../../../test/support/openDatabase';
import { saveRecord, saveRecords } from './writeRecords';

async function tablesAfter(work) {
  const { db, save } = await openDatabase();
  await db.transaction((tx) => tx.run(`UPDATE device SET id = 'phone'`));
  await save('mood_entries', 'edited', moodNoted('Before'));
  await save('mood_entries', 'deleted', null);
  await db.transaction(work);
  const tables = ['mood_entries', 'sync_records', 'device'];
  return Promise.all(tables.map((table) => db.all(`SELECT * FROM ${table}`)));
}

test('saving records together stores exactly what saving them one by one does', async () => {
  const body = moodNoted('"Quoted"\n\\ \0 😀 \ud83d');
  const records = ['new', 'edited', 'deleted'].map((id) => ({ id, body }));

  const together = await tablesAfter((tx) => saveRecords(tx, 'mood_entries', records));
  const oneByOne = await tablesAfter(async (tx) => {
    for (const { id } of records) await saveRecord(tx, 'mood_entries', id, body);
  });

  expect(together).toEqual(oneByOne);
});
