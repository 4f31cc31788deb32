import type { LogLine } from '../server/src/log.ts';

/** A line for every request would bury the sign-in codes, or a test's own output. */
export function logErrors(line: LogLine): void {
  if (line.event === 'error') console.error(line);
}
