import { ImportError } from '../importError.ts';
import { giveWay } from '../inTurns.ts';
import { TEXT_LIMIT } from '../limits.ts';
import type { ImportFile } from './importSource.ts';

const TOO_MUCH_TEXT = `This file holds over ${TEXT_LIMIT.label} of text, the most an import can take.`;
const NOT_UTF8 = 'This file’s text isn’t UTF-8, so save it as UTF-8 or export it again.';
const BROKEN_JSON = 'The JSON in this file is broken or cut short, so please export it again.';

export function refuseTooMuchText(files: ImportFile[]): void {
  const size = files.reduce((sum, file) => sum + file.size, 0);
  if (size > TEXT_LIMIT.bytes) throw new ImportError(TOO_MUCH_TEXT);
}

export async function readText(file: ImportFile): Promise<string> {
  refuseTooMuchText([file]);
  return decodeText(await file.read());
}

export async function decodeText(bytes: Uint8Array): Promise<string> {
  await giveWay();
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError(NOT_UTF8);
  }
}

export async function parseJson(text: string): Promise<unknown> {
  await giveWay();
  try {
    return JSON.parse(text);
  } catch {
    // The engine's own error quotes the member's text, so it is not passed on as a cause.
    throw new ImportError(BROKEN_JSON);
  }
}
