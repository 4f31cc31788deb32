import { z } from 'zod';

/** A setting that is usable only if `read` takes it without throwing. */
export function readWith<Value>(read: (text: string) => Value, format: string) {
  return z.string().transform((text, context) => {
    try {
      return read(text);
    } catch {
      context.addIssue(format);
      return z.NEVER;
    }
  });
}
