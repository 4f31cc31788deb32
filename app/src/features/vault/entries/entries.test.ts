import { expect, test, vi } from 'vitest';
import { syncAll } from '../../../../../test/support/twoPhones';
import {
  addEntry,
  addManyEntries,
  countDecryptions,
  phoneWithVault,
  recoveredPhone,
  rewrite,
  sealedBodyOf,
  syncedPhone,
  syncStateOf,
  textsOn,
} from '../../../../../test/support/vault';
import { enterPhrase } from '../keys/recovery';
import { findEntry, listEntryPage } from './readEntries';
import { deleteEntry, saveEntry } from './writeEntries';

async function replaceEnvelope(phone, id, change) {
  const body = await sealedBodyOf(phone, id);
  await phone.save('vault_entries', id, { ...body, envelope: change(body.envelope) });
}

function withOneByteChanged(envelope) {
  return envelope.slice(0, 60) + (envelope[60] === 'A' ? 'B' : 'A') + envelope.slice(61);
}

test('a NUL and half an emoji come back as typed', async () => {
  const phone = await phoneWithVault();

  await addEntry(phone, { text: 'a\u0000b\ud83d' });

  expect(await textsOn(await recoveredPhone(phone))).toEqual(['a\u0000b\ud83d']);
});

test.each([
  ['a changed byte', withOneByteChanged, 'damaged'],
  ['its end cut off', (envelope) => envelope.slice(0, 41), 'damaged'],
  ['nothing in it', () => '', 'damaged'],
  ['a later format', (envelope) => envelope.replace('v1', 'v2'), 'newerApp'],
])('an envelope with %s is unreadable, and hides no other', async (_what, change, reason) => {
  const phone = await phoneWithVault();
  await addEntry(phone, { id: 'bad' });
  await addEntry(phone, { text: 'sound' });

  await replaceEnvelope(phone, 'bad', change);

  expect(await textsOn(phone)).toEqual([reason, 'sound']);
});

test('ciphertext moved to another entry is refused', async () => {
  const phone = await phoneWithVault();
  await addEntry(phone, { id: 'one', text: 'mine' });
  await addEntry(phone, { id: 'two' });
  const { envelope } = await sealedBodyOf(phone, 'one');

  await replaceEnvelope(phone, 'two', () => envelope);

  expect(await textsOn(phone)).toEqual(['damaged', 'mine']);
});

test('ciphertext moved to another member is refused, even with its key', async () => {
  const phone = await phoneWithVault();
  await addEntry(phone, { id: 'one' });

  const entry = await findEntry({ ...phone.vault, memberId: phone.random.id() }, 'one');

  expect(entry.unreadable).toBe('damaged');
});

test('adding an entry never replaces one that will not open', async () => {
  const phone = await phoneWithVault();
  await addEntry(phone, { id: 'one' });
  await replaceEnvelope(phone, 'one', withOneByteChanged);
  const before = await sealedBodyOf(phone, 'one');

  await addEntry(phone, { id: 'one' });

  expect(await sealedBodyOf(phone, 'one')).toEqual(before);
});

test('adding a deleted entry brings it back', async () => {
  const phone = await phoneWithVault();
  await deleteEntry(phone.vault, await addEntry(phone, { id: 'one' }));

  await addEntry(phone, { id: 'one', text: 'again' });

  expect(await textsOn(phone)).toEqual(['again']);
});

test('when two offline phones edit one entry, both texts survive on both', async () => {
  const a = await phoneWithVault();
  const { id } = await addEntry(a);
  const b = await recoveredPhone(a);
  await rewrite(a, id, 'from a');
  await rewrite(b, id, 'from b');

  await syncAll(a, b);

  expect(await textsOn(a, 'journal')).toEqual(['from a', 'from b']);
  expect(await textsOn(b, 'journal')).toEqual(['from a', 'from b']);
});

test('an open editor does not save over a change that was pulled underneath it', async () => {
  const a = await phoneWithVault();
  const opened = await addEntry(a, { text: 'from a' });
  const b = await recoveredPhone(a);
  await rewrite(b, opened.id, 'from b');
  await syncAll(b, a);

  await saveEntry(a.vault, opened, opened.content);

  expect(await textsOn(a)).toEqual(['from a', 'from b']);
});

test('an entry over 1 MB is kept whole, and fails at once with the limit named', async () => {
  const phone = await phoneWithVault();
  const { id } = await addEntry(phone);
  const text = 'x'.repeat(1024 * 1024);

  await rewrite(phone, id, text);

  expect((await findEntry(phone.vault, id)).problem).toMatch(/1 MB/);
  expect(await textsOn(phone)).toEqual([text]);
});

test('an entry that is shortened to just under 1 MB syncs', async () => {
  const phone = await phoneWithVault();
  const { id } = await addEntry(phone, { text: 'x'.repeat(1024 * 1024) });

  await rewrite(phone, id, 'x'.repeat(1023 * 1024));
  await phone.sync();

  expect(await syncStateOf(phone, id)).toBe('synced');
});

test('a filter finds entries whose key arrived after they did', async () => {
  const first = await phoneWithVault();
  await addEntry(first, { type: 'letter', text: 'a letter' });
  await addEntry(first, { type: 'journal', text: 'a journal entry' });
  await first.sync();
  const second = await syncedPhone(first);
  await textsOn(second, 'letter');

  await enterPhrase(second.vault, first.phrase);

  expect(await textsOn(second, 'letter')).toEqual(['a letter']);
});

test('a filter follows an entry that another phone made again as another type', async () => {
  const a = await phoneWithVault();
  const entry = await addEntry(a, { type: 'journal' });
  const b = await recoveredPhone(a);
  await deleteEntry(b.vault, entry);
  await addEntry(b, { id: entry.id, type: 'letter', text: 'a letter now' });

  await syncAll(b, a);

  expect(await textsOn(a, 'letter')).toEqual(['a letter now']);
});

test('with 5,000 entries, the list decrypts one page', async () => {
  const phone = await phoneWithVault();
  await addManyEntries(phone, 5000);
  const decryptions = countDecryptions(phone);

  await listEntryPage(phone.vault, null);

  expect(decryptions()).toBe(50);
});

test('paging reaches every entry once, even where all share one instant', async () => {
  const phone = await phoneWithVault();
  for (let n = 0; n < 60; n++) await addEntry(phone, { localDate: '1951-10-17', localTime: null });

  const first = await listEntryPage(phone.vault, null);
  const second = await listEntryPage(phone.vault, first.at(-1));

  expect(new Set([...first, ...second].map(({ id }) => id)).size).toBe(60);
  expect(second).toHaveLength(10);
});

test('an entry written at 00:30 in Berlin reads the same in Los Angeles', async () => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  const phone = await phoneWithVault();
  phone.clock.setTo('2027-03-10T00:30');
  const { id } = await addEntry(phone);

  vi.stubEnv('TZ', 'America/Los_Angeles');
  await rewrite(phone, id, 'edited after landing');

  const { content } = await findEntry(phone.vault, id);
  expect(content).toMatchObject({ localDate: '2027-03-10', localTime: '00:30' });
});
