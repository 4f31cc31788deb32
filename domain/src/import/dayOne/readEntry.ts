import type { MediaFinder } from '../files/mediaFinder.ts';
import type { ImportedEntry, Problem } from '../imported.ts';
import { entryReporter, UNREADABLE_DATE } from '../problems.ts';
import { readEntryMedia } from './entryMedia.ts';
import { readEntryText } from './entryText.ts';
import type { JournalEntry } from './journalSchema.ts';
import { readInstant, wallClockIn, wallClockInUtc } from './wallClock.ts';

const UNKNOWN_ZONE =
  'It was kept without a time of day, and may be a day out, because its time zone is unknown.';

export function readEntry(
  entry: JournalEntry,
  place: string,
  findMedia: MediaFinder,
  problems: Problem[],
): Omit<ImportedEntry, 'id'> | null {
  const instant = readInstant(entry.creationDate);
  if (!instant) {
    problems.push({ place, reason: UNREADABLE_DATE });
    return null;
  }

  const wallClock = wallClockIn(entry.timeZone, instant);
  const { date } = wallClock ?? wallClockInUtc(instant);
  const report = entryReporter(problems, place, date);
  if (!wallClock) report(UNKNOWN_ZONE);

  return {
    date,
    time: wallClock && !entry.isAllDay ? wallClock.time : null,
    instant: instant.toISOString(),
    ...readEntryText(entry, report),
    media: readEntryMedia(entry, findMedia, report),
  };
}
