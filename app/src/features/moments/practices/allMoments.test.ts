import { recordId } from '@self-care/domain/records/recordId';
import { expect, test } from 'vitest';
import { allMoments } from './allMoments';

/** Slower than a phone's voice, so that some quiet is left after each step. */
const WORDS_A_SECOND = 1.5;

test.each(['grounding', 'defusion', 'selfCompassion'])('%s has eight practices', (category) => {
  expect(allMoments.filter((moment) => moment.category === category)).toHaveLength(8);
});

test('each practice has its own id, which the server will accept', () => {
  const ids = allMoments.map(({ id }) => recordId.parse(id));

  expect(new Set(ids).size).toBe(allMoments.length);
});

test('no passage appears in two practices', () => {
  const passages = allMoments.flatMap(({ steps, closing }) => [...steps, closing]);

  expect(new Set(passages).size).toBe(passages.length);
});

test('the voice can finish every step before the timer moves on', () => {
  const tooLong = allMoments.flatMap(({ steps, seconds }) =>
    steps.filter((step) => step.split(' ').length > (WORDS_A_SECOND * seconds) / steps.length),
  );

  expect(tooLong).toEqual([]);
});
