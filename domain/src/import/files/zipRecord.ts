import { ImportError } from '../importError.ts';
import { DAMAGED } from './importSource.ts';

// The layouts are those of PKWARE's APPNOTE.TXT, section 4.3.

type Field = { at: number; width: number };

export const LOCAL_HEADER = {
  signature: 0x04034b50,
  length: 30,
  nameLength: { at: 26, width: 2 },
  extraLength: { at: 28, width: 2 },
};

export const DIRECTORY_HEADER = {
  signature: 0x02014b50,
  length: 46,
  flags: { at: 8, width: 2 },
  method: { at: 10, width: 2 },
  checksum: { at: 16, width: 4 },
  packedSize: { at: 20, width: 4 },
  size: { at: 24, width: 4 },
  nameLength: { at: 28, width: 2 },
  extraLength: { at: 30, width: 2 },
  commentLength: { at: 32, width: 2 },
  headerOffset: { at: 42, width: 4 },
};

export const EXTRA_FIELD = { length: 4, id: { at: 0, width: 2 }, dataLength: { at: 2, width: 2 } };

export const END = {
  signature: 0x06054b50,
  length: 22,
  directorySize: { at: 12, width: 4 },
  directoryOffset: { at: 16, width: 4 },
};

export const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20, endOffset: { at: 8, width: 8 } };

export const ZIP64_END = {
  signature: 0x06064b50,
  length: 56,
  directorySize: { at: 40, width: 8 },
  directoryOffset: { at: 48, width: 8 },
};

/** A little-endian number, from a record that starts at the first of these bytes. */
export function readField(record: Uint8Array, { at, width }: Field): number {
  if (at + width > record.length) throw new ImportError(DAMAGED);
  return record.subarray(at, at + width).reduceRight((value, byte) => value * 256 + byte, 0);
}

export function isRecord(
  bytes: Uint8Array,
  layout: { signature: number; length: number },
): boolean {
  if (bytes.length < layout.length) return false;
  return readField(bytes, { at: 0, width: 4 }) === layout.signature;
}
