import { z } from 'zod';
import { listUpTo } from '../listUpTo.ts';
import { instant } from '../localTime.ts';
import { recordId } from './recordId.ts';

/** `users/{uid}/{entryId}/{n}`, where `n` is random. */
export const mediaPath = z
  .string()
  .regex(/^users\/[0-9a-f-]{36}\/[A-Za-z0-9-]{1,120}\/[0-9a-f]{32}$/, 'Not a media path');

/** Title, type, text and lesson tag are all inside the envelope, which the server cannot open. */
export const vaultEntry = z.strictObject({
  /** The id that the envelope is bound to. A conflict copy keeps its original's. */
  originalId: recordId,
  createdAt: instant,
  envelope: z.string(),
  mediaPaths: listUpTo(2000, mediaPath),
});
