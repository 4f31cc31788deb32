import { parseISO } from 'date-fns/parseISO';
import {
  type Level,
  MAX_NOTE_LENGTH,
  MAX_TAG_LENGTH,
  MAX_TAGS,
  type MoodEntry,
} from '../records/moodEntry.ts';
import { textUpTo } from '../text.ts';
import { richTextOf } from '../vault/richText.ts';
import { defaultLevelOf } from './daylio/moodNames.ts';
import type { ImportedEntry, ImportedMood } from './imported.ts';
import { linkedSourceIdOf } from './sourceIds.ts';

type FittedMood = { note: string; tags: string[]; linkedEntry: ImportedEntry | null };

const shortNote = textUpTo(MAX_NOTE_LENGTH);
const shortTag = textUpTo(MAX_TAG_LENGTH);

/** Both still go by their source ids. */
export function moodRecordsOf(mood: ImportedMood & { mood: Level }): {
  moodEntry: MoodEntry;
  linkedEntry: ImportedEntry | null;
} {
  const { note, tags, linkedEntry } = fitMood(mood);
  // As for a back-dated mood, the phone's zone stands in. The instant only puts moods in order.
  const loggedAt = mood.instant ?? parseISO(`${mood.date}T${mood.time ?? '00:00'}`).toISOString();

  const moodEntry: MoodEntry = {
    loggedAt,
    localDate: mood.date,
    localTime: mood.time,
    mood: mood.mood,
    energy: null,
    tags,
    note,
  };
  if (linkedEntry) moodEntry.vaultEntryId = linkedEntry.id;
  return { moodEntry, linkedEntry };
}

/** Keeps on the mood what fits there. If anything does not, an entry holds all of it, uncut. */
export function fitMood(mood: ImportedMood): FittedMood {
  const writing = joinLines(mood.title, mood.note, mood.scales);
  const note = shortNote.safeParse(writing).data ?? '';

  const allTags = withOwnMoodName(mood);
  const tags = allTags.filter((tag) => shortTag.safeParse(tag).success).slice(0, MAX_TAGS);
  const tagLine = tags.length < allTags.length ? describeTags(allTags) : '';

  const allFits = note === writing && tagLine === '' && mood.media.length === 0;
  if (allFits) return { note, tags, linkedEntry: null };

  const { date, time, instant, title, media } = mood;
  const id = linkedSourceIdOf(mood.id);
  const text = richTextOf(joinLines(mood.note, mood.scales, tagLine));
  return { note, tags, linkedEntry: { id, date, time, instant, title, text, media } };
}

export function describeTags(tags: string[]): string {
  return `Tags: ${tags.join(', ')}`;
}

/** The member's own word for a mood says more than its level does, so it becomes a tag. */
function withOwnMoodName({ moodName, tags }: ImportedMood): string[] {
  const ownName = defaultLevelOf(moodName) === null ? [moodName] : [];
  return [...new Set([...ownName, ...tags])];
}

function joinLines(...lines: string[]): string {
  return lines.filter((line) => line !== '').join('\n');
}
