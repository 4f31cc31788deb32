import { strFromU8 } from 'fflate';
import { ImportError } from '../importError.ts';
import { MAX_DIRECTORY_BYTES } from '../limits.ts';
import { DAMAGED, type ImportSource, readRange } from './importSource.ts';
import {
  DIRECTORY_HEADER as HEADER,
  END,
  EXTRA_FIELD,
  isRecord,
  readField,
  ZIP64_END,
  ZIP64_LOCATOR,
} from './zipRecord.ts';

type Extent = { size: number; packedSize: number; headerOffset: number };
export type ZipMember = Extent & { path: string; flags: number; method: number; checksum: number };

const MAX_COMMENT_LENGTH = 0xffff;
const ZIP64_FIELD_ID = 1;
const MOVED_TO_ZIP64 = 0xffffffff;

/**
 * The list of files at a zip's end. fflate reads an archive only whole or from front to back,
 * and this list lets one file be read without passing over gigabytes of others.
 */
export async function readZipDirectory(source: ImportSource): Promise<Uint8Array> {
  const { record, layout } = await readEndRecord(source);
  if (!isRecord(record, layout)) throw new ImportError(DAMAGED);

  const size = readField(record, layout.directorySize);
  if (size > source.size) throw new ImportError(DAMAGED);
  if (size > MAX_DIRECTORY_BYTES) throw new ImportError('This zip holds too many files to import.');
  return readRange(source, readField(record, layout.directoryOffset), size);
}

async function readEndRecord(
  source: ImportSource,
): Promise<{ record: Uint8Array; layout: typeof END }> {
  const tailLength = Math.min(source.size, ZIP64_LOCATOR.length + END.length + MAX_COMMENT_LENGTH);
  const tail = await readRange(source, source.size - tailLength, tailLength);

  let start = tail.length - END.length;
  while (start >= 0 && !isRecord(tail.subarray(start), END)) start -= 1;
  if (start < 0) throw new ImportError(DAMAGED);

  const locator = tail.subarray(Math.max(0, start - ZIP64_LOCATOR.length), start);
  if (!isRecord(locator, ZIP64_LOCATOR)) return { record: tail.subarray(start), layout: END };

  const offset = readField(locator, ZIP64_LOCATOR.endOffset);
  return { record: await readRange(source, offset, ZIP64_END.length), layout: ZIP64_END };
}

export function* membersOf(directory: Uint8Array): Generator<ZipMember> {
  let record = directory;
  while (record.length > 0) {
    if (!isRecord(record, HEADER)) throw new ImportError(DAMAGED);
    const nameEnd = HEADER.length + readField(record, HEADER.nameLength);
    const extraEnd = nameEnd + readField(record, HEADER.extraLength);

    yield {
      path: strFromU8(record.subarray(HEADER.length, nameEnd)).replaceAll('\\', '/'),
      flags: readField(record, HEADER.flags),
      method: readField(record, HEADER.method),
      checksum: readField(record, HEADER.checksum),
      ...readExtent(record, record.subarray(nameEnd, extraEnd)),
    };
    record = record.subarray(extraEnd + readField(record, HEADER.commentLength));
  }
}

/** The zip64 field holds only the numbers that the header marks as moved, in this order. */
function readExtent(header: Uint8Array, extraFields: Uint8Array): Extent {
  const extent = { size: 0, packedSize: 0, headerOffset: 0 };
  let at = EXTRA_FIELD.length;
  for (const key of ['size', 'packedSize', 'headerOffset'] as const) {
    extent[key] = readField(header, HEADER[key]);
    if (extent[key] !== MOVED_TO_ZIP64) continue;
    extent[key] = readField(findZip64Field(extraFields), { at, width: 8 });
    at += 8;
  }
  return extent;
}

function findZip64Field(extraFields: Uint8Array): Uint8Array {
  let field = extraFields;
  while (readField(field, EXTRA_FIELD.id) !== ZIP64_FIELD_ID) {
    field = field.subarray(EXTRA_FIELD.length + readField(field, EXTRA_FIELD.dataLength));
  }
  return field;
}
