import { expect, test } from 'vitest';
import { moodAt, withMoods } from '../../../../../test/support/moods';
import { openDatabase } from '../../../../../test/support/openDatabase';
import { readDay, readYear } from './yearStorage';

async function databaseWithMoodsAt(...moments) {
  const phone = await openDatabase();
  await withMoods(moments.map((moment) => moodAt(moment, 3)))(phone);
  return phone.db;
}

test('a year runs from its first day to its last', async () => {
  const db = await databaseWithMoodsAt('2025-12-31', '2026-01-01', '2026-12-31', '2027-01-01');

  const { days } = await readYear(db, '2026');

  expect(days.map(({ localDate }) => localDate)).toEqual(['2026-01-01', '2026-12-31']);
});

test('each year with a mood is listed once, however far back', async () => {
  const db = await databaseWithMoodsAt('1936-05-04', '2026-01-01', '2026-12-31', '2027-01-01');

  expect((await readYear(db, '2027')).yearsWithMoods).toEqual(['2027', '2026', '1936']);
});

test('a day’s moods run from morning to night', async () => {
  const db = await databaseWithMoodsAt('2026-05-04 21:00', '2026-05-04 08:00', '2026-05-05 09:00');

  const { moods } = await readDay(db, '2026-05-04');

  expect(moods.map(({ body }) => body.localTime)).toEqual(['08:00', '21:00']);
});

test('a month leads on to the nearest days that have a mood', async () => {
  const db = await databaseWithMoodsAt('1936-05-04', '2026-05-01', '2026-05-31', '2026-08-09');

  expect(await readDay(db, '2026-05-15')).toMatchObject({
    earlier: '1936-05-04',
    later: '2026-08-09',
  });
});
