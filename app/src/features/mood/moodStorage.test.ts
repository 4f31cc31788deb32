import { expect, test } from 'vitest';
import { moodAt, withMoods } from '../../../../test/support/moods';
import { openDatabase } from '../../../../test/support/openDatabase';
import { listDailyMoods, listMoodPage, listRecentTags } from './moodStorage';

async function databaseWith(moods) {
  const phone = await openDatabase();
  await withMoods(moods)(phone);
  return phone.db;
}

test('paging reaches every mood once, even many in one minute or with no time', async () => {
  const db = await databaseWith([
    ...Array(70).fill(moodAt('2027-01-07 08:00', 3)),
    ...Array(60).fill(moodAt('2016-05-01', 3)),
  ]);

  const first = await listMoodPage(db, null);
  const second = await listMoodPage(db, first.at(-1));
  const third = await listMoodPage(db, second.at(-1));

  expect([first.length, second.length, third.length]).toEqual([50, 50, 30]);
  expect(new Set([...first, ...second, ...third].map(({ id }) => id)).size).toBe(130);
});

test('the chart gets one mean for each day in its window', async () => {
  const db = await databaseWith([
    moodAt('2027-01-01 08:00', 5),
    moodAt('2027-01-02 08:00', 2),
    moodAt('2027-01-02 23:59', 3),
  ]);

  expect(await listDailyMoods(db, '2027-01-02', '2027-01-08')).toEqual([
    { localDate: '2027-01-02', mean: 2.5 },
  ]);
});

test('the most used of the member’s own tags is offered first', async () => {
  const db = await databaseWith(
    [['art', 'choir'], ['choir']].map((tags) => moodAt('2027-01-07 08:00', 3, { tags })),
  );

  expect(await listRecentTags(db)).toEqual(['choir', 'art']);
});
