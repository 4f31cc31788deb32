const SMALL_NUMBERS = 'no one two three four five six seven eight nine ten'.split(' ');

/** Such as "one lesson", "three lessons" or "14 lessons". */
export function countInWords(count: number, noun: string): string {
  return `${SMALL_NUMBERS[count] ?? count} ${count === 1 ? noun : `${noun}s`}`;
}

/** Such as "Rest, Play and Family". */
export function listInWords(items: string[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}
