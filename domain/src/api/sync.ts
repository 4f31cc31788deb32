import { z } from 'zod';
import { recordId } from '../records/recordId.ts';
import { version } from '../sync/version.ts';

const MB = 1024 * 1024;

export const MAX_SYNC_RECORDS = 500;
export const MAX_SYNC_BYTES = 4 * MB;
/** The records of one page. It leaves room for the rest, even with a rejection for every change. */
export const MAX_PAGE_BYTES = MAX_SYNC_BYTES - 128 * 1024;
/** A Vault entry's envelope, before it is written in base64. */
export const MAX_ENVELOPE_BYTES = MB;
/** A record's body, as JSON. It has room for the largest envelope. */
export const MAX_BODY_BYTES = 1.5 * MB;

/** A record as it travels. Its body is checked separately, by `readRecord`. */
export const rawRecord = z.object({
  collection: z.string().max(60),
  id: recordId,
  version,
  body: z.unknown(),
});

/** `token` names the newest push that the phone has heard of. A restored server won't know it. */
const cursor = z.object({ seq: z.int().min(0), token: z.uuid().nullable() });

/** POST /sync, which stores the changes and answers with the page that follows the cursor. */
export const syncRequest = z.object({
  cursor,
  // Each change is parsed alone, so that one bad record cannot fail the batch.
  changes: z.array(z.unknown()).max(MAX_SYNC_RECORDS),
  /** The most that the page's records should come to. A record that is larger comes alone. */
  pageBytes: z.int().min(1).max(MAX_PAGE_BYTES).default(MAX_PAGE_BYTES),
});

const rejection = z.object({
  /** The change's place in the request. */
  index: z.int(),
  reason: z.enum(['invalid', 'repeated', 'tooLarge', 'storageFull']),
  message: z.string(),
});

/** A record whose copy on the server will not open. Any of what names it may be damaged too. */
const damagedRecord = z.object({
  collection: z.string(),
  id: z.string(),
  version: version.nullable().catch(null),
});

const syncPage = z.object({
  status: z.literal('ok'),
  rejections: z.array(rejection),
  /** Files that the pushed or pulled records name and the server does not hold. */
  missingMedia: z.array(z.string()),
  records: z.array(rawRecord),
  damaged: z.array(damagedRecord),
  cursor,
  hasMore: z.boolean(),
});

export const syncResponse = z.discriminatedUnion('status', [
  syncPage,
  z.object({ status: z.literal('unknownCursor') }),
]);

export type RawRecord = z.infer<typeof rawRecord>;
export type DamagedRecord = z.infer<typeof damagedRecord>;
export type Cursor = z.infer<typeof cursor>;
export type Rejection = z.infer<typeof rejection>;
export type SyncRequest = z.infer<typeof syncRequest>;
export type SyncPage = z.infer<typeof syncPage>;
export type SyncResponse = z.infer<typeof syncResponse>;

export const FIRST_CURSOR: Cursor = { seq: 0, token: null };
