import { expect, test } from 'vitest';
import { recordId } from '../records/recordId.ts';
import { conflictCopyId, derivedId } from './derivedId.ts';

test('a derived id is the same in every release', () => {
  // printf '["mood",1]' | sha256sum
  expect(derivedId('mood', 1)).toBe('a226b51a80a1e7c0a623de80767061b2');
});

test('parts do not run together', () => {
  expect(derivedId('ab', 'c')).not.toBe(derivedId('a', 'bc'));
});

test('any text gives a valid record id', () => {
  expect(recordId.safeParse(derivedId('🌧 / a hard day '.repeat(50))).success).toBe(true);
});

test('every device names a conflict copy alike, however it orders the version', () => {
  expect(conflictCopyId('entry', { a: 1, b: 2 })).toBe(conflictCopyId('entry', { b: 2, a: 1 }));
});

test('each record and version has a conflict copy of its own', () => {
  const copyId = conflictCopyId('entry', { a: 1 });

  expect(conflictCopyId('entry', { a: 2 })).not.toBe(copyId);
  expect(conflictCopyId('other', { a: 1 })).not.toBe(copyId);
});
