import { expect, test } from 'vitest';
import { textOf } from '../../../../../test/fakes/bytes';
import { syncAll } from '../../../../../test/support/twoPhones';
import {
  addEntry,
  phoneWithVault,
  recoveredPhone,
  rewrite,
} from '../../../../../test/support/vault';
import { UnreachableError } from '../../../api/apiErrors';
import { findEntry, listEntryPage } from '../entries/readEntries';
import { deleteEntry } from '../entries/writeEntries';
import { eraseVaultFromPhone } from '../eraseVaultFromPhone';
import { tidyVault } from '../tidyVault';
import { placeOf } from './heldFiles';
import { keepMemo, removePhoto } from './keepMedia';
import { writePlainCopy } from './plainCopy';
import { readMedia } from './readMedia';

function launch(phone) {
  return tidyVault(phone, { ...phone, id: phone.userId });
}

/** What each file of each entry holds. */
async function mediaOn({ vault }) {
  const paths = (await listEntryPage(vault, null)).flatMap(({ mediaPaths }) => mediaPaths);
  return Promise.all(paths.map(async (path) => textOf(await readMedia(vault, path))));
}

async function killWhileRecording({ recorder, userId }, words) {
  await recorder.start(userId, 'memo', () => {});
  recorder.speak(words);
  recorder.kill();
}

function changeOneByte({ files }, path) {
  files.contents.get(placeOf(files, path))[50] ^= 1;
}

test('a second phone with the phrase opens every file', async () => {
  const first = await phoneWithVault();
  await addEntry(first, { photos: ['a beach'], recordings: ['one', 'two'] });

  expect(await mediaOn(await recoveredPhone(first))).toEqual([
    'thumbnail of a beach',
    'photo of a beach',
    'one',
    'two',
  ]);
});

test('a file that was opened once opens offline', async () => {
  const first = await phoneWithVault();
  await addEntry(first, { recordings: ['my voice'] });
  const second = await recoveredPhone(first);
  await mediaOn(second);

  second.network.setOnline(false);

  expect(await mediaOn(second)).toEqual(['my voice']);
});

test('offline, a file that was never opened is unreachable, and not missing', async () => {
  const first = await phoneWithVault();
  await addEntry(first, { recordings: ['my voice'] });
  const second = await recoveredPhone(first);

  second.network.setOnline(false);

  await expect(mediaOn(second)).rejects.toThrow(UnreachableError);
});

test('a file with a changed byte is refused, and kept', async () => {
  const phone = await phoneWithVault();
  const { mediaPaths } = await addEntry(phone, { recordings: ['my voice'] });

  changeOneByte(phone, mediaPaths[0]);

  expect(await mediaOn(phone)).toEqual(['damaged']);
  expect(phone.files.contents.size).toBe(1);
});

test('a damaged file is mended from the server’s copy', async () => {
  const phone = await phoneWithVault();
  const { mediaPaths } = await addEntry(phone, { recordings: ['my voice'] });
  await phone.sync();

  changeOneByte(phone, mediaPaths[0]);

  expect(await mediaOn(phone)).toEqual(['my voice']);
});

test('a file moved to another’s place is refused', async () => {
  const phone = await phoneWithVault();
  const { mediaPaths } = await addEntry(phone, { recordings: ['one', 'two'] });
  const [first, second] = mediaPaths.map((path) => placeOf(phone.files, path));

  await phone.files.write(second, await phone.files.read(first));

  expect(await mediaOn(phone)).toEqual(['one', 'damaged']);
});

test('a file over 25 MB is refused, with the limit named', async () => {
  const phone = await phoneWithVault();

  await expect(addEntry(phone, { recordings: ['x'.repeat(25 * 1024 * 1024)] })).rejects.toThrow(
    '25 MB',
  );
});

test('deleting an entry removes its files', async () => {
  const phone = await phoneWithVault();

  await deleteEntry(phone.vault, await addEntry(phone, { photos: ['a beach'] }));

  expect(phone.files.contents.size).toBe(0);
});

test('deleting a photo removes its files and no other’s', async () => {
  const phone = await phoneWithVault();
  const entry = await addEntry(phone, { photos: ['a beach', 'a hill'] });

  await removePhoto(phone.vault, entry, entry.content.photos[0]);

  expect(await mediaOn(phone)).toEqual(['thumbnail of a hill', 'photo of a hill']);
  expect(phone.files.contents.size).toBe(2);
});

test('a conflict copy keeps the files that it shares with a deleted entry', async () => {
  const a = await phoneWithVault();
  const { id } = await addEntry(a, { recordings: ['my voice'] });
  const b = await recoveredPhone(a);
  await rewrite(a, id, 'from a');
  await rewrite(b, id, 'from b');
  await syncAll(a, b);
  a.network.setOnline(false);

  await deleteEntry(a.vault, await findEntry(a.vault, id));

  expect(await mediaOn(a)).toEqual(['my voice']);
});

test('the files of an entry that another phone deleted go at the next launch', async () => {
  const a = await phoneWithVault();
  const entry = await addEntry(a, { recordings: ['deleted'] });
  await addEntry(a, { recordings: ['kept'] });
  const b = await recoveredPhone(a);
  await deleteEntry(b.vault, entry);
  await syncAll(b, a);

  await launch(a);

  expect(a.files.contents.size).toBe(1);
});

test('a plain copy that a kill left behind is swept at launch', async () => {
  const phone = await phoneWithVault();
  const { mediaPaths } = await addEntry(phone, { recordings: ['my voice'] });
  await writePlainCopy(phone.vault, mediaPaths[0], 'm4a');

  await launch(phone);

  expect(phone.files.pathsHolding('my voice')).toEqual([]);
});

test('a recording cut off by a kill becomes an entry, and its plain file goes', async () => {
  const phone = await phoneWithVault();
  await killWhileRecording(phone, 'half a thought');

  await launch(phone);

  expect(await mediaOn(phone)).toEqual(['half a thought']);
  expect(phone.files.pathsHolding('half a thought')).toEqual([]);
});

test('on a full disk, a recording waits for a launch that has room', async () => {
  const phone = await phoneWithVault();
  await killWhileRecording(phone, 'half a thought');
  phone.files.isFull = true;
  await launch(phone);

  phone.files.isFull = false;
  await launch(phone);

  expect(await mediaOn(phone)).toEqual(['half a thought']);
});

test('a recording that was stored just before the kill is not kept twice', async () => {
  const phone = await phoneWithVault();
  await killWhileRecording(phone, 'once');
  const [memo] = await phone.recorder.findInterrupted(phone.userId);
  await keepMemo(phone.vault, { ...memo, discard: async () => {} });

  await launch(phone);

  expect(await mediaOn(phone)).toEqual(['once']);
  expect(phone.files.contents.size).toBe(1);
});

test('a photo taken as Android closed the app becomes an entry', async () => {
  const phone = await phoneWithVault();
  phone.photos.interrupted = ['a garden'];

  await launch(phone);

  expect(await mediaOn(phone)).toContain('photo of a garden');
});

test('erasing a Vault leaves no key and no file', async () => {
  const phone = await phoneWithVault();
  const { mediaPaths } = await addEntry(phone, { recordings: ['my voice'] });
  await writePlainCopy(phone.vault, mediaPaths[0], 'm4a');
  await killWhileRecording(phone, 'half a thought');

  await eraseVaultFromPhone(phone, phone.userId);

  expect([...phone.secureStore.values.keys()].join()).not.toContain('vault');
  expect(phone.files.contents.size).toBe(0);
});
