import { expect, test } from 'vitest';
import { blocksOf } from '../import/dayOne/markdownBlocks.ts';
import { readableTextOf } from './readableText.ts';

const readable = (markdown) => readableTextOf({ type: 'doc', content: blocksOf(markdown) });

test('lists keep their bullets, numbers and depth', () => {
  expect(readable('3. Wake\n4. Walk\n   - slowly')).toBe('3. Wake\n4. Walk\n   • slowly');
});

test('each line of a quote is marked', () => {
  expect(readable('She said\n\n> Rest\n>\n> **Now**')).toBe('She said\n> Rest\n> Now');
});
