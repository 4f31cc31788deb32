import { MAX_SYNC_RECORDS } from '@self-care/domain/api/sync';
import { expect, test } from 'vitest';
import { textOf } from '../../../test/fakes/bytes';
import { moodNoted } from '../../../test/support/moods';
import { ownServerFor } from '../../../test/support/ownServer';
import { realFetch, serverUrl } from '../../../test/support/sharedServer';
import { notesOn } from '../../../test/support/twoPhones';
import {
  addEntry,
  phoneWithVault,
  recoveredPhone,
  rewrite,
  syncedPhone,
  syncStateOf,
  textsOn,
} from '../../../test/support/vault';
import { entriesInFlight } from '../db/entriesInFlight';
import { retryRecord } from '../db/writeRecords';
import { findEntry } from '../features/vault/entries/readEntries';
import { deleteEntry } from '../features/vault/entries/writeEntries';
import { keepPhotos } from '../features/vault/media/keepMedia';
import { readMedia } from '../features/vault/media/readMedia';
import { runSync } from './runSync';
import { isEverythingSynced } from './syncStorage';

const cutOff = () => Promise.reject(new Error('The connection was lost.'));

async function phoneWithMemo() {
  const phone = await phoneWithVault();
  const memo = await addEntry(phone, { recordings: ['my voice'] });
  return { phone, memo, id: memo.id, path: memo.mediaPaths[0] };
}

function countRequests({ network }, path) {
  return network.requests.filter((request) => request.path === path).length;
}

function refuseUploads({ network }, times) {
  let refused = 0;
  network.intercept('/media/file', (send) =>
    refused++ < times ? new Response(null, { status: 403 }) : send(),
  );
}

function setAccountFull({ email }, isFull) {
  const headers = { 'content-type': 'application/json' };
  return realFetch(`${serverUrl()}/test/storage`, {
    method: 'POST',
    headers,
    body: JSON.stringify({ email, isFull }),
  });
}

test('no file leaves the phone before the phrase is confirmed', async () => {
  const phone = await syncedPhone();
  await addEntry(phone, { recordings: ['my voice'] });

  await phone.sync();

  expect(countRequests(phone, '/media/uploads')).toBe(0);
});

test('an entry is not pushed ahead of its file', async () => {
  const { phone } = await phoneWithMemo();
  phone.network.intercept('/media/file', cutOff);

  await expect(phone.sync()).rejects.toThrow();

  expect(await textsOn(await syncedPhone(phone))).toEqual([]);
});

test('an entry that gains a photo while it is in the queue waits for that photo', async () => {
  const phone = await phoneWithVault();
  const entry = await addEntry(phone);
  for (let n = 0; n < MAX_SYNC_RECORDS; n++)
    await phone.save('mood_entries', `ahead-${n}`, moodNoted(''));
  const stop = phone.network.intercept('/sync', async (send) => {
    stop();
    await keepPhotos(phone.vault, entry, await phone.photos.choose(1));
    return send();
  });

  await runSync(phone, phone.files);

  expect(await textsOn(await syncedPhone(phone))).toEqual([]);
});

test('an entry is syncing while its file is on the way, and no longer', async () => {
  const { phone, id } = await phoneWithMemo();
  const seen = [];
  phone.network.intercept('/media/file', (send) => {
    seen.push(entriesInFlight(phone.db).has(id));
    return send();
  });

  await phone.sync();

  expect([...seen, entriesInFlight(phone.db).has(id)]).toEqual([true, false]);
});

test.each([
  ['is cut off', cutOff],
  ['meets a 429', () => new Response(null, { status: 429 })],
  ['meets a 500', () => new Response(null, { status: 500 })],
])('an upload that %s goes again with the next run', async (_what, answer) => {
  const { phone, id } = await phoneWithMemo();
  const mend = phone.network.intercept('/media/file', answer);
  await expect(phone.sync()).rejects.toThrow();

  mend();
  await phone.sync();

  expect(await syncStateOf(phone, id)).toBe('synced');
});

test('one failing upload holds up no other entry and no mood', async () => {
  const { phone, id } = await phoneWithMemo();
  await addEntry(phone, { recordings: ['long '.repeat(100)] });
  await phone.save('mood_entries', 'one', moodNoted('still arrives'));
  phone.network.intercept('/media/file', (send, { body }) =>
    body.length > 500 ? cutOff() : send(),
  );

  await expect(phone.sync()).rejects.toThrow();

  expect(await syncStateOf(phone, id)).toBe('synced');
  expect(await notesOn(await syncedPhone(phone))).toEqual(['still arrives']);
});

