import { generateKeySync } from 'node:crypto';
import { expect, test } from 'vitest';
import { createWrappedKey, unwrapMember } from './memberKey.ts';

const masterKey = generateKeySync('aes', { length: 256 });

test('each member has a key of their own', () => {
  const first = unwrapMember(masterKey, 'first', createWrappedKey(masterKey, 'first'));
  const second = unwrapMember(masterKey, 'second', createWrappedKey(masterKey, 'second'));

  expect(first.key.equals(second.key)).toBe(false);
});

test('a wrapped key copied to another member does not open', () => {
  const wrappedKey = createWrappedKey(masterKey, 'first');

  expect(() => unwrapMember(masterKey, 'second', wrappedKey)).toThrow();
});
