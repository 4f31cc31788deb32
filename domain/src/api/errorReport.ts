import { z } from 'zod';
import { listUpTo } from '../listUpTo.ts';

export const MAX_REPORTED_FRAMES = 30;

const position = z.int32().min(0);

/**
 * POST /error-reports, with no token. It answers 204. Every field is a number or a word from a
 * list, so nothing that a member wrote can ride in one.
 */
export const errorReport = z.strictObject({
  /** What the app was doing. */
  code: z.enum(['crash', 'render', 'openDatabase']),
  /** These two name the build, whose source map turns each frame back into a file and function. */
  platform: z.enum(['ios', 'android']),
  appVersion: z.string().regex(/^\d{1,5}(\.\d{1,5}){0,3}$/),
  /** The two numbers that end each `at` line of a stack, innermost first. */
  frames: listUpTo(MAX_REPORTED_FRAMES, z.strictObject({ line: position, column: position })),
});

export type ErrorReport = z.infer<typeof errorReport>;
