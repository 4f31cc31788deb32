import { expect, test } from 'vitest';
import { openingOf } from './opening';

test('a few lines fit whole, without their blank lines', () => {
  expect(openingOf('Sleep\n\nMy sister', 5)).toEqual({ opening: 'Sleep\nMy sister', isCut: false });
});

test('a short line takes up a whole one', () => {
  expect(openingOf('a\nb\nc\nd\ne\nf', 5)).toEqual({ opening: 'a\nb\nc\nd\ne', isCut: true });
});

test('a cut falls between words', () => {
  expect(openingOf('overwhelming '.repeat(100), 5).opening).toMatch(/ overwhelming$/);
});

test('writing with no spaces is cut between whole characters', () => {
  expect(openingOf('𠮷'.repeat(1000), 5).opening).toMatch(/^𠮷{100,250}$/u);
});
