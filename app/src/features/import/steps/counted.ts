/** Such as "1 mood" or "6,246 moods": in figures, to hold against the other app's own count. */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? one : many}`;
}
