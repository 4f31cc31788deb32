import { localStampOf } from '@self-care/domain/localTime';
import { blankContent } from '@self-care/domain/vault/entryContent';
import { plainTextOf, richTextOf } from '@self-care/domain/vault/richText';
import { findRecord } from '../../app/src/db/readRecords';
import { findEntry, listEntryPage } from '../../app/src/features/vault/entries/readEntries';
import {
  addEntries,
  saveEntry,
  withChanges,
} from '../../app/src/features/vault/entries/writeEntries';
import { adoptPhrase, enterPhrase } from '../../app/src/features/vault/keys/recovery';
import { createPhrase } from '../../app/src/features/vault/keys/recoveryPhrase';
import { storePhoto, storeRecording } from '../../app/src/features/vault/media/storeMedia';
import { bytesOf } from '../fakes/bytes';
import { signedInPhone } from './signedInPhone';

/** Gives the phone a new recovery phrase, and keeps it in `phone.phrase`. */
export async function setUpVault(phone) {
  phone.phrase = createPhrase(phone.random);
  await adoptPhrase(phone.vault, phone.phrase);
  return phone;
}

/** A phone that has synced once. Pass another phone to make it the same member's. */
export async function syncedPhone({ email } = {}) {
  const phone = await signedInPhone({ email });
  await phone.sync();
  return phone;
}

export async function phoneWithVault() {
  return setUpVault(await syncedPhone());
}

/** The same member's next phone, with all that the first has written, and its phrase entered. */
export async function recoveredPhone(first) {
  await first.sync();
  const second = await syncedPhone(first);
  await enterPhrase(second.vault, first.phrase);
  return second;
}

/** `photos` and `recordings` are lists of the words that each one holds. */
export async function addEntry(
  phone,
  {
    id = phone.random.id(),
    type = 'journal',
    text = '',
    photos = [],
    recordings = [],
    ...rest
  } = {},
) {
  const createdAt = rest.localDate ? undefined : phone.clock.now();
  const content = {
    ...blankContent(type, localStampOf(phone.clock.now())),
    text: richTextOf(text),
    ...rest,
  };
  for (const words of photos) {
    content.photos.push(
      await storePhoto(phone.vault, id, await phone.photos.reencode(bytesOf(words))),
    );
  }
  for (const words of recordings) {
    content.recordings.push(
      await storeRecording(phone.vault, id, { m4a: bytesOf(words), seconds: 60 }),
    );
  }
  await addEntries(phone.vault, [{ id, content, createdAt }]);
  return findEntry(phone.vault, id);
}

/** One a day, ending yesterday. They are titled "Entry 1", which is the newest, and so on. */
export function addManyEntries(phone, count) {
  const entries = Array.from({ length: count }, (_, index) => {
    const stamp = localStampOf(new Date(phone.clock.now() - (index + 1) * 24 * 60 * 60_000));
    const content = { ...blankContent('journal', stamp), title: `Entry ${index + 1}` };
    return { id: phone.random.id(), content };
  });
  return addEntries(phone.vault, entries);
}

export async function rewrite(phone, id, text) {
  const entry = await findEntry(phone.vault, id);
  return saveEntry(phone.vault, entry, withChanges(entry.content, { text: richTextOf(text) }));
}

/** The text of each entry, or the reason that it will not open, in alphabetical order. */
export async function textsOn(phone, type = null) {
  const entries = await listEntryPage(phone.vault, null, type);
  return entries.map(({ content, unreadable }) => unreadable ?? plainTextOf(content.text)).sort();
}

export async function sealedBodyOf(phone, id) {
  return (await findRecord(phone.db, 'vault_entries', id)).body;
}

export async function syncStateOf(phone, id) {
  return (await findRecord(phone.db, 'vault_entries', id)).syncState;
}

/** Returns a function that says how many envelopes have been opened since. */
export function countDecryptions({ cipher }) {
  const { open } = cipher;
  let count = 0;
  cipher.open = (...args) => {
    count += 1;
    return open(...args);
  };
  return () => count;
}
