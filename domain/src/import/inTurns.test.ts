import { expect, test } from 'vitest';
import { collectInTurns } from './inTurns.ts';

test('a timer fires in the middle of long work', async () => {
  let hasFired = false;
  setTimeout(() => (hasFired = true), 0);
  function* work() {
    for (let step = 0; step < 1e9 && !hasFired; step += 1) yield step;
  }

  await collectInTurns(work(), () => null);

  expect(hasFired).toBe(true);
});
