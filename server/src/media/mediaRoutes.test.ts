import { randomBytes } from 'node:crypto';
import { rmSync, statSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_MEDIA_BYTES } from '@self-care/domain/api/media';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { buildTestServer } from '../../../test/server/buildTestServer.ts';
import { openTestDatabase } from '../../../test/server/openTestDatabase.ts';
import { aMediaPath, aVaultEntry } from '../../../test/server/records.ts';
import { HALF_BYTES, startUpload } from '../../../test/server/startUpload.ts';
import { filesIn } from '../../../test/server/temporaryFolder.ts';

const db = await openTestDatabase();
let server;
let mediaDir;
let member;
let path;

beforeEach(async () => {
  server = await buildTestServer({ db });
  mediaDir = server.services.mediaDir;
  member = await server.signIn();
  path = aMediaPath(member.userId);
});

async function downloadUrl(path) {
  return (await member.post('/media/downloads', { path })).json().url;
}

async function download(path) {
  return (await member.get(await downloadUrl(path))).rawPayload;
}

function sizesOnDisk() {
  return filesIn(mediaDir).map((name) => statSync(join(mediaDir, name)).size);
}

test('a file of the largest size comes back byte for byte', async () => {
  const content = randomBytes(MAX_MEDIA_BYTES);

  const downloaded = await download(await member.upload(content));

  expect(downloaded.equals(content)).toBe(true);
});

test('a file is stored at its own path, with nothing left beside it', async () => {
  const stored = await member.upload();

  expect(filesIn(mediaDir)).toEqual([stored]);
});

test.each(['application/octet-stream', 'application/json', 'application/x-www-form-urlencoded'])(
  'a file sent as %s is stored unread',
  async (type) => {
    const headers = { ...member.headers, 'content-type': type };
    const url = await member.uploadUrl(path, 3);

    await server.app.inject({ method: 'PUT', url, headers, body: '{%+' });

    expect(String(await download(path))).toBe('{%+');
  },
);

test('a file over 25 MB is refused before it is sent, with the limit named', async () => {
  const response = await member.post('/media/uploads', { path, bytes: MAX_MEDIA_BYTES + 1 });

  expect(response.json()).toEqual({ code: 'tooLarge', message: expect.stringContaining('25 MB') });
});

test('a second upload is accepted, and changes nothing', async () => {
  const url = await member.uploadUrl(path, 5);
  await member.put(url, 'first');

  expect((await member.put(url, 'other')).statusCode).toBe(204);
  expect(String(await download(path))).toBe('first');
});

test('a file that the server holds needs no upload', async () => {
  expect(await member.uploadUrl(await member.upload(), 10)).toBeNull();
});

test('a file that the server does not hold is not found', async () => {
  expect((await member.post('/media/downloads', { path })).json().code).toBe('notFound');
});

test('an expired member still sends and fetches files', async () => {
  await member.buy('expired');

  expect(String(await download(await member.upload('mine')))).toBe('mine');
});

test.each(['/media/uploads', '/media/downloads'])(
  '%s refuses a path that climbs',
  async (route) => {
    const climbing = `users/${member.userId}/../${'a'.repeat(32)}`;

    expect((await member.post(route, { path: climbing, bytes: 1 })).statusCode).toBe(400);
  },
);

describe('a signed URL', () => {
  test('works for ten minutes', async () => {
    const url = await downloadUrl(await member.upload());

    server.passTime({ minutes: 10, seconds: -1 });
    expect((await member.get(url)).statusCode).toBe(200);

    server.passTime({ seconds: 1 });
    expect((await member.get(url)).statusCode).toBe(403);
  });

  test('works on another server', async () => {
    const url = await downloadUrl(await member.upload('shared'));
    const other = await buildTestServer({ db, mediaDir });

    expect((await other.app.inject({ url, headers: member.headers })).body).toBe('shared');
  });

  test.each([
    ['path', (url) => url.replace(/[0-9a-f]{32}&/, `${'0'.repeat(32)}&`), 'abc'],
    ['size', (url) => url.replace('bytes=3', 'bytes=4'), 'abcd'],
    ['expiry', (url) => url.replace('expires=', 'expires=9'), 'abc'],
    ['signature', (url) => url.slice(0, -1), 'abc'],
  ])('is refused with its %s altered', async (_part, alter, content) => {
    const url = alter(await member.uploadUrl(path, 3));

    expect((await member.put(url, content)).statusCode).toBe(403);
    expect(filesIn(mediaDir)).toEqual([]);
  });

  test.each(['ab', 'abcd'])('for three bytes refuses %j', async (content) => {
    expect((await member.put(await member.uploadUrl(path, 3), content)).statusCode).toBe(403);
  });

  test('for an upload cannot download', async () => {
    const url = await member.uploadUrl(path, 3);
    await member.put(url, 'abc');

    expect((await member.get(url)).statusCode).toBe(403);
  });
});

