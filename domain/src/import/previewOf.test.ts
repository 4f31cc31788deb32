import { expect, test } from 'vitest';
import { previewOf } from './previewOf.ts';
import { backupOf, read } from './testFiles.ts';

test('a preview shows each mood, and the entry that will hold its photo', async () => {
  const entry = { note_title: 'Walk', note: 'Sunny', tags: [1], assets: [1] };
  const when = { date: '2024-03-05', time: '21:30' };

  expect(previewOf(await read(backupOf([entry], { 'assets/aaa': 'pixels' })))).toEqual({
    format: 'daylio-backup',
    moods: [{ ...when, mood: 4, moodName: 'good', tags: ['work'], note: 'Walk\nSunny' }],
    entries: [
      { ...when, title: 'Walk', text: 'Sunny', media: [{ kind: 'photo', name: 'aaa', size: 6 }] },
    ],
    questions: [],
    problems: [],
  });
});
