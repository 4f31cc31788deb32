import { generateKeySync } from 'node:crypto';
import { expect, test } from 'vitest';
import { openOwnDatabase } from '../../../test/server/openTestDatabase.ts';
import { checkMasterKey, deriveKey } from './masterKey.ts';

const masterKey = generateKeySync('aes', { length: 256 });
const otherKey = generateKeySync('aes', { length: 256 });

test('a database accepts the key that it first saw, and no other', async () => {
  const db = await openOwnDatabase();
  await checkMasterKey(db, masterKey);

  await expect(checkMasterKey(db, otherKey)).rejects.toThrow('MASTER_KEY is not the key');
  await expect(checkMasterKey(db, masterKey)).resolves.toBeUndefined();
});

test('of two servers that first start at once with different keys, one is refused', async () => {
  const db = await openOwnDatabase();

  const starts = await Promise.allSettled(
    [masterKey, otherKey].map((key) => checkMasterKey(db, key)),
  );

  expect(starts.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('each purpose has a key of its own', () => {
  expect(deriveKey(masterKey, 'one').equals(deriveKey(masterKey, 'one'))).toBe(true);
  expect(deriveKey(masterKey, 'one').equals(deriveKey(masterKey, 'two'))).toBe(false);
});
