import { expect, test } from 'vitest';
import { findPhrases } from './findPhrases.ts';
import { readPassage } from './passage.ts';
import { phrases, type Phrases } from './phrases.ts';

function found(list: Phrases, text: string): string[] {
  const passage = readPassage(text);
  return findPhrases(list, passage).map(({ start, end }) =>
    passage.words.slice(start, end).join(' '),
  );
}

test('a phrase matches whole words only', () => {
  expect(found(phrases`rope`, 'Europe, properly')).toEqual([]);
});

test('round brackets offer a choice', () => {
  expect(found(phrases`(green|iced mint) tea`, 'iced mint tea, black tea')).toEqual([
    'iced mint tea',
  ]);
});

test('square brackets may be left out', () => {
  expect(found(phrases`a [long] walk`, 'a walk, a long walk')).toEqual(['a walk', 'a long walk']);
});

test('a tilde matches every form of a word', () => {
  expect(found(phrases`take~`, 'takes, taking, took')).toEqual(['takes', 'taking', 'took']);
});

test('a list can be used inside another', () => {
  const drink = phrases`tea, hot milk`;

  expect(found(phrases`some ${drink}`, 'some hot milk')).toEqual(['some hot milk']);
});

test('a gap skips up to four words', () => {
  expect(found(phrases`walk ... home`, 'walk the long wet road home')).toHaveLength(1);
});

test.each(['walk down the long wet road home', 'walk, not home', 'walk. Then home'])(
  'a gap stops at a fifth word, a negation or a sentence end: %s',
  (text) => {
    expect(found(phrases`walk ... home`, text)).toEqual([]);
  },
);

test('a slash needs the clause to end', () => {
  expect(found(phrases`(go|stay) out /`, 'Go out of town or stay out, then')).toEqual(['stay out']);
});
