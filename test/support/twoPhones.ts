import { listRecords } from '../../app/src/db/readRecords';
import { signedInPhone } from './signedInPhone';

export async function twoPhones() {
  const first = await signedInPhone();
  return [first, await signedInPhone({ email: first.email })];
}

/** Syncs each phone in the order given, twice, so that all of them hear everything. */
export async function syncAll(...phones) {
  for (const phone of [...phones, ...phones]) await phone.sync();
}

export async function bodiesOn(phone, collection) {
  return (await listRecords(phone.db, collection, '')).map(({ body }) => body);
}

export async function notesOn(phone) {
  return (await bodiesOn(phone, 'mood_entries')).map(({ note }) => note).sort();
}
