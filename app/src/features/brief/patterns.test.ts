import { expect, test } from 'vitest';
import { PAST_WEEK } from '../../../../test/support/brief';
import { moodAt } from '../../../../test/support/moods';
import { shiftDay } from '../../dates';
import { describePatterns } from './patterns';

function moods(count, time, mood, tags = []) {
  return Array(count).fill({ ...moodAt('2027-01-05', mood, { tags }), localTime: time });
}

function patternsOfMoods(...groups) {
  return describePatterns(groups.flat(), [], PAST_WEEK);
}

function daysFrom(first, means) {
  return means.map((mean, index) => ({ localDate: shiftDay(first, index), mean }));
}

test('five moods on each side are told plainly', () => {
  expect(patternsOfMoods(moods(5, '08:00', 2), moods(5, '20:00', 3))).toEqual([
    'Mornings felt harder than other times of day.',
  ]);
});

test('with fewer, the sentence says how little it rests on', () => {
  expect(patternsOfMoods(moods(30, '08:00', 2), moods(3, '20:00', 3))).toEqual([
    'Mornings looked harder than other times of day, going by only a few moods.',
  ]);
});

test('two moods make no pattern', () => {
  expect(patternsOfMoods(moods(30, '08:00', 1), moods(2, '20:00', 5))).toEqual([]);
});

test('mornings are not singled out when afternoons were as hard', () => {
  const day = [moods(9, '08:00', 2), moods(5, '14:00', 2), moods(5, '20:00', 5)];

  expect(patternsOfMoods(...day)).toEqual([
    'Evenings and nights felt lighter than other times of day.',
  ]);
});

test('moods with no time say nothing of the time of day', () => {
  expect(patternsOfMoods(moods(5, '08:00', 2), moods(5, null, 5))).toEqual([]);
});

test('a tag counts as one whatever its letter case', () => {
  const tagged = [moods(3, null, 2, ['Work']), moods(2, null, 2, ['work'])];

  expect(patternsOfMoods(...tagged, moods(5, null, 4))).toEqual([
    'Times tagged “work” felt harder than the rest.',
  ]);
});

test('of many tags, the two with most behind them are told', () => {
  const tagged = [moods(5, null, 1, ['a']), moods(7, null, 1, ['b']), moods(9, null, 1, ['c'])];

  const sentences = patternsOfMoods(...tagged, moods(50, null, 4));

  expect(sentences.join().match(/“\w”/g)).toEqual(['“c”', '“b”']);
});

test('the halves that are compared are the range’s own', () => {
  const days = daysFrom('2019-03-01', [2, 2, 2, 2, 2, 4, 4, 4, 4, 4]);

  expect(describePatterns([], days, { from: '2019-03-01', to: '2019-03-10' })).toEqual([
    'The second half of these days felt lighter than the first.',
  ]);
  expect(describePatterns([], days, { from: '2019-03-01', to: '2019-03-31' })).toEqual([]);
});

test('a long range compares months, and names their years when it has two', () => {
  const days = [
    ...daysFrom('2026-01-10', [4, 4, 4, 4, 4]),
    ...daysFrom('2027-01-01', [2, 2, 2, 2, 2]),
  ];

  expect(describePatterns([], days, { from: '2026-01-09', to: '2027-01-08' })).toEqual([
    'January 2027 was a harder month, and January 2026 a lighter one.',
  ]);
});
