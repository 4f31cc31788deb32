import { MAX_BODY_BYTES, rawRecord, type Rejection } from '@self-care/domain/api/sync';
import { readRecord } from '@self-care/domain/sync/readRecord';
import type { Version } from '@self-care/domain/sync/version';
import { pathOf, type RecordKey } from './sealedRecord.ts';

export type Change = RecordKey & { version: Version; json: Buffer };
type Problem = Omit<Rejection, 'index'>;

const TOO_LARGE: Problem = {
  reason: 'tooLarge',
  message: 'This is too large to sync. The limit is 1 MB.',
};
const REPEATED: Problem = {
  reason: 'repeated',
  message: 'This record was sent twice in one request.',
};

function readChange(input: unknown): Change | Problem {
  const raw = rawRecord.safeParse(input);
  if (!raw.success) {
    const field = raw.error.issues[0]?.path[0] ?? 'record';
    return { reason: 'invalid', message: `Invalid ${String(field)}.` };
  }

  const reading = readRecord(raw.data);
  if (reading.record === null) return { reason: 'invalid', message: reading.problem };

  const { collection, id, version, body } = reading.record;
  // JSON escapes a NUL and half an emoji, so both come back as they were written.
  const json = Buffer.from(JSON.stringify(reading.record));
  const mayBeTooLarge = json.length > MAX_BODY_BYTES;
  if (mayBeTooLarge && Buffer.byteLength(JSON.stringify(body)) > MAX_BODY_BYTES) return TOO_LARGE;

  return { collection, id, version, json };
}

/** Reads each change alone, so that a bad one blocks no other. */
export function readChanges(inputs: unknown[]): { changes: Change[]; rejections: Rejection[] } {
  const changes = new Map<string, Change>();
  const rejections: Rejection[] = [];

  for (const [index, input] of inputs.entries()) {
    const result = readChange(input);
    if ('reason' in result) rejections.push({ index, ...result });
    else if (changes.has(pathOf(result))) rejections.push({ index, ...REPEATED });
    else changes.set(pathOf(result), result);
  }
  return { changes: [...changes.values()], rejections };
}
