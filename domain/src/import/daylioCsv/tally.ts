export function tally<Item>(items: Item[]): Map<Item, number> {
  const counts = new Map<Item, number>();
  for (const item of items) counts.set(item, (counts.get(item) ?? 0) + 1);
  return counts;
}

export function commonestFirst<Item>(items: Item[]): Item[] {
  return [...tally(items)].sort(([, a], [, b]) => b - a).map(([item]) => item);
}

/** Gives names that differ only in letter case the spelling that the file uses most. */
export function createSpeller(names: string[]): (name: string) => string {
  const rarestFirst = commonestFirst(names).reverse();
  const spellings = new Map(rarestFirst.map((name) => [name.toLowerCase(), name]));
  return (name) => spellings.get(name.toLowerCase()) ?? name;
}
