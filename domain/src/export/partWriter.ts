import { strToU8 } from 'fflate';
import type { Problem } from '../import/imported.ts';
import {
  FORMAT,
  FORMAT_VERSION,
  type Manifest,
  MANIFEST_NAME,
  RECORDS_FOLDER,
  type TableName,
} from './format.ts';
import { LEFT_OUT_NAME, leftOutText, READ_ME_NAME, readMeText } from './readMe.ts';
import { createZipWriter, type ZipWriter } from './zipWriter.ts';

/** Small enough that parsing one never holds up a tap. */
const RECORD_FILE_BYTES = 512 * 1024;

export type PartSize = { bytes: number; files: number; textBytes: number };

export type PartWriter = Pick<ZipWriter, 'add' | 'open'> & {
  /** `textBytes` counts the records, which are the text that an import reads. */
  measure(): PartSize;
  addRecord(table: TableName, record: object): Promise<void>;
  end(place: Pick<Manifest, 'part' | 'isLastPart'>, leftOut: Problem[]): Promise<void>;
};

/** One zip that imports by itself. */
export function createPartWriter(
  append: (bytes: Uint8Array) => Promise<void>,
  now: Date,
): PartWriter {
  const zip = createZipWriter(append, now);
  const fileCounts = new Map<string, number>();
  let waiting = { table: '', lines: [] as string[], bytes: 0 };
  let textBytes = 0;

  async function writeWaitingRecords(): Promise<void> {
    const { table, lines } = waiting;
    if (lines.length === 0) return;
    const number = (fileCounts.get(table) ?? 0) + 1;
    fileCounts.set(table, number);
    await zip.add(`${RECORDS_FOLDER}/${table}-${number}.json`, `[\n${lines.join(',\n')}\n]\n`);
  }

  return {
    add: zip.add,
    open: zip.open,
    measure: () => ({ ...zip.measure(), textBytes }),
    async addRecord(table, record) {
      if (table !== waiting.table || waiting.bytes >= RECORD_FILE_BYTES) {
        await writeWaitingRecords();
        waiting = { table, lines: [], bytes: 0 };
      }
      const line = JSON.stringify(record);
      const bytes = strToU8(`${line},\n`).length;
      waiting.lines.push(line);
      waiting.bytes += bytes;
      textBytes += bytes;
    },
    async end(place, leftOut) {
      const manifest: Manifest = {
        format: FORMAT,
        version: FORMAT_VERSION,
        exportedAt: now.toISOString(),
        ...place,
        leftOutCount: leftOut.length,
      };
      await writeWaitingRecords();
      if (leftOut.length > 0) await zip.add(LEFT_OUT_NAME, leftOutText(leftOut));
      await zip.add(READ_ME_NAME, readMeText(manifest));
      await zip.add(MANIFEST_NAME, `${JSON.stringify(manifest, null, 2)}\n`);
      await zip.end();
    },
  };
}
