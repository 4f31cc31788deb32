import { expect, test } from 'vitest';
import { hardMornings, moodAt } from '../../../../../test/support/moods';
import { findInsights } from './insights';

const TODAY = '2027-01-08';

function moods(moment, levels, more) {
  return levels.map((level) => moodAt(moment, level, more));
}

function textsOf(...groups) {
  return findInsights(groups.flat(), TODAY).map(({ text }) => text);
}

test('five entries on each side give a firm time-of-day card', () => {
  expect(textsOf(hardMornings.slice(2))).toEqual(['Mornings have been harder lately.']);
});

test('with fewer, the card says it is too early to tell', () => {
  expect(textsOf(hardMornings.slice(4))).toEqual([
    'A few mornings looked harder. It is too early to call it a pattern.',
  ]);
});

test('four entries give no card', () => {
  expect(textsOf(moods('2027-01-07 08:00', [1, 1, 1]), moods('2027-01-07 20:00', [5]))).toEqual([]);
});

test('two hard mornings are not a sample', () => {
  expect(textsOf(moods('2027-01-07 08:00', [1, 1]), moods('2027-01-07 20:00', [5, 5, 5]))).toEqual(
    [],
  );
});

test.each([
  ['04:59', 'evenings and nights'],
  ['05:00', 'mornings'],
  ['12:00', 'afternoons'],
  ['17:00', 'evenings and nights'],
])('%s belongs to %s', (time, part) => {
  const otherTime = part === 'mornings' ? '20:00' : '08:00';

  const [text] = textsOf(
    moods(`2027-01-07 ${time}`, [1, 1, 1]),
    moods(`2027-01-07 ${otherTime}`, [4, 4]),
  );

  expect(text).toContain(`A few ${part} looked harder.`);
});

test('moods with no time stay out of time-of-day cards', () => {
  expect(
    textsOf(moods('2027-01-07', [1, 1, 1]), moods('2027-01-07 08:00', [4, 4, 4, 4, 4])),
  ).toEqual([]);
});

test('mornings fifteen days back are out of the window', () => {
  expect(
    textsOf(moods('2026-12-25 08:00', [1, 1, 1]), moods('2027-01-07 20:00', [4, 4, 4, 4, 4])),
  ).toEqual([]);
});

test('a tag exactly one step below the overall mean gets a card', () => {
  const work = moods('2026-12-15 08:00', [2, 2, 2, 2, 2], { tags: ['work'] });

  expect(textsOf(work, moods('2026-12-15 08:00', [4, 4, 4, 4, 4]))).toEqual([
    'Times tagged “work” have been harder than usual.',
  ]);
});

test('a tag counts as one whatever its letter case', () => {
  const walks = ['walk', 'Walk', 'WALK'].map((tag) =>
    moodAt('2026-12-15 08:00', 5, { tags: [tag] }),
  );

  expect(textsOf(walks, moods('2026-12-15 08:00', [2, 2, 2]))).toEqual([
    expect.stringContaining('“walk” looked lighter'),
  ]);
});

test('a week at 3.8 after a week at 3 is a trend, though floating point says otherwise', () => {
  expect(
    textsOf(moods('2027-01-02 08:00', [4, 4, 4, 4, 3]), moods('2027-01-01 08:00', [3, 3, 3, 3, 3])),
  ).toEqual([
    'This past week looked lighter than the one before. It is too early to call it a pattern.',
  ]);
});

test('a trend is firm from a gap of one and a quarter', () => {
  expect(
    textsOf(
      moods('2027-01-02 08:00', [2, 2, 2, 2, 2, 2, 1, 1]),
      moods('2027-01-01 08:00', [3, 3, 3, 3, 3]),
    ),
  ).toEqual(['This past week has been harder than the one before.']);
});

test('firm cards come before tentative ones', () => {
  const work = moods('2026-12-15 08:00', [1, 1, 1, 1, 1], { tags: ['work'] });

  const insights = findInsights([...work, ...hardMornings.slice(4)], TODAY);

  expect(insights.map(({ kind }) => kind)).toEqual(['tag', 'timeOfDay']);
});
