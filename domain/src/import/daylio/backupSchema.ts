import { z } from 'zod';
import { level } from '../../records/moodEntry.ts';
import { optionalList, optionalText } from '../optionalFields.ts';

/** Each item is parsed alone, so that one bad record costs no other. */
export const backup = z.object({
  dayEntries: z.array(z.unknown()),
  customMoods: optionalList(z.unknown()),
  tags: optionalList(z.unknown()),
  assets: optionalList(z.unknown()),
});

export const dayEntry = z.object({
  year: z.int(),
  /** January is 0. */
  month: z.int(),
  day: z.int(),
  /** Old entries have -1 for both. */
  hour: z.int().nullish(),
  minute: z.int().nullish(),
  datetime: z.number().nullable().catch(null),
  mood: z.int(),
  note_title: optionalText,
  note: optionalText,
  tags: optionalList(z.int()),
  assets: optionalList(z.int()),
});

export const customMood = z.object({
  id: z.int(),
  /** Empty for one of Daylio's own five. */
  custom_name: optionalText,
  /** Runs the other way from our levels: 1 is the best. */
  mood_group_id: level,
});

export const tag = z.object({ id: z.int(), name: optionalText });

export const asset = z.object({ id: z.int(), checksum: z.string(), type: z.int() });

export type DayEntry = z.infer<typeof dayEntry>;

export type BackupTables = {
  moods: Map<number, z.infer<typeof customMood>>;
  tags: Map<number, z.infer<typeof tag>>;
  assets: Map<number, z.infer<typeof asset>>;
};
