import { z } from 'zod';
import { contentId } from '../content/moduleSchema.ts';

// What is the member's own, yet never syncs. An export is its only way to another phone.

/** The rest of `phone_state` is the phone's own working state, such as how far sync has got. */
export const phoneValue = z.discriminatedUnion('name', [
  z.strictObject({ name: z.literal('bringUp'), value: z.string().min(1) }),
  z.strictObject({ name: z.literal('guideDraft'), value: z.string().min(1) }),
  z.strictObject({ name: z.literal('prefersOwnPace'), value: z.boolean() }),
]);

export const readingPlace = z.strictObject({ lessonId: contentId, share: z.number() });

export type PhoneValue = z.infer<typeof phoneValue>;
export type ReadingPlace = z.infer<typeof readingPlace>;
export type PhoneOnly = { values: PhoneValue[]; places: ReadingPlace[] };
