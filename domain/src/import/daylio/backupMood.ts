import { calendarDate, clockTime } from '../calendar.ts';
import type { MediaFinder } from '../files/mediaFinder.ts';
import type { ImportedMedia, Problem, Report, When } from '../imported.ts';
import { entryReporter, UNREADABLE_DATE, UNREADABLE_RECORD, UNREADABLE_TIME } from '../problems.ts';
import { type BackupTables, type DayEntry, dayEntry } from './backupSchema.ts';
import type { DaylioMood } from './moodIds.ts';
import { defaultNameOf } from './moodNames.ts';
import { noteTextOf } from './noteText.ts';

type Backup = BackupTables & { findMedia: MediaFinder; problems: Problem[] };

const LEVEL_OF_GROUP = { 1: 5, 2: 4, 3: 3, 4: 2, 5: 1 } as const;
const KIND_OF_ASSET: Record<number, ImportedMedia['kind']> = { 1: 'photo', 2: 'recording' };
const NO_TIME = -1;
const WIDEST_ZONE_OFFSET_MS = 15 * 60 * 60 * 1000;

export function readBackupMood(record: unknown, index: number, backup: Backup): DaylioMood | null {
  const entry = dayEntry.safeParse(record).data;
  const date = entry ? calendarDate(entry.year, entry.month + 1, entry.day) : null;
  const report = entryReporter(backup.problems, `Entry ${index + 1}`, date);
  if (!entry || date === null) {
    report(entry ? UNREADABLE_DATE : UNREADABLE_RECORD);
    return null;
  }

  const named = backup.moods.get(entry.mood);
  if (!named) {
    report('It was left out, because its mood is missing from the backup.');
    return null;
  }

  const mood = LEVEL_OF_GROUP[named.mood_group_id];
  return {
    ...readWhen(entry, date, report),
    mood,
    moodName: named.custom_name || defaultNameOf(mood),
    tags: entry.tags.flatMap((id) => readTag(id, backup, report) ?? []),
    title: entry.note_title,
    note: noteTextOf(entry.note),
    scales: '',
    media: entry.assets.flatMap((id) => readAsset(id, backup, report) ?? []),
  };
}

function readWhen({ hour, minute, datetime }: DayEntry, date: string, report: Report): When {
  const time = clockTime(hour ?? NO_TIME, minute ?? NO_TIME);
  if (time === null && (hour ?? NO_TIME) !== NO_TIME) report(UNREADABLE_TIME);
  if (time === null || datetime === null) return { date, time, instant: null };

  // The calendar fields are what the member saw. An instant that fits them in no zone is wrong.
  const agrees = Math.abs(datetime - Date.parse(`${date}T${time}:00Z`)) < WIDEST_ZONE_OFFSET_MS;
  return { date, time, instant: agrees ? new Date(datetime).toISOString() : null };
}

function readTag(id: number, backup: Backup, report: Report): string | null {
  const name = backup.tags.get(id)?.name;
  if (name) return name;
  report('An activity was left out, because its name is missing from the backup.');
  return null;
}

function readAsset(id: number, backup: Backup, report: Report): ImportedMedia | null {
  const asset = backup.assets.get(id);
  const kind = asset && KIND_OF_ASSET[asset.type];
  if (kind) return backup.findMedia({ kind, checksum: asset.checksum, seconds: null }, report);
  report('An attachment was left out, because the backup doesn’t list it as a photo or recording.');
  return null;
}
