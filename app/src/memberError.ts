import type { z } from 'zod';

/** An error whose message is written for the member to read. */
export class MemberError extends Error {}

export function isOutOfSpace(error: unknown): boolean {
  return error instanceof Error && /disk is full|no space left|enough space/i.test(error.message);
}

export function explain(error: unknown): string {
  if (error instanceof MemberError) return error.message;
  if (isOutOfSpace(error)) {
    return 'This phone is out of space, so that wasn’t saved. Free some up, then try again.';
  }
  return 'That didn’t work, and nothing was changed. Please try again.';
}

/** Parses what a member typed, or throws the schema's own words about it. */
export function parseTyped<Value>(schema: z.ZodType<Value>, typed: string): Value {
  const parsed = schema.safeParse(typed);
  if (!parsed.success) throw new MemberError(parsed.error.issues[0]?.message);
  return parsed.data;
}
