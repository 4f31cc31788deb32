import { expect, test } from 'vitest';
import { hardMornings, withMoods } from '../../../../../test/support/moods';
import { openDatabase } from '../../../../../test/support/openDatabase';
import { readPatterns } from './insightStorage';

test('at most three cards show', async () => {
  const phone = await openDatabase();
  await withMoods(
    hardMornings.map((entry) => ({ ...entry, tags: entry.mood === 2 ? ['a', 'b'] : ['c', 'd'] })),
  )(phone);

  expect((await readPatterns(phone.db, '2027-01-08')).insights).toHaveLength(3);
});
