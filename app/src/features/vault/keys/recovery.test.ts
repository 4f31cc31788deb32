import { expect, test } from 'vitest';
import { signedInPhone } from '../../../../../test/support/signedInPhone';
import { bodiesOn, syncAll } from '../../../../../test/support/twoPhones';
import {
  addEntry,
  phoneWithVault,
  recoveredPhone,
  setUpVault,
  syncedPhone,
  syncStateOf,
  textsOn,
} from '../../../../../test/support/vault';
import { readKeys } from './keyring';
import { readKeyStatus } from './keyStatus';
import { enterPhrase } from './recovery';
import { createPhrase } from './recoveryPhrase';

async function needsOf(phone) {
  return (await readKeyStatus(phone.vault)).needs;
}

/** A phone with one synced entry, and the same member's second phone, which has no key. */
async function firstAndSecond() {
  const first = await phoneWithVault();
  await addEntry(first, { text: 'from the first' });
  await first.sync();
  return [first, await syncedPhone(first)];
}

test('an entry written before setup stays local', async () => {
  const phone = await syncedPhone();
  const { id } = await addEntry(phone);

  await phone.sync();

  expect(await syncStateOf(phone, id)).toBe('local');
});

test('once the phrase is confirmed, that entry opens on another phone', async () => {
  const phone = await syncedPhone();
  await addEntry(phone, { text: 'before setup' });

  await setUpVault(phone);

  expect(await textsOn(await recoveredPhone(phone))).toEqual(['before setup']);
});

test('two first writes at once make one key', async () => {
  const phone = await syncedPhone();

  await Promise.all([addEntry(phone), addEntry(phone)]);

  expect(await readKeys(phone.vault)).toHaveLength(1);
});

test('no key is made before the first pull has ended', async () => {
  const phone = await signedInPhone();

  await expect(addEntry(phone)).rejects.toThrow('still on its way');

  expect(await readKeys(phone.vault)).toEqual([]);
});

test('a second phone asks for the phrase, and makes no key', async () => {
  const [, second] = await firstAndSecond();

  await expect(addEntry(second)).rejects.toThrow('Enter your recovery phrase');

  expect(await readKeys(second.vault)).toEqual([]);
});

test('entries whose key reads null ask for the phrase, even with no wrapped key', async () => {
  const phone = await syncedPhone();
  await addEntry(phone);

  const keyless = await signedInPhone({
    email: phone.email,
    databaseFiles: phone.databaseFiles,
    secureStore: phone.secureStore,
  });
  phone.secureStore.values.delete(`vault-keys.${phone.userId}`);

  expect(await needsOf(keyless)).toBe('phrase');
});

test('a keychain that will not read is an error, and no key is made', async () => {
  const phone = await syncedPhone();
  phone.secureStore.read = () => Promise.reject(new Error('The keychain is locked.'));

  await expect(addEntry(phone)).rejects.toThrow('locked');

  expect([...phone.secureStore.values.keys()]).not.toContain(`vault-keys.${phone.userId}`);
});

test('after a reinstall that kept the keychain, entries open without the phrase', async () => {
  const [{ email, secureStore }] = await firstAndSecond();
  const reinstalled = await signedInPhone({ email, secureStore });

  await reinstalled.sync();

  expect(await textsOn(reinstalled)).toEqual(['from the first']);
});

test('a wrong phrase is refused, and the right one still works', async () => {
  const [first, second] = await firstAndSecond();

  expect(await enterPhrase(second.vault, createPhrase(second.random))).toBe('wrong');

  await enterPhrase(second.vault, first.phrase);
  expect(await textsOn(second)).toEqual(['from the first']);
});

test('starting anew keeps the old entries, locked', async () => {
  const [, second] = await firstAndSecond();

  await setUpVault(second);
  await addEntry(second, { text: 'anew' });

  expect(await textsOn(second)).toEqual(['anew', 'keyMissing']);
});

test('a phrase that turns up after starting anew opens the old entries', async () => {
  const [first, second] = await firstAndSecond();
  await setUpVault(second);
  await addEntry(second, { text: 'anew' });

  await enterPhrase(second.vault, first.phrase);

  expect(await textsOn(second)).toEqual(['anew', 'from the first']);
});

test('when two offline phones both set up, both phrases together open everything', async () => {
  const a = await syncedPhone();
  const b = await syncedPhone(a);
  await addEntry(await setUpVault(a), { text: 'from a' });
  await addEntry(await setUpVault(b), { text: 'from b' });
  await syncAll(a, b);

  const third = await recoveredPhone(a);
  await enterPhrase(third.vault, b.phrase);

  expect(await textsOn(third)).toEqual(['from a', 'from b']);
});

/** A phone that wrote an entry before there was a phrase, and the one that then made the phrase. */
async function earlyAndOther() {
  const early = await syncedPhone();
  await addEntry(early, { text: 'a lesson’s answer' });
  const other = await setUpVault(await syncedPhone(early));
  await syncAll(other, early);
  return [early, other];
}

test('what a phone wrote before the phrase was entered comes under that phrase', async () => {
  const [early, other] = await earlyAndOther();

  await enterPhrase(early.vault, other.phrase);
  await early.sync();

  expect(await textsOn(await recoveredPhone(other))).toEqual(['a lesson’s answer']);
});

test('a phone that was killed while taking the phrase asks for it again', async () => {
  const [early, other] = await earlyAndOther();
  const { transaction } = early.db;
  early.db.transaction = (work) =>
    transaction((tx) => work(tx).then(() => Promise.reject(new Error('killed'))));

  await expect(enterPhrase(early.vault, other.phrase)).rejects.toThrow('killed');

  expect(await needsOf(early)).toBe('phrase');
});

test('a replaced phrase opens nothing', async () => {
  const [first, second] = await firstAndSecond();
  const lostPhrase = first.phrase;

  await setUpVault(first);
  await syncAll(first, second);

  expect(await enterPhrase(second.vault, lostPhrase)).toBe('wrong');
  expect(await bodiesOn(await syncedPhone(first), 'vault_keys')).toHaveLength(1);
});

test('a new phrase opens every key that its phone held', async () => {
  const [first, second] = await firstAndSecond();
  await addEntry(await setUpVault(second), { text: 'anew' });
  await enterPhrase(second.vault, first.phrase);

  await setUpVault(second);

  expect(await textsOn(await recoveredPhone(second))).toEqual(['anew', 'from the first']);
});