describe('an upload under way', () => {
  test('goes to disk as it arrives, and does not wait in memory', async () => {
    await startUpload(await server.listen(), member);

    await expect.poll(sizesOnDisk).toEqual([HALF_BYTES]);
  });

  test('cannot be downloaded until it is whole', async () => {
    const upload = await startUpload(await server.listen(), member);
    await expect.poll(sizesOnDisk).toEqual([HALF_BYTES]);
    expect(await downloadUrl(upload.path)).toBeUndefined();

    await upload.finish();

    expect(await download(upload.path)).toHaveLength(2 * HALF_BYTES);
  });

  test('may outlast its signed URL, as it does on a slow link', async () => {
    const upload = await startUpload(await server.listen(), member);
    await expect.poll(sizesOnDisk).toEqual([HALF_BYTES]);

    server.passTime({ hours: 2 });

    expect((await upload.finish()).status).toBe(204);
  });

  test('leaves no file and logs no error when it is cut', async () => {
    const answered = Promise.withResolvers();
    const cutServer = await buildTestServer({ db, mediaDir });
    cutServer.app.addHook('onSend', async () => answered.resolve());
    const upload = await startUpload(await cutServer.listen(), member);
    await expect.poll(sizesOnDisk).toEqual([HALF_BYTES]);

    upload.cut();
    await answered.promise;

    expect(filesIn(mediaDir)).toEqual([]);
    expect(cutServer.logLines.filter(({ event }) => event === 'error')).toEqual([]);
  });

  test('does not stand in the way of its own retry', async () => {
    const stalled = await startUpload(await server.listen(), member);
    await expect.poll(sizesOnDisk).toEqual([HALF_BYTES]);

    await member.put(await member.uploadUrl(stalled.path, 5), 'retry');

    expect(String(await download(stalled.path))).toBe('retry');
  });

  test('that fills the disk gets a clear refusal, and leaves no file', async () => {
    await using anyFile = await open(import.meta.filename);
    vi.spyOn(Object.getPrototypeOf(anyFile), 'writeFile').mockImplementation(async (chunks) => {
      await chunks.next();
      await chunks.return();
      throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    });
    const upload = await startUpload(await server.listen(), member);

    expect(await upload.finish()).toEqual({
      status: 507,
      body: { code: 'serverFull', message: expect.stringContaining('run out of space') },
    });
    expect(filesIn(mediaDir)).toEqual([]);
  });
});

describe('a pushed Vault entry', () => {
  test('is stored, and hears which of its files are missing', async () => {
    const entry = aVaultEntry({ mediaPaths: [await member.upload(), path, path] });

    expect(await member.sync([entry])).toMatchObject({ records: [entry], missingMedia: [path] });
  });

  test('hears of a file that the volume lost, when it is pushed again', async () => {
    const lost = await member.upload();
    const entry = aVaultEntry({ mediaPaths: [lost] });
    const { cursor } = await member.sync([entry]);
    rmSync(join(mediaDir, lost));

    expect((await member.sync([entry], cursor)).missingMedia).toEqual([lost]);
  });

  test('is rejected, and learns nothing, if it names another member’s file', async () => {
    const stranger = await server.signIn();

    expect(await stranger.sync([aVaultEntry({ mediaPaths: [path] })])).toMatchObject({
      rejections: [{ index: 0, reason: 'invalid' }],
      missingMedia: [],
    });
  });
});
