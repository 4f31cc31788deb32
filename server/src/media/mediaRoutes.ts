import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import {
  downloadRequest,
  downloadResponse,
  MAX_MEDIA_BYTES,
  uploadRequest,
  uploadResponse,
} from '@self-care/domain/api/media';
import type { SignedInApp } from '../auth/requireSession.ts';
import { perMinute } from '../http/rateLimits.ts';
import { Refusal } from '../http/refusal.ts';
import { deriveKey } from '../keys/masterKey.ts';
import type { Member } from '../keys/memberKey.ts';
import type { Services } from '../services.ts';
import { ownerOf, storedSize } from './mediaVolume.ts';
import { type MediaServices, receiveFile } from './receiveFile.ts';
import { FILE_ROUTE, signUrl, verifyUrl } from './signedUrls.ts';
import { requireRoomFor } from './storageLimit.ts';

const TOO_LARGE = 'This file is over the 25 MB limit, so it stays on your phone.';
const WRONG_SIZE = 'The upload’s Content-Length is not the size that its link was made for.';

type MediaRouteServices = MediaServices & Pick<Services, 'masterKey' | 'rateLimits'>;

function requireOwner(member: Member, path: string): void {
  if (ownerOf(path) !== member.id) throw new Refusal('mediaRefused', 'That file is not yours.');
}

async function requireStoredSize(mediaDir: string, path: string): Promise<number> {
  const bytes = await storedSize(mediaDir, path);
  if (bytes === null) throw new Refusal('notFound', 'This file isn’t on the server.');
  return bytes;
}

export async function addMediaRoutes(
  app: SignedInApp,
  services: MediaRouteServices,
): Promise<void> {
  const { db, mediaDir, masterKey, now, rateLimits } = services;
  const urlKey = deriveKey(masterKey, 'media URLs');
  // Each route has a count of its own, so a long import cannot shut a member out of the guide.
  const config = { rateLimit: perMinute(rateLimits.general) };

  const uploadSchema = { body: uploadRequest, response: { 200: uploadResponse } };
  app.post('/media/uploads', { schema: uploadSchema, config }, async ({ member, body: file }) => {
    requireOwner(member, file.path);
    if (file.bytes > MAX_MEDIA_BYTES) throw new Refusal('tooLarge', TOO_LARGE);
    if ((await storedSize(mediaDir, file.path)) !== null) return { url: null };

    await requireRoomFor(db, file);
    return { url: signUrl(urlKey, 'PUT', file, now()) };
  });

  const downloadSchema = { body: downloadRequest, response: { 200: downloadResponse } };
  app.post('/media/downloads', { schema: downloadSchema, config }, async ({ member, body }) => {
    requireOwner(member, body.path);
    const bytes = await requireStoredSize(mediaDir, body.path);
    return { url: signUrl(urlKey, 'GET', { path: body.path, bytes }, now()), bytes };
  });

  app.get(FILE_ROUTE, { config }, async ({ member, query }, reply) => {
    const { path } = verifyUrl(urlKey, 'GET', query, now());
    requireOwner(member, path);
    reply.header('content-length', await requireStoredSize(mediaDir, path));
    return reply.type('application/octet-stream').send(createReadStream(join(mediaDir, path)));
  });

  await app.register(async (unparsed: SignedInApp) => {
    unparsed.removeAllContentTypeParsers();
    unparsed.addContentTypeParser('*', async () => undefined);

    unparsed.put(FILE_ROUTE, { config }, async ({ member, query, headers, raw }, reply) => {
      const file = verifyUrl(urlKey, 'PUT', query, now());
      requireOwner(member, file.path);
      // Node ends a body at its stated length, and fails one that falls short.
      const isRightSize = Number(headers['content-length']) === file.bytes;
      if (!isRightSize) throw new Refusal('mediaRefused', WRONG_SIZE);

      await receiveFile(services, file, raw);
      return reply.status(204).send();
    });
  });
}
