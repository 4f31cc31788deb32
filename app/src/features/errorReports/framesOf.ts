import { type ErrorReport, MAX_REPORTED_FRAMES } from '@self-care/domain/api/errorReport';

const FRAME_START = '    at ';
const POSITION = /:(\d+):(\d+)\)?$/;
/** The engine's own code, whose positions mean nothing in our source map. */
const ENGINE_FILE = 'InternalBytecode.js';

/**
 * A stack begins with the error's name and message. A message can quote a member, over lines that
 * look just like frames, so it is cut off by its length and never by its look.
 */
function linesAfterMessage(error: Error): string[] {
  const heading = `${Error.prototype.toString.call(error)}\n`;
  return error.stack?.startsWith(heading) ? error.stack.slice(heading.length).split('\n') : [];
}

export function framesOf(thrown: unknown): ErrorReport['frames'] {
  if (!(thrown instanceof Error)) return [];

  const frames: ErrorReport['frames'] = [];
  for (const text of linesAfterMessage(thrown)) {
    // Some libraries go on to add another error's message.
    if (!text.startsWith(FRAME_START)) break;
    const [, line, column] = POSITION.exec(text) ?? [];
    if (!line || text.includes(ENGINE_FILE)) continue;
    frames.push({ line: Number(line), column: Number(column) });
  }
  return frames.slice(0, MAX_REPORTED_FRAMES);
}
