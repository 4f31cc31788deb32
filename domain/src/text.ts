import { z } from 'zod';

export function countCharacters(text: string): number {
  return [...text].length;
}

/** Limits count code points, so an emoji costs one character, as a member would expect. */
export function textUpTo(limit: number): z.ZodString {
  return z
    .string()
    .refine(
      (text) => text.length <= limit || countCharacters(text) <= limit,
      `Keep this to ${limit.toLocaleString('en')} characters or fewer.`,
    );
}
