import { codeOf } from './codedError.ts';

/**
 * Everything that a log may hold. URLs, headers, IP addresses and error messages have no field
 * here, because each can carry a member's text, address or token.
 */
export type LogLine =
  | { event: 'listening'; url: string }
  | { event: 'request'; route: string; status: number; ms: number }
  | { event: 'error'; during: string; kind: string; code?: string; frames: string[] };

export type Log = (line: LogLine) => void;

const FRAME = /^ {4}at (?:.*[ (])?([^\s(]+\.[cm]?[jt]s:\d+:\d+)\)?$/;

export function logToConsole(line: LogLine): void {
  console.log(JSON.stringify({ time: new Date(), ...line }));
}

/** Says what kind of error happened and where, without a word of its message. */
export function errorLine(during: string, error: unknown): LogLine {
  if (!(error instanceof Error)) return { event: 'error', during, kind: typeof error, frames: [] };

  const kind = error.constructor.name;
  return { event: 'error', during, kind, code: codeOf(error), frames: framesOf(error) };
}

function framesOf({ stack = '', message }: Error): string[] {
  // A stack begins with the message, whose own lines could look like frames.
  const lines = stack.replace(message, '').split('\n');
  return lines.flatMap((line) => FRAME.exec(line)?.[1] ?? []);
}
