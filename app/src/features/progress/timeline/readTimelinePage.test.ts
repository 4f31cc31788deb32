import { expect, test } from 'vitest';
import { checkInAt, phoneWithValues } from '../../../../../test/support/compass';
import { finishLessonOn, logMoodsDaily, practiseOn } from '../../../../../test/support/progress';
import { readTimelinePage } from './readTimelinePage';

async function readAll(db, after = null) {
  const page = await readTimelinePage(db, after);
  return page.length === 0 ? [] : [...page, ...(await readAll(db, page.at(-1)))];
}

async function milestonesOn({ db }) {
  const rows = (await readAll(db)).filter(({ kind }) => kind !== 'month');
  return rows.map(({ localDate, text }) => `${localDate} ${text}`);
}

test('lessons, Moments, check-ins and streaks share one timeline, newest first', async () => {
  const phone = await phoneWithValues();
  await finishLessonOn(phone, '2027-01-04', 'What worry promises');
  await checkInAt(phone, '2027-01-05T09:00', [1, 3, 3]);
  await practiseOn(phone, '2027-01-06', 'three-trays');

  expect(await milestonesOn(phone)).toEqual([
    '2027-01-06 Three trays',
    '2027-01-06 Three days in a row',
    '2027-01-05 Kindness felt closest.',
    '2027-01-04 What worry promises',
  ]);
});

test('paging steps over years with nothing in them', async () => {
  const phone = await phoneWithValues();
  await finishLessonOn(phone, '2017-03-31', 'The first');
  await logMoodsDaily(phone, '2027-01-01', 1);

  const months = (await readAll(phone.db)).filter(({ kind }) => kind === 'month');

  expect(months.map(({ id }) => id)).toEqual(['2027-01', '2017-03']);
});

test('a month’s first check-in is compared with the one before it', async () => {
  const phone = await phoneWithValues();
  await checkInAt(phone, '2026-11-20T09:00', [3, 3, 5]);
  await checkInAt(phone, '2027-01-05T09:00', [3, 3, 2]);

  expect((await milestonesOn(phone))[0]).toBe('2027-01-05 Rest came closer.');
});

test('a month does not show that a streak began again', async () => {
  const phone = await phoneWithValues();
  await logMoodsDaily(phone, '2026-12-01', 4);
  await logMoodsDaily(phone, '2026-12-10', 7);

  expect(await milestonesOn(phone)).toEqual([
    '2026-12-16 Seven days in a row',
    '2026-12-03 Three days in a row',
  ]);
});

test('a streak of over two years reaches each milestone once', async () => {
  const phone = await phoneWithValues();
  await logMoodsDaily(phone, '2024-12-30', 800);

  expect(await milestonesOn(phone)).toEqual([
    '2025-12-29 Every day for a year',
    '2025-07-17 Two hundred days in a row',
    '2025-04-08 A hundred days in a row',
    '2025-02-27 Sixty days in a row',
    '2025-01-28 Thirty days in a row',
    '2025-01-12 Fourteen days in a row',
    '2025-01-05 Seven days in a row',
    '2025-01-01 Three days in a row',
  ]);
});

test('after thirty days away, what was reached stays and nothing marks the gap', async () => {
  const phone = await phoneWithValues();
  await logMoodsDaily(phone, '2026-12-01', 6);
  await logMoodsDaily(phone, '2027-01-06', 1);

  expect((await readAll(phone.db)).map(({ text }) => text)).toEqual([
    'You noted your mood on one day.',
    'You noted your mood on six days.',
    'Three days in a row',
  ]);
});

test('a Moment that only a newer app knows still counts', async () => {
  const phone = await phoneWithValues();
  await practiseOn(phone, '2027-01-06', 'not-written-yet');

  expect(await milestonesOn(phone)).toEqual(['2027-01-06 A short practice']);
});
