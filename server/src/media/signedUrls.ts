import { createHmac, type KeyObject, timingSafeEqual } from 'node:crypto';
import { mediaPath } from '@self-care/domain/records/vaultEntry';
import { addMinutes } from 'date-fns/addMinutes';
import { z } from 'zod';
import { Refusal } from '../http/refusal.ts';
import type { MediaFile } from './mediaVolume.ts';

export const FILE_ROUTE = '/media/file';
const URL_MINUTES = 10;
const REFUSED = 'This link to a file has expired or is not valid. Try again.';

type Method = 'PUT' | 'GET';

const signedQuery = z.object({
  path: mediaPath,
  bytes: z.string(),
  expires: z.string(),
  signature: z.hex().length(64),
});

type Terms = Omit<z.infer<typeof signedQuery>, 'signature'>;

function sign(key: KeyObject, method: Method, { path, bytes, expires }: Terms): Buffer {
  const terms = JSON.stringify([method, path, bytes, expires]);
  return createHmac('sha256', key).update(terms).digest();
}

export function signUrl(key: KeyObject, method: Method, file: MediaFile, now: Date): string {
  const expires = String(addMinutes(now, URL_MINUTES).getTime());
  const terms = { path: file.path, bytes: String(file.bytes), expires };
  const signature = sign(key, method, terms).toString('hex');
  return `${FILE_ROUTE}?${new URLSearchParams({ ...terms, signature })}`;
}

/** Gives the file that a URL's query was signed for, or throws a `Refusal`. */
export function verifyUrl(key: KeyObject, method: Method, query: unknown, now: Date): MediaFile {
  const terms = signedQuery.safeParse(query).data;
  if (!terms) throw new Refusal('mediaRefused', REFUSED);

  const isOurs = timingSafeEqual(sign(key, method, terms), Buffer.from(terms.signature, 'hex'));
  const isLive = now.getTime() < Number(terms.expires);
  if (!isOurs || !isLive) throw new Refusal('mediaRefused', REFUSED);

  return { path: terms.path, bytes: Number(terms.bytes) };
}
