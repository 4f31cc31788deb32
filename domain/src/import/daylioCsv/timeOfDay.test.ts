import { expect, test } from 'vitest';
import { read } from '../testFiles.ts';

async function timesOf(...cells) {
  const rows = cells.map((cell) => `2024-03-05;good;${cell}`);
  const { moods } = await read(['full_date;mood;time', ...rows].join('\n'));
  return moods.map(({ time }) => time);
}

test.each([
  '20:39',
  '20:39:59',
  '8:39 pm',
  '8:39\u202FPM',
  '8:39â€¯PM',
  '08:39:00 PM',
  '8:39 p. m.',
  '20.39',
  '20 h 39',
  '20h 39m',
  '20:39 Uhr',
  '午後8:39',
  '晚上8:39',
  '오후 8:39',
  '٨:٣٩ م',
  "'20:39",
  '0.860416667',
  '0,8604',
  '12/30/1899 8:39:00 PM',
  '1899-12-30T20:39:00',
])('%j is 20:39', async (cell) => {
  expect(await timesOf(cell)).toEqual(['20:39']);
});

test.each([
  ['12:19 am', '00:19'],
  ['12:19 pm', '12:19'],
  ['9:03', '09:03'],
  ['8 PM', '20:00'],
  ['6.94E-04', '00:01'],
])('%j is %s', async (cell, time) => {
  expect(await timesOf(cell)).toEqual([time]);
});

test.each(['', '25:00', '20:61', '13:00 am', '8:39 nachm.', '8'])(
  '%j gives no time',
  async (cell) => {
    expect(await timesOf(cell)).toEqual([null]);
  },
);

test('0.25 is a quarter of a day among other fractions', async () => {
  expect(await timesOf('0.25', '0.875')).toEqual(['06:00', '21:00']);
});

test('0.25 is just past midnight among times written with a dot', async () => {
  expect(await timesOf('0.25', '20.3', '21')).toEqual(['00:25', '20:30', '21:00']);
});

test.each([
  ['2024-03-05 20:39', '20:39'],
  ['2024-03-05 00:00', null],
  ['05.03.24', null],
])('with no time column, the date %j gives the time %j', async (date, time) => {
  expect((await read(`full_date,mood\n${date},good`)).moods[0].time).toBe(time);
});
