import { concatBytes } from '@noble/hashes/utils.js';
import { clamp } from 'date-fns/clamp';
import { strToU8, Zip, ZipDeflate } from 'fflate';
import { giveWay } from '../import/inTurns.ts';

const CHUNK_BYTES = 32 * 1024;
const BYTES_PER_APPEND = 512 * 1024;
/** All that a zip's dates can express. A phone whose clock was reset must still export. */
const ZIP_YEARS = { start: new Date(1980, 0), end: new Date(2099, 0) };

/**
 * Media won't shrink, and shrinking the text is not worth the wait. A file is not simply
 * stored, since Java's reader refuses that in a stream.
 */
const UNCOMPRESSED = { level: 0, mem: 0 } as const;
/** Marked as from DOS, which is the default, a name with an accent comes out of `unzip` garbled. */
const A_UNIX_FILE = { os: 3, attrs: 0o100644 << 16 };

type OpenFile = { write(text: string): Promise<void>; close(): Promise<void> };

export type ZipWriter = {
  /** `bytes` leaves out the list of files until the zip has ended. */
  measure(): { bytes: number; files: number };
  add(path: string, contents: string | Uint8Array): Promise<void>;
  /** For text that comes a piece at a time. Close it before adding another file. */
  open(path: string): OpenFile;
  end(): Promise<void>;
};

/** Passes the zip on as it grows, so memory holds only its list of files and the latest bytes. */
export function createZipWriter(
  append: (bytes: Uint8Array) => Promise<void>,
  now: Date,
): ZipWriter {
  const total = { bytes: 0, files: 0 };
  const waiting: Uint8Array[] = [];
  let appendedBytes = 0;

  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    waiting.push(chunk);
    total.bytes += chunk.length;
  });

  function flush(): Promise<void> {
    appendedBytes = total.bytes;
    return append(concatBytes(...waiting.splice(0)));
  }

  function begin(path: string): ZipDeflate {
    const file = new ZipDeflate(path, UNCOMPRESSED);
    Object.assign(file, A_UNIX_FILE, { mtime: clamp(now, ZIP_YEARS) });
    zip.add(file);
    total.files += 1;
    return file;
  }

  async function write(file: ZipDeflate, bytes: Uint8Array): Promise<void> {
    for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
      file.push(bytes.subarray(start, start + CHUNK_BYTES));
      if (total.bytes - appendedBytes >= BYTES_PER_APPEND) await flush();
      await giveWay();
    }
  }

  async function close(file: ZipDeflate): Promise<void> {
    file.push(new Uint8Array(), true);
    await giveWay();
  }

  return {
    measure: () => ({ ...total }),
    async add(path, contents) {
      const file = begin(path);
      await write(file, typeof contents === 'string' ? strToU8(contents) : contents);
      await close(file);
    },
    open(path) {
      const file = begin(path);
      return { write: (text) => write(file, strToU8(text)), close: () => close(file) };
    },
    async end() {
      zip.end();
      await flush();
    },
  };
}
