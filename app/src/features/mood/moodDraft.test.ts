import { expect, test, vi } from 'vitest';
import { moodAt } from '../../../../test/support/moods';
import { draftOf, readDraft } from './moodDraft';

function edit(original, changes) {
  return readDraft(
    { ...draftOf(original, true), ...changes },
    original,
    new Date('2027-03-10T09:00'),
    true,
  );
}

test('a mood logged at 00:30 in Berlin keeps its date, time and instant when edited in Los Angeles', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  const inBerlin = moodAt('2027-03-10 00:30', 2, { loggedAt: '2027-03-09T23:30:00.000Z' });

  expect(edit(inBerlin, { note: 'Airport' }).entry).toEqual({ ...inBerlin, note: 'Airport' });
});

test('a tag that was typed but not added is saved too', () => {
  expect(edit(moodAt('2027-03-09 08:00', 3), { typedTag: 'choir' }).entry.tags).toEqual(['choir']);
});

test('an imported mood with no time is not given one', () => {
  expect(edit(moodAt('2016-05-01', 3), { mood: 4 }).entry.localTime).toBeNull();
});

test('a mood cannot be moved to later today', () => {
  expect(edit(moodAt('2027-03-10 08:00', 3), { typedTime: '09:01' })).toEqual({
    timeProblem: 'That time is still to come.',
  });
});

test('a note of 280 emoji fits', () => {
  const note = '🌧'.repeat(280);

  expect(edit(moodAt('2027-03-09 08:00', 3), { note }).entry.note).toBe(note);
});

test.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati'])(
  'a mood moved to 3 November in %s is on 3 November',
  (zone) => {
    vi.stubEnv('TZ', zone);

    const { entry } = edit(moodAt('2027-03-09 00:30', 3), { localDate: '2026-11-03' });

    expect(entry.localDate).toBe('2026-11-03');
    expect(new Date(entry.loggedAt).getDate()).toBe(3);
  },
);
