import { localStampOf } from '@self-care/domain/localTime';
import { type MoodEntry, moodEntry } from '@self-care/domain/records/moodEntry';
import { parseISO } from 'date-fns/parseISO';
import { formatTime, readTypedTime } from '../../clockTime';
import { withWord } from '../../ui/choices';

export type MoodDraft = MoodEntry & { typedTime: string; typedTag: string };

/** With neither, a note or tag is too long, which its own field says. */
type Reading = { entry?: MoodEntry; timeProblem?: string };

export function draftOf(entry: MoodEntry, uses24HourClock: boolean): MoodDraft {
  const typedTime = entry.localTime === null ? '' : formatTime(entry.localTime, uses24HourClock);
  return { ...entry, typedTime, typedTag: '' };
}

export function readDraft(
  draft: MoodDraft,
  original: MoodEntry,
  now: Date,
  uses24HourClock: boolean,
): Reading {
  const { typedTime, typedTag, ...entry } = draft;
  entry.tags = withWord(entry.tags, typedTag, []);
  entry.note = entry.note.trim();

  if (typedTime.trim() !== '' || original.localTime !== null) {
    const { localTime, problem } = readTypedTime(typedTime, uses24HourClock);
    if (problem !== undefined) return { timeProblem: problem };
    entry.localTime = localTime;
  }

  // An untouched date and time keep their instant, even when edited from another zone.
  const isMoved = entry.localDate !== original.localDate || entry.localTime !== original.localTime;
  if (isMoved) {
    const moment = `${entry.localDate}T${entry.localTime ?? '00:00'}`;
    const present = localStampOf(now);
    if (moment > `${present.localDate}T${present.localTime}`)
      return { timeProblem: 'That time is still to come.' };
    entry.loggedAt = parseISO(moment).toISOString();
  }
  return { entry: moodEntry.safeParse(entry).data };
}
