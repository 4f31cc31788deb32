import { expect, test } from 'vitest';
import { backupOf, csvOf, journalOf, read, zipOf } from './testFiles.ts';

const minute = '2024-03-05,March 5,Tuesday,21:30';
const row = `${minute},Solid,work,Walk,Sunny<br>day`;

async function idsIn(file, answers) {
  const { moods, entries } = await read(file, answers);
  return [...moods, ...entries].map(({ id }) => id);
}

test('ids never change, since members’ phones already hold them', async () => {
  expect(await idsIn(csvOf(row))).toEqual(['0b9054f8e7d780a64da828df64e6878b']);
  expect(await idsIn(journalOf({}))).toEqual(['e6e82e4c9db21355e13192e55ef4a996']);
});

test('identical moods in one minute get an id each', async () => {
  expect(new Set(await idsIn(csvOf(row, row, row))).size).toBe(3);
});

test.each([
  ['another day', '2024-03-06,March 6,Wednesday,08:00,good'],
  ['another mood in the same minute', `${minute},bad,work,Walk,Sunny<br>day`],
  ['a twin with other activities', `${minute},Solid,gym,Walk,Sunny<br>day`],
])('a mood keeps its id when a later export adds %s', async (_, newer) => {
  const [, id] = await idsIn(csvOf(newer, row));

  expect([id]).toEqual(await idsIn(csvOf(row)));
});

test.each([
  ['after a spreadsheet', csvOf('3/5/24,5-Mar,TUESDAY,9:30:00 PM,SOLID,WORK,WALK,SUNNY<BR>DAY')],
  ['after an activity is renamed', csvOf(row.replace('work', 'job'))],
  ['in a backup', backupOf([{ mood: 6, note_title: 'Walk', note: '<p>Sunny</p><p>day</p>' }])],
])('a mood has the same id %s', async (_, file) => {
  expect(await idsIn(file)).toEqual(await idsIn(csvOf(row)));
});

test('a default mood has the same id in a Polish CSV as in a backup', async () => {
  expect(await idsIn(csvOf(`${minute},dobrze`))).toEqual(await idsIn(backupOf([{}])));
});

test('a mood’s id does not depend on where the member places it', async () => {
  const placedLow = await idsIn(csvOf(row), { moodLevels: { Solid: 2 } });

  expect(placedLow).toEqual(await idsIn(csvOf(row), { moodLevels: { Solid: 5 } }));
});

test('a Day One entry keeps its id after it is edited and moved', async () => {
  const edited = journalOf({ text: 'After', creationDate: '2020-01-01T00:00:00Z' });

  expect(await idsIn(edited)).toEqual(await idsIn(journalOf({ text: 'Before' })));
});

test('a journal that is in a zip twice is read once', async () => {
  const journal = journalOf({ text: 'Once' });

  expect(await idsIn(zipOf({ 'J.json': journal, 'J copy.json': journal }))).toHaveLength(1);
});

test.each([['SAME'], [null]])('different entries whose uuid is %j get an id each', async (uuid) => {
  const ids = await idsIn(journalOf({ uuid, text: 'One' }, { uuid, text: 'Two' }));

  expect(new Set(ids).size).toBe(2);
});
