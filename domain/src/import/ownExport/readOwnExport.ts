import {
  type Manifest,
  plainCollections,
  type PlainRecord,
  type TableName,
} from '../../export/format.ts';
import { phoneValue, readingPlace } from '../../export/phoneOnly.ts';
import { LEFT_OUT_NAME } from '../../export/readMe.ts';
import { DAMAGED, type ImportFile } from '../files/importSource.ts';
import { parseJson, readText } from '../files/readText.ts';
import type { Imported, Problem } from '../imported.ts';
import { ImportError, LostSourceError } from '../importError.ts';
import { collectInTurns } from '../inTurns.ts';
import { UNREADABLE_RECORD } from '../problems.ts';
import { openExport } from './openExport.ts';
import { readOwnEntry } from './ownEntry.ts';
import { readOwnRecord } from './ownRecord.ts';

/** A file that will not open is a line in the report, and costs no other file. */
async function itemsIn(file: ImportFile, problems: Problem[]): Promise<unknown[]> {
  try {
    const items = await parseJson(await readText(file));
    if (!Array.isArray(items)) throw new ImportError(DAMAGED);
    return items;
  } catch (error) {
    if (!(error instanceof ImportError) || error instanceof LostSourceError) throw error;
    problems.push({ place: file.name, reason: error.message });
    return [];
  }
}

async function readFiles<Item>(
  files: ImportFile[],
  problems: Problem[],
  readItem: (item: unknown) => Item | null,
): Promise<Item[]> {
  const items: Item[][] = [];
  for (const file of files) {
    const readOrReport = (item: unknown, index: number) => {
      const read = readItem(item);
      const place = `Record ${index + 1} in ${file.name}`;
      if (!read) problems.push({ place, reason: UNREADABLE_RECORD });
      return read;
    };
    items.push(await collectInTurns(await itemsIn(file, problems), readOrReport));
  }
  return items.flat();
}

function gapsOf({ part, isLastPart, leftOutCount }: Manifest): Problem[] {
  const gaps: Problem[] = [];
  if (part > 1 || !isLastPart) {
    const reason = 'This export came in parts. Import each of them, in any order.';
    gaps.push({ place: `This is part ${part}`, reason });
  }
  if (leftOutCount > 0) {
    const reason = `It may not hold everything. “${LEFT_OUT_NAME}” in the zip says why.`;
    gaps.push({ place: 'The export itself', reason });
  }
  return gaps;
}

export async function readOwnExport(files: ImportFile[]): Promise<Imported | null> {
  const opened = await openExport(files);
  if (!opened) return null;
  const problems = gapsOf(opened);

  const readTable = <Item>(table: TableName, readItem: (item: unknown) => Item | null) =>
    readFiles(opened.recordFilesOf(table), problems, readItem);

  const records: PlainRecord[][] = [];
  for (const collection of plainCollections) {
    records.push(await readTable(collection, (item) => readOwnRecord(collection, item)));
  }
  const entries = await readTable('vault_entries', (item) =>
    readOwnEntry(item, opened.fileAt, problems),
  );
  const phoneOnly = {
    values: await readTable('phone_state', (item) => phoneValue.safeParse(item).data ?? null),
    places: await readTable('reading_places', (item) => readingPlace.safeParse(item).data ?? null),
  };

  return {
    format: 'self-care',
    moods: [],
    records: records.flat(),
    phoneOnly,
    entries,
    questions: [],
    problems,
  };
}
