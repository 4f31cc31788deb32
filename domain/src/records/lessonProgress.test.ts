import { expect, test } from 'vitest';
import { finishedStaysFinished } from './lessonProgress.ts';

const started = { completed: null };
const finished = {
  completed: { completedAt: '2027-01-04T09:00:00.000Z', localDate: '2027-01-04' },
};

test('a lesson finished on this phone stays finished', () => {
  expect(finishedStaysFinished(finished, started)).toEqual({ keep: 'body', body: finished });
});

test('a lesson finished on another phone stays finished', () => {
  expect(finishedStaysFinished(started, finished)).toEqual({ keep: 'server' });
});

test('a lesson finished on both keeps the server’s date', () => {
  expect(finishedStaysFinished(finished, finished)).toEqual({ keep: 'server' });
});
