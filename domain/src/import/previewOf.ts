import type { PlainRecord } from '../export/format.ts';
import { plainTextOf } from '../vault/richText.ts';
import type { Imported, ImportedEntry } from './imported.ts';
import { fitMood } from './moodRecords.ts';

/** What was read, as plain data. Long notes and photos show in the entries that will hold them. */
export function previewOf(imported: Imported): object {
  const entries = [...imported.entries];
  const moods = imported.moods.map((read) => {
    const { date, time, mood, moodName, tags } = read;
    const { note, linkedEntry } = fitMood(read);
    if (linkedEntry) entries.push(linkedEntry);
    return { date, time, mood, moodName, tags, note };
  });

  const { format, questions, problems, records, phoneOnly } = imported;
  const preview = { format, moods, entries: entries.map(previewEntry), questions, problems };
  return records ? { ...preview, ...previewRecords(records), phoneOnly } : preview;
}

/** Our own moods have a level and no name. */
function previewRecords(records: PlainRecord[]): object {
  const moods = records
    .filter((record) => record.collection === 'mood_entries')
    .sort((a, b) => Date.parse(b.body.loggedAt) - Date.parse(a.body.loggedAt))
    .map(({ body: { localDate: date, localTime: time, mood, tags, note } }) => {
      return { date, time, mood, moodName: String(mood), tags, note };
    });
  return { moods, records: records.filter(({ collection }) => collection !== 'mood_entries') };
}

function previewEntry({ date, time, title, text, media }: ImportedEntry): object {
  const files = media.map(({ kind, name, size }) => ({ kind, name, size }));
  return { date, time, title, text: plainTextOf(text), media: files };
}