test('a server that takes no files is not sent the whole queue', async () => {
  const phone = await phoneWithVault();
  for (let n = 0; n < 8; n++) await addEntry(phone, { recordings: ['my voice'] });
  phone.network.intercept('/media/file', () => new Response(null, { status: 507 }));

  await expect(phone.sync()).rejects.toThrow();

  expect(countRequests(phone, '/media/file')).toBe(3);
});

test('a 403 fetches a fresh URL', async () => {
  const { phone, id } = await phoneWithMemo();
  refuseUploads(phone, 1);

  await phone.sync();

  expect(countRequests(phone, '/media/uploads')).toBe(2);
  expect(await syncStateOf(phone, id)).toBe('synced');
});

test('a second 403 fails the entry', async () => {
  const { phone, id } = await phoneWithMemo();
  refuseUploads(phone, 2);

  await phone.sync();

  expect(await syncStateOf(phone, id)).toBe('failed');
});

test('a full account fails the entry, with the limit named', async () => {
  const { phone, id } = await phoneWithMemo();
  await setAccountFull(phone, true);

  await phone.sync();

  expect((await findEntry(phone.vault, id)).problem).toMatch(/5 GB/);
});

test('a failed upload can be retried', async () => {
  const { phone, id, path } = await phoneWithMemo();
  refuseUploads(phone, 2);
  await phone.sync();

  await phone.db.transaction((tx) => retryRecord(tx, 'vault_entries', id));

  expect(textOf(await readMedia((await recoveredPhone(phone)).vault, path))).toBe('my voice');
});

test('deleting an entry while its upload is being refused leaves nothing stuck', async () => {
  const { phone, memo } = await phoneWithMemo();
  await setAccountFull(phone, true);
  phone.network.intercept('/media/uploads', (send) => deleteEntry(phone.vault, memo).then(send));

  await phone.sync();
  await phone.sync();

  expect(await isEverythingSynced(phone.db)).toBe(true);
});

test('deleting an entry just before its file is sent is no setback', async () => {
  const { phone, memo } = await phoneWithMemo();
  phone.network.intercept('/media/uploads', (send) => deleteEntry(phone.vault, memo).then(send));

  await phone.sync();

  expect(await isEverythingSynced(phone.db)).toBe(true);
});

test('editing an entry does not send its files again', async () => {
  const { phone, id } = await phoneWithMemo();
  await phone.sync();

  await rewrite(phone, id, 'a note');
  await phone.sync();

  expect(countRequests(phone, '/media/uploads')).toBe(1);
});

test('a file that a push reports missing is sent again', async () => {
  const { phone, id, path } = await phoneWithMemo();
  await phone.sync();
  await ownServerFor(phone);

  await rewrite(phone, id, 'a note');
  await phone.sync();

  phone.files.contents.clear();
  expect(textOf(await readMedia(phone.vault, path))).toBe('my voice');
});

test('a phone that only pulls an entry still sends the file that the server lacks', async () => {
  const { phone: holder, id, path } = await phoneWithMemo();
  const other = await recoveredPhone(holder);
  await ownServerFor(holder);
  other.server.url = holder.server.url;
  await rewrite(other, id, 'a note');
  await other.sync();

  await holder.sync();

  expect(textOf(await readMedia(other.vault, path))).toBe('my voice');
});

test('until a missing file has gone again, its entry is not synced', async () => {
  const { phone, id } = await phoneWithMemo();
  await phone.sync();
  await ownServerFor(phone);
  phone.network.intercept('/media/file', cutOff);

  await rewrite(phone, id, 'a note');
  await expect(phone.sync()).rejects.toThrow();

  expect(await syncStateOf(phone, id)).toBe('local');
});

test('a file that nobody holds shows as missing, and its entry still syncs', async () => {
  const { phone, id, path } = await phoneWithMemo();
  phone.files.contents.clear();

  await phone.sync();

  expect(await syncStateOf(phone, id)).toBe('synced');
  expect(await readMedia(phone.vault, path)).toBe('missing');
});
