import { downloadResponse, uploadResponse } from '@self-care/domain/api/media';
import type { Files } from '../device/files/files';
import type { Api } from './api';
import { RefusedError, UnreachableError } from './apiErrors';

const DONE = [200, 204];
/** An expired URL, a file that has gone, or an account that has filled. Asking again tells which. */
const REFUSED = [403, 404, 413];

/** `path` is the file's name on the server, and `place` is where it lies on this phone. */
type MediaFile = { path: string; place: string };

/** `transfer` asks for a signed URL and uses it. A refusal gets one more try, with a fresh URL. */
async function transferWithRetry(transfer: () => Promise<number>): Promise<void> {
  let status = await transfer();
  if (REFUSED.includes(status)) status = await transfer();

  if (REFUSED.includes(status))
    throw new RefusedError('mediaRefused', 'The server refused a file.');
  if (!DONE.includes(status)) throw new UnreachableError();
}

export function uploadFile(
  api: Api,
  files: Files,
  { path, place, bytes }: MediaFile & { bytes: number },
): Promise<void> {
  return transferWithRetry(async () => {
    const body = { path, bytes };
    const signed = await api.json({ method: 'POST', path: '/media/uploads', body }, uploadResponse);
    // The server holds it already.
    if (signed.url === null) return 204;
    const { url, headers } = api.addressOf(signed.url);
    return files.upload(place, url, headers);
  });
}

export function downloadFile(api: Api, files: Files, { path, place }: MediaFile): Promise<void> {
  return transferWithRetry(async () => {
    const call = { method: 'POST', path: '/media/downloads', body: { path } } as const;
    const signed = await api.json(call, downloadResponse);
    const { url, headers } = api.addressOf(signed.url);
    return files.download(url, place, headers);
  });
}
