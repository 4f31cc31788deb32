import { expect, test } from 'vitest';
import { csvOf, read } from '../testFiles.ts';

const minute = '2024-03-05,March 5,Tuesday,21:30';
const mood = {
  date: '2024-03-05',
  time: '21:30',
  mood: 4,
  tags: ['work', 'long walk'],
  note: 'Sun',
};

const layouts = [
  ['year', 'note', '2024', 'Sun', {}],
  ['full_date', 'note', '2024-03-05', 'Sun', {}],
  ['full_date', 'note_title,note', '2024-03-05', 'Out,Sun', { title: 'Out' }],
  ['full_date', 'scales,note_title,note', '2024-03-05', 'Sleep: 8,,Sun', { scales: 'Sleep: 8' }],
].map(([firstName, lastNames, first, last, extras]) => ({
  header: `${firstName},date,weekday,time,mood,activities,${lastNames}`,
  row: `${first},March 5,Tuesday,9:30 pm,good ,"work | long walk ",${last}`,
  expected: { ...mood, title: '', scales: '', ...extras },
}));

test.each(layouts)('the layout $header is read', async ({ header, row, expected }) => {
  expect((await read(`${header}\n${row}`)).moods).toMatchObject([expected]);
});

test.each(layouts)('the layout $header is read without its header', async ({ row, expected }) => {
  expect((await read(row)).moods).toMatchObject([expected]);
});

test('exports of different layouts can be joined end to end', async () => {
  const joined = layouts.map(({ header, row }) => `\uFEFF${header}\n${row}\n`).join('');

  expect((await read(joined)).moods).toMatchObject(layouts.map(({ expected }) => expected));
});

test('every mood name is asked about, with Daylio’s own filled in', async () => {
  const { questions } = await read(csvOf(`${minute},good`, `${minute},Solid`, `${minute},Solid`));

  expect(questions).toEqual([
    { kind: 'moodLevel', moodName: 'good', count: 1, answer: 4 },
    { kind: 'moodLevel', moodName: 'Solid', count: 2, answer: null },
  ]);
});

test.each(['Solid', '3', 'constructor'])('a mood named %j is given no level', async (name) => {
  expect((await read(csvOf(`${minute},${name}`))).moods[0].mood).toBeNull();
});

test.each(['GOOD', 'Good.', 'ｇｏｏｄ'])('a retyped %j is still filled in', async (name) => {
  expect((await read(csvOf(`${minute},${name}`))).moods[0].mood).toBe(4);
});

test.each(['Solid', 'good'])('an answer places the mood %j', async (name) => {
  const imported = await read(csvOf(`${minute},${name}`), { moodLevels: { [name]: 3 } });

  expect(imported).toMatchObject({ moods: [{ mood: 3 }], questions: [{ answer: 3 }] });
});

test('names that differ only in case take their commonest spelling', async () => {
  const rows = [`${minute},SOLID,WORK`, `${minute},Solid,work`, `${minute},Solid,work`];

  expect((await read(csvOf(...rows))).moods[0]).toMatchObject({
    moodName: 'Solid',
    tags: ['work'],
  });
});

test.each([
  ['an impossible date', '2024-02-30,,,21:30,good', /date/],
  ['no date', ',March 5,Tuesday,21:30,good', /date/],
  ['no mood', `${minute},,work`, /mood is missing/],
  ['a formula error for a mood', `${minute},#NAME?`, /mood is missing/],
  ['too many cells', `${minute},good,,,Tea, then bed`, /more cells/],
  ['a quote that never closes', `${minute},good,,,"Tea`, /quotation marks/],
])('a row with %s is reported by number, and the rest are read', async (_, row, reason) => {
  const { moods, problems } = await read(csvOf(`${minute},bad`, '', row, `${minute},rad,"work"`));

  expect(moods.map(({ moodName }) => moodName)).toEqual(['bad', 'rad']);
  expect(problems).toEqual([{ place: 'Row 4', reason: expect.stringMatching(reason) }]);
});

test('quotes inside an unquoted note do not disturb the next row', async () => {
  const { moods } = await read(csvOf(`${minute},good,,,So ""fine`, `${minute},good,,, "Tea, bed"`));

  expect(moods.map(({ note }) => note)).toEqual(['So ""fine', 'Tea, bed']);
});

test('notes of several lines stay whole throughout a long file', async () => {
  const notes = Array.from({ length: 300 }, (_, at) => `${'A line\n'.repeat(at % 40)}${at}`);

  const { moods } = await read(csvOf(...notes.map((note) => `${minute},good,,,"${note}"`)));

  expect(moods.map(({ note }) => note)).toEqual(notes);
});

test('a note of several lines counts as one row', async () => {
  const { problems } = await read(csvOf(`${minute},good,,,"1\n2\n3"`, 'Total'));

  expect(problems).toMatchObject([{ place: 'Row 3' }]);
});

test('a mood whose time cannot be read is kept without one, and reported', async () => {
  expect(await read(csvOf('2024-03-05,,,teatime,good'))).toMatchObject({
    moods: [{ time: null }],
    problems: [{ place: 'Row 2', reason: expect.stringContaining('without a time') }],
  });
});

test('a note that a spreadsheet took for a formula is reported', async () => {
  const { problems } = await read(csvOf(`${minute},good,,,#NAME?`));

  expect(problems).toMatchObject([{ reason: expect.stringContaining('spreadsheet') }]);
});
