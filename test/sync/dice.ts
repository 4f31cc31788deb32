import { hash } from 'node:crypto';

/** Every choice in a history comes from here, so a seed always plays the same one. */
export function createDice(seed: number) {
  let throws = 0;
  /** Gives at most 32. */
  const bytes = (count: number) =>
    hash('sha256', `${seed} ${throws++}`, 'buffer').subarray(0, count);
  const below = (limit: number) => bytes(6).readUIntBE(0, 6) % limit;
  const pick = <Item>(items: Item[]) => items[below(items.length)];

  return {
    below,
    /** Gives undefined from an empty list. */
    pick,
    oneIn: (count: number) => below(count) === 0,
    pickByWeight: <Item>(table: [weight: number, item: Item][]) =>
      pick(table.flatMap(([weight, item]) => Array<Item>(weight).fill(item))),
    id: () => bytes(8).toString('hex'),
    bytes: (count: number) => new Uint8Array(bytes(count)),
  };
}
