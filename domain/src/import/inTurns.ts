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

/** Goes through a long list without freezing the screen. */
export async function forEachInTurns<Item>(
  items: Iterable<Item>,
  visit: (item: Item, index: number) => void,
): Promise<void> {
  let index = 0;
  for (const item of items) {
    visit(item, index);
    index += 1;
    if (isTurnOver()) await giveWay();
  }
}

/** Maps a long list in the same way, and leaves out what maps to null. */
export async function collectInTurns<Item, Result>(
  items: Iterable<Item>,
  convert: (item: Item, index: number) => Result | null,
): Promise<Result[]> {
  const results: Result[] = [];
  await forEachInTurns(items, (item, index) => {
    const result = convert(item, index);
    if (result !== null) results.push(result);
  });
  return results;
}
