import type { ImportFile } from '../files/importSource.ts';
import { createMediaFinder } from '../files/mediaFinder.ts';
import type { Imported, ImportedEntry } from '../imported.ts';
import { collectInTurns } from '../inTurns.ts';
import { UNREADABLE_RECORD } from '../problems.ts';
import { createIdMaker } from '../stableIds.ts';
import { journalEntry } from './journalSchema.ts';
import { openJournals } from './openJournals.ts';
import { readEntry } from './readEntry.ts';

const PLACES_LEFT_OUT = {
  place: 'All entries',
  reason: 'Places and weather were left out, because this app doesn’t keep where you were.',
};

export async function readDayOne(files: ImportFile[]): Promise<Imported | null> {
  const { journals, problems } = await openJournals(files);
  if (journals.length === 0) return null;

  const findMedia = createMediaFinder(files);
  const idFor = createIdMaker('dayone');
  const readByUuid = new Map<string, { creationDate: string; text: string }>();
  let hasPlaces = false;

  function readRecord(record: unknown, place: string): ImportedEntry | null {
    const parsed = journalEntry.safeParse(record).data;
    if (!parsed) {
      problems.push({ place, reason: UNREADABLE_RECORD });
      return null;
    }

    const { uuid, creationDate, text } = parsed;
    const earlier = readByUuid.get(uuid);
    const isSecondCopy = earlier?.creationDate === creationDate && earlier.text === text;
    const entry = isSecondCopy ? null : readEntry(parsed, place, findMedia, problems);
    if (!entry) return null;

    if (uuid !== '') readByUuid.set(uuid, { creationDate, text });
    if (parsed.location || parsed.weather) hasPlaces = true;
    return { id: uuid === '' ? idFor(entry.instant, text) : idFor(uuid), ...entry };
  }

  const entries: ImportedEntry[][] = [];
  for (const { name, records } of journals) {
    const where = journals.length > 1 ? ` in ${name}` : '';
    const read = await collectInTurns(records, (record, index) =>
      readRecord(record, `Entry ${index + 1}${where}`),
    );
    entries.push(read);
  }

  if (hasPlaces) problems.push(PLACES_LEFT_OUT);
  return { format: 'dayone', moods: [], entries: entries.flat(), questions: [], problems };
}
