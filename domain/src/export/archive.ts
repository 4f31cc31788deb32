import type { Problem } from '../import/imported.ts';
import { ARCHIVE_LIMIT, TEXT_LIMIT } from '../import/limits.ts';
import { createPartWriter, type PartSize, type PartWriter } from './partWriter.ts';

const MOST_FILES_IN_A_PLAIN_ZIP = 65_535;
const MOST_BYTES_PER_CHARACTER = 3;
/** The rest is for what ends a part: its notes and its list of files. */
const USABLE_SHARE = 0.95;

const PART_LIMITS: PartSize = {
  bytes: USABLE_SHARE * ARCHIVE_LIMIT.bytes,
  textBytes: USABLE_SHARE * TEXT_LIMIT.bytes,
  files: USABLE_SHARE * MOST_FILES_IN_A_PLAIN_ZIP,
};

export type Part = { number: number; isLast: boolean; bytes: number; leftOut: Problem[] };

type Destination = {
  append(bytes: Uint8Array): Promise<void>;
  /** What has been appended is a whole zip. Nothing more comes until this resolves. */
  take(part: Part): Promise<void>;
};

export type Archive = Pick<PartWriter, 'add' | 'open' | 'addRecord'> & {
  /** Starts another part, unless this one can hold the record together with its files. */
  makeRoomFor(record: object, fileSizes?: number[]): Promise<void>;
  leaveOut(problem: Problem): void;
  end(): Promise<void>;
};

/** An export: one zip, or as many as it takes for each to stay within what an import accepts. */
export function createArchive(destination: Destination, now: Date, limits = PART_LIMITS): Archive {
  const leftOutOfPart: Problem[] = [];
  let part = createPartWriter(destination.append, now);
  let number = 1;

  async function endPart(isLast: boolean): Promise<void> {
    const leftOut = leftOutOfPart.splice(0);
    await part.end({ part: number, isLastPart: isLast }, leftOut);
    await destination.take({ number, isLast, bytes: part.measure().bytes, leftOut });
  }

  async function makeRoomFor(record: object, fileSizes: number[] = []): Promise<void> {
    const used = part.measure();
    const textBytes = MOST_BYTES_PER_CHARACTER * JSON.stringify(record).length;
    const fileBytes = fileSizes.reduce((sum, size) => sum + size, 0);
    const fits =
      used.bytes + textBytes + fileBytes <= limits.bytes &&
      used.textBytes + textBytes <= limits.textBytes &&
      used.files + fileSizes.length <= limits.files;
    const holdsNoRecord = used.textBytes === 0;
    if (fits || holdsNoRecord) return;

    await endPart(false);
    part = createPartWriter(destination.append, now);
    number += 1;
  }

  return {
    makeRoomFor,
    add: (path, contents) => part.add(path, contents),
    open: (path) => part.open(path),
    addRecord: (collection, record) => part.addRecord(collection, record),
    leaveOut: (problem) => void leftOutOfPart.push(problem),
    end: () => endPart(true),
  };
}
