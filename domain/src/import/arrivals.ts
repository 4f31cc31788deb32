import type { PlainRecord } from '../export/format.ts';
import type { MoodEntry } from '../records/moodEntry.ts';
import { blankContent, type EntryContent, type EntryType } from '../vault/entryContent.ts';
import { plainTextOf } from '../vault/richText.ts';
import type { Imported, ImportedEntry } from './imported.ts';
import { collectInTurns } from './inTurns.ts';
import { moodRecordsOf } from './moodRecords.ts';
import { idFromSource, idInAccount } from './sourceIds.ts';

export type ArrivingEntry = Pick<ImportedEntry, 'id' | 'instant' | 'media'> & {
  /** It names no files yet. Those are still in `media`. */
  content: EntryContent;
};

/** A file's contents, whatever its format, as the records that one account would hold. */
export type Arrivals = { records: PlainRecord[]; entries: ArrivingEntry[] };

function typeOf({ text, media }: ImportedEntry): EntryType {
  if (media.length === 0 || plainTextOf(text).trim() !== '') return 'journal';
  return media.some(({ kind }) => kind === 'photo') ? 'photo' : 'voice';
}

function arrivingEntryOf(entry: ImportedEntry, idSecret: string): ArrivingEntry {
  const { id, date, time, instant, title, text, media, own } = entry;
  const content = {
    ...blankContent(typeOf(entry), { localDate: date, localTime: time }),
    title,
    text,
    ...(own ?? { sourceId: id }),
  };
  return { id: idInAccount(idSecret, id, content), instant, content, media };
}

function arrivingMoodOf(id: string, mood: MoodEntry, idSecret: string): PlainRecord {
  const body = { ...mood };
  if (mood.sourceId && mood.vaultEntryId) {
    body.vaultEntryId = idFromSource(idSecret, mood.vaultEntryId);
  }
  return { collection: 'mood_entries', id: idInAccount(idSecret, id, mood), body };
}

/** Every question must have had its answer. */
export async function arrivalsOf(imported: Imported, idSecret: string): Promise<Arrivals> {
  const entries = [...imported.entries];

  const moods = await collectInTurns(imported.moods, ({ mood, ...rest }) => {
    if (mood === null) throw new Error('A mood has no level yet.');
    const { moodEntry, linkedEntry } = moodRecordsOf({ ...rest, mood });
    if (linkedEntry) entries.push(linkedEntry);
    return arrivingMoodOf(rest.id, { ...moodEntry, sourceId: rest.id }, idSecret);
  });
  const ownRecords = await collectInTurns(imported.records ?? [], (record) => {
    if (record.collection !== 'mood_entries') return record;
    return arrivingMoodOf(record.id, record.body, idSecret);
  });

  return {
    records: moods.concat(ownRecords),
    entries: await collectInTurns(entries, (entry) => arrivingEntryOf(entry, idSecret)),
  };
}
