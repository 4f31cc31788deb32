import { MAX_SYNC_RECORDS } from '@self-care/domain/api/sync';
import { expect, test } from 'vitest';
import { moodNoted } from '../../../test/support/moods';
import { openDatabase } from '../../../test/support/openDatabase';
import { takeBatch } from './takeBatch';

async function batchSizesOf(noteLengths, maxBytes) {
  const { db, save } = await openDatabase();
  let queue = noteLengths.map((_length, id) => ({ collection: 'mood_entries', id: `${id}` }));
  for (const { id } of queue)
    await save('mood_entries', id, moodNoted('x'.repeat(noteLengths[id])));

  const sizes = [];
  while (queue.length > 0) {
    const batch = await takeBatch(db, queue, maxBytes);
    sizes.push(batch.changes.length);
    queue = batch.restOfQueue;
  }
  return sizes;
}

test('a record that is larger than a batch goes alone', async () => {
  expect(await batchSizesOf([0, 0, 5000, 0, 0], 1000)).toEqual([2, 1, 2]);
});

test('a batch holds no more records than the server takes', async () => {
  const noteLengths = Array(MAX_SYNC_RECORDS + 1).fill(0);

  expect(await batchSizesOf(noteLengths, Infinity)).toEqual([MAX_SYNC_RECORDS, 1]);
});
