import { expect, test } from 'vitest';
import { FIRST_CURSOR, rawRecord, syncRequest } from './sync.ts';

test('a junk change does not make the request invalid', () => {
  expect(syncRequest.safeParse({ cursor: FIRST_CURSOR, changes: [null, 'junk'] }).success).toBe(
    true,
  );
});

test('a record from a newer release can travel to an older phone', () => {
  const record = { collection: 'dreams', id: 'a', version: { '0123456789abcdef': 1 }, body: [1] };

  expect(rawRecord.parse(record)).toEqual(record);
});
