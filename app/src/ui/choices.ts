/** The list with the item added, or taken out if it was there. */
export function toggled<Item>(list: readonly Item[], item: Item): Item[] {
  return list.includes(item) ? list.filter((each) => each !== item) : [...list, item];
}

/** Adds a typed word. One that is known in another letter case keeps its known spelling. */
export function withWord(chosen: string[], typed: string, known: string[]): string[] {
  const text = typed.trim().replace(/\s+/g, ' ');
  if (text === '') return chosen;
  const word =
    [...chosen, ...known].find((each) => each.toLowerCase() === text.toLowerCase()) ?? text;
  return chosen.includes(word) ? chosen : [...chosen, word];
}
