import { strFromU8, strToU8, zipSync } from 'fflate';
import type { ImportSource } from './files/importSource.ts';
import type { Answers, Imported } from './imported.ts';
import { readImport } from './readImport.ts';

// Builds the small exports that the tests read.

type Contents = string | Uint8Array;
type Files = Record<string, Contents>;

export const CSV_HEADER = 'full_date,date,weekday,time,mood,activities,note_title,note';

function bytesOf(contents: Contents): Uint8Array {
  return typeof contents === 'string' ? strToU8(contents) : contents;
}

export function sourceOf(contents: Contents): ImportSource {
  const bytes = bytesOf(contents);
  return { size: bytes.length, read: async (at, length) => bytes.slice(at, at + length) };
}

export function read(contents: Contents, answers?: Answers): Promise<Imported> {
  return readImport(sourceOf(contents), answers);
}

export function zipOf(files: Files, level: 0 | 6 = 6): Uint8Array {
  const members = Object.entries(files).map(([path, contents]) => [path, bytesOf(contents)]);
  return zipSync(Object.fromEntries(members), { level, mtime: '2024-03-05T12:00' });
}

export function csvOf(...rows: string[]): string {
  return [CSV_HEADER, ...rows].join('\n');
}

/** Unless it says otherwise, each entry is "good" at 21:30 on 5 March 2024, in Berlin. */
export function backupTextOf(entries: object[]): string {
  const when = { year: 2024, month: 2, day: 5, hour: 21, minute: 30 };
  const datetime = Date.parse('2024-03-05T20:30:15Z');
  const json = JSON.stringify({
    customMoods: [
      ...[1, 2, 3, 4, 5].map((id) => ({ id, custom_name: '', mood_group_id: id })),
      { id: 6, custom_name: 'Solid', mood_group_id: 2 },
    ],
    tags: [{ id: 1, name: 'work' }],
    assets: [
      { id: 1, checksum: 'aaa', type: 1 },
      { id: 2, checksum: 'bbb', type: 2 },
    ],
    dayEntries: entries.map((entry) => ({ ...when, datetime, mood: 2, ...entry })),
  });
  return btoa(strFromU8(strToU8(json), true));
}

export function backupOf(entries: object[], media: Files = {}): Uint8Array {
  return zipOf({ 'backup.daylio': backupTextOf(entries), ...media });
}

/** Unless it says otherwise, each entry is from 21:30 on 5 March 2024, in Berlin. */
export function journalOf(...entries: object[]): string {
  const when = { creationDate: '2024-03-05T20:30:00Z', timeZone: 'Europe/Berlin' };
  return JSON.stringify({
    metadata: { version: '1.0' },
    entries: entries.map((entry, index) => ({ uuid: `UUID${index}`, ...when, ...entry })),
  });
}
