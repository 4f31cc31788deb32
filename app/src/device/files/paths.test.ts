import { expect, test } from 'vitest';
import { namesIn } from './paths';

test('a name may hold spaces, dots and signs', () => {
  expect(namesIn('cache/ana/100% me... #1.pdf')).toEqual(['cache', 'ana', '100% me... #1.pdf']);
});

test.each(['cache/ana/../ben/memo.m4a', '/cache/ana', 'media/'])(
  'the path %s is refused, since it leads out of the member’s folder',
  (path) => {
    expect(() => namesIn(path)).toThrow('only the names');
  },
);
