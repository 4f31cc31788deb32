import { z } from 'zod';
import { mediaPath } from '../records/vaultEntry.ts';

/** One file, once encrypted. */
export const MAX_MEDIA_BYTES = 25 * 1024 * 1024;

/**
 * A path to put after the server's address. It works for 10 minutes, for one method, file and
 * size, and only together with the member's Bearer token. On a 403, ask for one fresh URL.
 */
const signedUrl = z.string().startsWith('/');

/** POST /media/uploads. It refuses with `tooLarge` or `storageFull`, and so may the PUT. */
export const uploadRequest = z.object({ path: mediaPath, bytes: z.int().min(1) });

/**
 * PUT the bare file to `url`, with a Content-Length, and expect 204. Sending it twice is harmless.
 * `url` is null when the server already holds the file.
 */
export const uploadResponse = z.object({ url: signedUrl.nullable() });

/** POST /media/downloads. It refuses with `notFound` when the server does not hold the file. */
export const downloadRequest = z.object({ path: mediaPath });

/** GET the file from `url`. */
export const downloadResponse = z.object({ url: signedUrl, bytes: z.int() });
