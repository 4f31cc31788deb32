import { expect, test } from 'vitest';
import { readPassage } from './passage.ts';

test.each([
  ['contractions are spelt out', 'I’m sure I cant', '. i am sure i can not .'],
  ['fillers are dropped', 'I just really tried', '. i tried .'],
  ['numbers keep only their size', 'two or 20', '. #few or #many .'],
  ['a decimal point ends no sentence', 'It was 12.5mg', '. it was #few mg .'],
  ['a run of stops is one sentence end', 'Why?! Oh...', '. why ? oh .'],
  ['a distance is not slang', 'I ran 5 kms', '. i ran #few kms .'],
  ['being ill is not a contraction', 'ill go if I feel ill', '. i will go if i feel ill .'],
  ['success is no misspelling of suicide', 'succeed, suceed, sucide', '. succeed suceed suicide .'],
  ['a canteen is no number', 'canteen at fourteen', '. canteen at #many .'],
  ['a generic medicine is known by its ending', 'nitrazepam', '. #drug .'],
  ['invisible characters are dropped', 'he\u200blp', '. help .'],
])('%s', (_behaviour, typed, read) => {
  expect(readPassage(typed).words.join(' ')).toBe(read);
});

test.each([
  ['I hear you, and it hurts', 2],
  ['I hear you but it hurts', 2],
  ['I hear you; it hurts', 2],
  ['I hear sadness and anger, fear and shame', 1],
])('“%s” is read as %i statements', (typed, count) => {
  const ofItsWords = readPassage(typed).statementOf.slice(1, -1);

  expect(new Set(ofItsWords).size).toBe(count);
});
