import crc32 from 'crc-32';
import type { Zip, ZipInputFile } from 'fflate';

const DEFLATED = 8;
const BLOCK_HEADER_BYTES = 5;
/** Marked as from DOS, which is the default, a name with an accent comes out of `unzip` garbled. */
const A_UNIX_FILE = { os: 3, attrs: 0o100644 << 16 };

/** A chunk must be under 64 KB. */
export type UncompressedFile = { push(chunk: Uint8Array, isLast?: boolean): void };

/** Deflate's own way of not compressing: RFC 1951, section 3.2.4. */
function uncompressedBlockOf(chunk: Uint8Array, isLast: boolean): Uint8Array<ArrayBuffer> {
  const block = new Uint8Array(BLOCK_HEADER_BYTES + chunk.length);
  const header = new DataView(block.buffer);
  header.setUint8(0, isLast ? 1 : 0);
  header.setUint16(1, chunk.length, true);
  header.setUint16(3, ~chunk.length, true);
  block.set(chunk, BLOCK_HEADER_BYTES);
  return block;
}

/**
 * Java's zip reader refuses a plainly stored file in a stream, and fflate's own level 0 is
 * slow, since it copies and sums a byte at a time.
 */
export function addUncompressedFile(zip: Zip, filename: string, mtime: Date): UncompressedFile {
  const file: ZipInputFile = {
    ...A_UNIX_FILE,
    filename,
    mtime,
    compression: DEFLATED,
    size: 0,
    crc: 0,
  };
  zip.add(file);
  return {
    push(chunk, isLast = false) {
      file.size += chunk.length;
      file.crc = crc32.buf(chunk, file.crc);
      file.ondata?.(null, uncompressedBlockOf(chunk, isLast), isLast);
    },
  };
}
