import { readDaylioBackup } from './daylio/readDaylioBackup.ts';
import { readDaylioCsv } from './daylioCsv/readDaylioCsv.ts';
import { readDayOne } from './dayOne/readDayOne.ts';
import type { ImportFile, ImportSource } from './files/importSource.ts';
import { listFiles } from './files/listFiles.ts';
import { explainUnknownFiles } from './files/wrongFile.ts';
import type { Answers, Imported } from './imported.ts';
import { ImportError } from './importError.ts';
import { withLevels } from './moodLevels.ts';
import { readOwnExport } from './ownExport/readOwnExport.ts';

/** Gives null for files that are not in its format. */
type Reader = (files: ImportFile[], answers: Answers) => Promise<Imported | null>;

/** The first to recognise the files reads them, so the most particular format goes first. */
const READERS: Reader[] = [readOwnExport, readDaylioBackup, readDayOne, readDaylioCsv];

/** Reads all but the media, and saves nothing. Call it again with answers to its questions. */
export async function readImport(source: ImportSource, answers: Answers = {}): Promise<Imported> {
  const files = await listFiles(source);

  for (const read of READERS) {
    const imported = await read(files, answers);
    if (imported === null) continue;
    const { moods, entries, records = [] } = imported;
    if (moods.length + entries.length + records.length > 0) return withLevels(imported, answers);
    throw new ImportError(explainNothingRead(imported));
  }
  throw new ImportError(explainUnknownFiles(files));
}

function explainNothingRead({ problems: [first] }: Imported): string {
  if (!first) return 'This export has no moods or entries in it.';
  const example = `${first.place}: ${first.reason.replace(/\.$/, '')}`;
  return `Nothing in this file could be read (${example}).`;
}
