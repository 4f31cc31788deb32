import { z } from 'zod';
import { listUpTo } from '../listUpTo.ts';
import { instant, localDate, localTime } from '../localTime.ts';
import { textUpTo } from '../text.ts';
import { recordId } from './recordId.ts';

export const MAX_NOTE_LENGTH = 280;
export const MAX_TAG_LENGTH = 60;
export const MAX_TAGS = 200;

export const level = z.literal([1, 2, 3, 4, 5]);

export const moodEntry = z.strictObject({
  loggedAt: instant,
  localDate,
  /** An imported mood may have no time of day. */
  localTime: localTime.nullable(),
  mood: level,
  energy: level.nullable(),
  tags: listUpTo(MAX_TAGS, textUpTo(MAX_TAG_LENGTH).min(1)),
  note: textUpTo(MAX_NOTE_LENGTH),
  /** Holds what an imported mood had beyond a short note. */
  vaultEntryId: recordId.optional(),
  /** Its id in the app that it was imported from, which its own id is derived from. */
  sourceId: recordId.optional(),
});

export type Level = z.infer<typeof level>;
export type MoodEntry = z.infer<typeof moodEntry>;
