import { File } from 'expo-file-system';
import { UnreachableError } from '../../api/apiErrors';
import { createWhole, fileAt } from './disk';

/** The library tells a refusal and a full disk from a lost connection only in its message. */
const REFUSED = /response has status:? (\d{3})/;
const DISK_FULL = /no space left|enough space/i;

export type RequestHeaders = Record<string, string>;

export async function upload(path: string, url: string, headers: RequestHeaders): Promise<number> {
  const file = fileAt(path);
  if (!file.exists) throw new Error('There is no such file to upload.');
  try {
    const { status } = await file.upload(url, {
      httpMethod: 'PUT',
      headers: { ...headers, 'content-type': 'application/octet-stream' },
      // A background session would wait for a connection, long past the life of a signed URL.
      sessionType: 'foreground',
    });
    return status;
  } catch {
    throw new UnreachableError();
  }
}

export async function download(
  url: string,
  path: string,
  headers: RequestHeaders = {},
): Promise<number> {
  try {
    await createWhole(path, (draft) => File.downloadFileAsync(url, draft, { headers }));
    return 200;
  } catch (error) {
    const status = REFUSED.exec(String(error))?.[1];
    if (status) return Number(status);
    throw DISK_FULL.test(String(error)) ? error : new UnreachableError();
  }
}
