import crc32 from 'crc-32';
import { Inflate } from 'fflate';
import { ImportError } from '../importError.ts';
import { giveWay } from '../inTurns.ts';
import { DAMAGED, type ImportSource, readRange } from './importSource.ts';
import type { ZipMember } from './zipDirectory.ts';
import { isRecord, LOCAL_HEADER, readField } from './zipRecord.ts';

const STORED = 0;
const DEFLATED = 8;
const ENCRYPTED_FLAG = 1;
const CHUNK_BYTES = 64 * 1024;

const HAS_PASSWORD = 'This zip is locked with a password, so please export it again without one.';
const UNKNOWN_METHOD =
  'This zip uses an unusual compression, so please choose the original export.';

export async function readZipMember(source: ImportSource, member: ZipMember): Promise<Uint8Array> {
  const { flags, method, headerOffset, size } = member;
  if (flags & ENCRYPTED_FLAG) throw new ImportError(HAS_PASSWORD);
  if (method !== STORED && method !== DEFLATED) throw new ImportError(UNKNOWN_METHOD);

  // Sizes come from the directory: a zip that was written as a stream has zeros in this header.
  const header = await readRange(source, headerOffset, LOCAL_HEADER.length);
  if (!isRecord(header, LOCAL_HEADER)) throw new ImportError(DAMAGED);
  const nameLength = readField(header, LOCAL_HEADER.nameLength);
  const extraLength = readField(header, LOCAL_HEADER.extraLength);
  const start = headerOffset + LOCAL_HEADER.length + nameLength + extraLength;

  const bytes =
    method === STORED ? await readRange(source, start, size) : await inflate(source, start, member);
  if ((await checksumOf(bytes)) !== member.checksum) throw new ImportError(DAMAGED);
  return bytes;
}

/** Stops at the size that the directory gave, whatever the data would inflate to. */
async function inflate(
  source: ImportSource,
  start: number,
  member: ZipMember,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(member.size);
  let written = 0;
  const inflater = new Inflate((chunk) => {
    bytes.set(chunk, written);
    written += chunk.length;
  });

  for (let taken = 0; taken < member.packedSize; taken += CHUNK_BYTES) {
    // Deflating never doubles a file. fflate would go on buffering input that gives nothing.
    if (taken > 2 * (written + CHUNK_BYTES)) throw new ImportError(DAMAGED);

    const remaining = member.packedSize - taken;
    const chunk = await readRange(source, start + taken, Math.min(remaining, CHUNK_BYTES));
    try {
      inflater.push(chunk, remaining <= CHUNK_BYTES);
    } catch {
      throw new ImportError(DAMAGED);
    }
    await giveWay();
  }
  return bytes;
}

/** fflate checks none when it reads. */
async function checksumOf(bytes: Uint8Array): Promise<number> {
  let checksum = 0;
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    checksum = crc32.buf(bytes.subarray(start, start + CHUNK_BYTES), checksum);
    await giveWay();
  }
  return checksum >>> 0;
}
