import { z } from 'zod';
import { localDate, localTime } from '../localTime.ts';
import { recordId } from '../records/recordId.ts';
import { mediaPath } from '../records/vaultEntry.ts';
import { richText, richTextOf } from './richText.ts';

const storedPhoto = z.strictObject({
  path: mediaPath,
  thumbnailPath: mediaPath,
  width: z.number(),
  height: z.number(),
});

/** An imported recording may not say how long it is. */
const storedRecording = z.strictObject({ path: mediaPath, seconds: z.number().nullable() });

const lessonTag = z.strictObject({
  id: z.string(),
  /** As they were given in the lesson. The entry's text starts out as a copy of them. */
  answers: z.array(z.strictObject({ label: z.string(), text: z.string() })),
  isEditedInVault: z.boolean(),
});

/** What an entry's envelope holds. It is strict, so an older app cannot drop a newer one's field. */
export const entryContent = z.strictObject({
  type: z.enum(['journal', 'letter', 'voice', 'photo']),
  localDate,
  /** An imported entry may have no time of day. */
  localTime: localTime.nullable(),
  title: z.string(),
  text: richText,
  photos: z.array(storedPhoto),
  recordings: z.array(storedRecording),
  lesson: lessonTag.nullable(),
  /** Its id in the app that it was imported from, which its own id is derived from. */
  sourceId: recordId.optional(),
});

export type EntryContent = z.infer<typeof entryContent>;
export type EntryType = EntryContent['type'];
export type StoredPhoto = z.infer<typeof storedPhoto>;
export type StoredRecording = z.infer<typeof storedRecording>;

export function blankContent(
  type: EntryType,
  { localDate, localTime }: Pick<EntryContent, 'localDate' | 'localTime'>,
): EntryContent {
  const text = richTextOf('');
  return { type, localDate, localTime, title: '', text, photos: [], recordings: [], lesson: null };
}

export function mediaPathsOf({ photos, recordings }: EntryContent): string[] {
  return [
    ...photos.flatMap(({ path, thumbnailPath }) => [thumbnailPath, path]),
    ...recordings.map(({ path }) => path),
  ];
}

/** A letter is unsent for good. Nothing of it is shared, nor offered for a clinician. */
export function canShare({ type }: EntryContent): boolean {
  return type !== 'letter';
}
