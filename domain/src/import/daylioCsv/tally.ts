export type Tally<Item> = Map<Item, number>;

export function countIn<Item>(counts: Tally<Item>, item: Item): void {
  counts.set(item, (counts.get(item) ?? 0) + 1);
}

export function tally<Item>(items: Item[]): Tally<Item> {
  const counts: Tally<Item> = new Map();
  for (const item of items) countIn(counts, item);
  return counts;
}

export function commonestFirst<Item>(counts: Tally<Item>): Item[] {
  return [...counts].sort(([, a], [, b]) => b - a).map(([item]) => item);
}

/** Gives names that differ only in letter case the spelling that the file uses most. */
export function createSpeller(names: Tally<string>): (name: string) => string {
  const rarestFirst = commonestFirst(names).reverse();
  const spellings = new Map(rarestFirst.map((name) => [name.toLowerCase(), name]));
  return (name) => spellings.get(name.toLowerCase()) ?? name;
}
