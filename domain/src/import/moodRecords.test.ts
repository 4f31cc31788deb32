import { expect, test, vi } from 'vitest';
import { plainTextOf } from '../vault/richText.ts';
import { moodRecordsOf } from './moodRecords.ts';

function recordsOf(changes) {
  const when = { date: '2024-03-05', time: '21:30', instant: '2024-03-05T20:30:15.000Z' };
  const contents = { tags: [], title: '', note: '', scales: '', media: [] };
  return moodRecordsOf({ id: 'one', mood: 4, moodName: 'good', ...when, ...contents, ...changes });
}

test('a short mood becomes a mood entry and nothing else', () => {
  expect(recordsOf({ tags: ['work'], note: 'Fine' })).toEqual({
    moodEntry: {
      loggedAt: '2024-03-05T20:30:15.000Z',
      localDate: '2024-03-05',
      localTime: '21:30',
      mood: 4,
      energy: null,
      tags: ['work'],
      note: 'Fine',
    },
    linkedEntry: null,
  });
});

test('a title and scales join the note', () => {
  const { moodEntry } = recordsOf({ title: 'Walk', note: 'Sunny', scales: 'Sleep: 8:00' });

  expect(moodEntry.note).toBe('Walk\nSunny\nSleep: 8:00');
});

test('a note of 280 emoji still fits', () => {
  expect(recordsOf({ note: '🌧'.repeat(280) }).linkedEntry).toBeNull();
});

test('a longer note moves whole to a linked entry', () => {
  const note = 'x'.repeat(281);
  const { moodEntry, linkedEntry } = recordsOf({ note });

  expect(moodEntry).toMatchObject({ note: '', vaultEntryId: linkedEntry.id });
  expect(plainTextOf(linkedEntry.text)).toBe(note);
});

test('a photo goes to a linked entry of the same minute', () => {
  const media = [{ kind: 'photo' }];

  expect(recordsOf({ media }).linkedEntry).toMatchObject({
    date: '2024-03-05',
    time: '21:30',
    media,
  });
});

test('a linked entry’s id changes with its mood’s', () => {
  const note = 'x'.repeat(281);

  expect(recordsOf({ note, id: 'two' }).linkedEntry.id).not.toBe(
    recordsOf({ note }).linkedEntry.id,
  );
});

test('a tag that is too long is kept in a linked entry', () => {
  const long = 'x'.repeat(61);
  const { moodEntry, linkedEntry } = recordsOf({ tags: ['work', long] });

  expect(moodEntry.tags).toEqual(['work']);
  expect(plainTextOf(linkedEntry.text)).toBe(`Tags: work, ${long}`);
});

test('tags past the 200th are kept in a linked entry', () => {
  const tags = Array.from({ length: 201 }, (_, index) => `tag ${index + 1}`);
  const { moodEntry, linkedEntry } = recordsOf({ tags });

  expect(moodEntry.tags).toHaveLength(200);
  expect(plainTextOf(linkedEntry.text)).toContain('tag 201');
});

test('the member’s own name for a mood is kept as a tag', () => {
  expect(recordsOf({ moodName: 'Solid', tags: ['work'] }).moodEntry.tags).toEqual([
    'Solid',
    'work',
  ]);
});

test('a time that the phone’s zone skipped stays as written', () => {
  vi.stubEnv('TZ', 'America/New_York');
  const { moodEntry } = recordsOf({ date: '2024-03-10', time: '02:30', instant: null });

  expect(moodEntry).toMatchObject({ localDate: '2024-03-10', localTime: '02:30' });
});

test('a mood without a time is given none', () => {
  expect(recordsOf({ time: null, instant: null }).moodEntry.localTime).toBeNull();
});
