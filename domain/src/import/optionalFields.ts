import { z } from 'zod';
import { tidyText } from './tidyText.ts';

// Exports leave a field out, set it to null or leave it empty, and mean the same by each.

export const optionalText = z
  .string()
  .nullish()
  .transform((text) => tidyText(text ?? ''));

export function optionalList<Item>(item: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(item)
    .nullish()
    .transform((items) => items ?? []);
}
