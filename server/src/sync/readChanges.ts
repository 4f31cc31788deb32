import {
  MAX_BODY_BYTES,
  MAX_ENVELOPE_BYTES,
  rawRecord,
  type Rejection,
} from '@self-care/domain/api/sync';
import { readRecord } from '@self-care/domain/sync/readRecord';
import type { Version } from '@self-care/domain/sync/version';
import { ownerOf } from '../media/mediaVolume.ts';
import { pathOf, type RecordKey } from './sealedRecord.ts';

export type Change = RecordKey & {
  /** Its place in the request. */
  index: number;
  version: Version;
  json: Buffer;
  isDeletion: boolean;
  mediaPaths: string[];
};
type Problem = Omit<Rejection, 'index'>;

const TOO_LARGE: Problem = {
  reason: 'tooLarge',
  message: 'This is too large to sync. The limit is 1 MB.',
};
const REPEATED: Problem = {
  reason: 'repeated',
  message: 'This record was sent twice in one request.',
};
const NOT_OWN_FILE: Problem = {
  reason: 'invalid',
  message: 'This entry names a file of another account.',
};

function readChange(userId: string, input: unknown, index: number): Change | Problem {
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

  const entry = body && 'envelope' in body ? body : null;
  if (entry && Buffer.byteLength(entry.envelope, 'base64') > MAX_ENVELOPE_BYTES) return TOO_LARGE;

  const mediaPaths = entry?.mediaPaths ?? [];
  if (mediaPaths.some((path) => ownerOf(path) !== userId)) return NOT_OWN_FILE;

  return { index, collection, id, version, json, isDeletion: body === null, mediaPaths };
}

/** Reads each change alone, so that a bad one blocks no other. */
export function readChanges(
  userId: string,
  inputs: unknown[],
): { changes: Change[]; rejections: Rejection[] } {
  const changes = new Map<string, Change>();
  const rejections: Rejection[] = [];

  for (const [index, input] of inputs.entries()) {
    const result = readChange(userId, input, index);
    if ('reason' in result) rejections.push({ index, ...result });
    else if (changes.has(pathOf(result))) rejections.push({ index, ...REPEATED });
    else changes.set(pathOf(result), result);
  }
  return { changes: [...changes.values()], rejections };
}
