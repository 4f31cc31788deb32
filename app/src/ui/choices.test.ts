import { expect, test } from 'vitest';
import { withWord } from './choices';

test('a word typed in another case picks the known one', () => {
  expect(withWord([], ' Work ', ['work'])).toEqual(['work']);
});

test('a word that is already chosen is not added again', () => {
  expect(withWord(['choir'], 'CHOIR', [])).toEqual(['choir']);
});
