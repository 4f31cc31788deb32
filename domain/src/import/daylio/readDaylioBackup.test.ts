import { expect, test } from 'vitest';
import { backupOf, backupTextOf, read, zipOf } from '../testFiles.ts';

async function moodFrom(entry, media) {
  return (await read(backupOf([entry], media))).moods[0];
}

test('an entry gives its minute, mood, activities and words', async () => {
  const entry = { mood: 6, tags: [1], note_title: '散歩', note: 'Sunny<br>😀' };

  expect(await moodFrom(entry)).toMatchObject({
    date: '2024-03-05',
    time: '21:30',
    instant: '2024-03-05T20:30:15.000Z',
    mood: 4,
    moodName: 'Solid',
    tags: ['work'],
    title: '散歩',
    note: 'Sunny\n😀',
  });
});

test('Daylio’s first group is our highest level', async () => {
  const { moods } = await read(backupOf([{ mood: 1 }, { mood: 5 }]));

  expect(moods).toMatchObject([
    { mood: 5, moodName: 'rad' },
    { mood: 1, moodName: 'awful' },
  ]);
});

test('Base64 may be wrapped into lines', async () => {
  const wrapped = backupTextOf([{}]).replace(/.{76}/g, '$&\r\n');

  expect((await read(zipOf({ 'backup.daylio': wrapped }))).moods).toHaveLength(1);
});

test('an old entry has no time, and that is no problem', async () => {
  expect(await read(backupOf([{ hour: -1, minute: -1 }]))).toMatchObject({
    moods: [{ date: '2024-03-05', time: null, instant: null }],
    problems: [],
  });
});

test('the calendar fields outrank an instant that disagrees', async () => {
  expect(await moodFrom({ datetime: 0 })).toMatchObject({ date: '2024-03-05', instant: null });
});

test('a photo gives its bytes', async () => {
  const photo = Uint8Array.of(1, 2, 3);
  const { media } = await moodFrom({ assets: [1] }, { 'assets/photos/2024/3/aaa': photo });

  expect(await media[0].read()).toEqual(photo);
});

test('a voice memo is a recording, whatever its folder and extension', async () => {
  const { media } = await moodFrom({ assets: [2] }, { '/assets/bbb.m4a': 'sound' });

  expect(media).toMatchObject([{ kind: 'recording' }]);
});

test.each([
  [{ assets: [1] }, /photo.*missing/],
  [{ assets: [99] }, /attachment/],
  [{ tags: [99] }, /activity/],
  [{ hour: 25 }, /without a time/],
])('a mood with %j is kept, and the gap reported', async (entry, reason) => {
  const { moods, problems } = await read(backupOf([entry]));

  expect(moods).toHaveLength(1);
  expect(problems).toEqual([
    { place: 'Entry 1 from 5 March 2024', reason: expect.stringMatching(reason) },
  ]);
});

test.each([
  [{ month: 1, day: 30 }, /date/],
  [{ month: null }, /damaged/],
  [{ mood: 99 }, /mood is missing/],
])('an entry with %j is reported, and the next one read', async (entry, reason) => {
  const { moods, problems } = await read(backupOf([entry, { note: 'Kept' }]));

  expect(moods).toMatchObject([{ note: 'Kept' }]);
  expect(problems).toMatchObject([{ reason: expect.stringMatching(reason) }]);
});

test.each([
  [{ 'backup.daylio': 'not base64!' }, /damaged/],
  [{ 'backup.daylio': btoa('{"days":[]}') }, /unfamiliar layout/],
  [{ 'a/backup.daylio': 'x', 'b/backup.daylio': 'x' }, /more than one/],
])('a zip of %j is refused', async (files, cause) => {
  await expect(read(zipOf(files))).rejects.toThrow(cause);
});
