import { expect, test } from 'vitest';
import { sentencesOf } from './sentences.ts';

function split(text) {
  return Array.fromAsync(sentencesOf([...text]));
}

test.each([
  [['That hurts.', ' What happened?', ' Take your time!']],
  [['She said “stay.”', ' You left.']],
  [['That hurts.', '\n\nWhat happened?']],
  [['You slept until 11.', ' That is fine.']],
  [['Try this:\n1. Sit down.', '\n2. Breathe out.']],
  [['Try this:\n- Sit down.', '\n- Breathe out.']],
])('%j are separate sentences', async (sentences) => {
  expect(await split(sentences.join(''))).toEqual(sentences);
});

test.each([
  'It was 2.5 mg at first.',
  'Pick a day, e.g. Monday, and rest.',
  'Ask Dr. Okafor about St. John’s wort.',
  'It is 3 a.m. Tuesday there.',
  'You have... Something else.',
  'You have\nSomething else.',
  'It could be:\n- One thing\n- Another',
  'You asked “why me?” and nobody answered.',
])('%j is one sentence', async (text) => {
  expect(await split(text)).toEqual([text]);
});

test('space after the last sentence is dropped', async () => {
  expect(await split('Rest now.\n\n')).toEqual(['Rest now.']);
});
