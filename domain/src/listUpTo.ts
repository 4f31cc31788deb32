import { z } from 'zod';

/** Counts before it parses. Zod's own `max` checks every item first, however many there are. */
export function listUpTo<Item>(limit: number, item: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.array(z.unknown()).max(limit).pipe(z.array(item));
}
