const TURN_MS = 30;

// There is one thread, so every loop shares one turn.
let turnStartedAt = 0;

function isTurnOver(): boolean {
  return performance.now() - turnStartedAt >= TURN_MS;
}

/** Lets taps through during long work. Awaiting a promise alone would not: it takes a timer. */
export async function giveWay(): Promise<void> {
  if (!isTurnOver()) return;
  await new Promise((resolve) => setTimeout(resolve, 0));
  turnStartedAt = performance.now();
}

/** Maps a long list without freezing the screen, and leaves out what maps to null. */
export async function collectInTurns<Item, Result>(
  items: Iterable<Item>,
  convert: (item: Item, index: number) => Result | null,
): Promise<Result[]> {
  const results: Result[] = [];
  let index = 0;
  for (const item of items) {
    const result = convert(item, index);
    if (result !== null) results.push(result);
    index += 1;
    if (isTurnOver()) await giveWay();
  }
  return results;
}
