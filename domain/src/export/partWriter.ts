import { strToU8 } from 'fflate';
import type { Problem } from '../import/imported.ts';
import type { CollectionName } from '../records/collections.ts';
import { FORMAT, FORMAT_VERSION, type Manifest, MANIFEST_NAME, RECORDS_FOLDER } from './format.ts';
import { LEFT_OUT_NAME, leftOutText, READ_ME_NAME, readMeText } from './readMe.ts';
import { createZipWriter, type ZipWriter } from './zipWriter.ts';

/** Small enough that parsing one never holds up a tap. */
const RECORD_FILE_BYTES = 512 * 1024;

export type PartSize = { bytes: number; files: number; textBytes: number };

export type PartWriter = Pick<ZipWriter, 'add' | 'open'> & {
  /** `textBytes` counts the records, which are the text that an import reads. */
  measure(): PartSize;
  addRecord(collection: CollectionName, record: object): Promise<void>;
  end(place: Pick<Manifest, 'part' | 'isLastPart'>, leftOut: Problem[]): Promise<void>;
};

/** One zip that imports by itself. */
export function createPartWriter(
  append: (bytes: Uint8Array) => Promise<void>,
  now: Date,
): PartWriter {
  const zip = createZipWriter(append, now);
  const fileCounts = new Map<string, number>();
  let waiting = { collection: '', lines: [] as string[], bytes: 0 };
  let textBytes = 0;

  async function writeWaitingRecords(): Promise<void> {
    const { collection, lines } = waiting;
    if (lines.length === 0) return;
    const number = (fileCounts.get(collection) ?? 0) + 1;
    fileCounts.set(collection, number);
    await zip.add(`${RECORDS_FOLDER}/${collection}-${number}.json`, `[\n${lines.join(',\n')}\n]\n`);
  }

  return {
    add: zip.add,
    open: zip.open,
    measure: () => ({ ...zip.measure(), textBytes }),
    async addRecord(collection, record) {
      if (collection !== waiting.collection || waiting.bytes >= RECORD_FILE_BYTES) {
        await writeWaitingRecords();
        waiting = { collection, lines: [], bytes: 0 };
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
