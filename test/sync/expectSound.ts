import { collectionNames } from '@self-care/domain/records/collections';
import { expect } from 'vitest';
import { listRecords } from '../../app/src/db/readRecords';
import { openEntry } from '../../app/src/features/vault/entries/entry';
import { placeOf } from '../../app/src/features/vault/media/heldFiles';
import { readMedia } from '../../app/src/features/vault/media/readMedia';
import {
  listDefeatedWinners,
  listLostRecords,
  listLostWords,
  listSurplusWords,
} from './judgeChanges';
import { installPhone } from './phone';
import { syncFully } from './syncSteps';
import { enterPhrases } from './vaultSteps';

async function recordsOn({ app: { db } }) {
  const lists = collectionNames.map((name) => listRecords(db, name, 'ORDER BY id'));
  return (await Promise.all(lists)).flat();
}

/** Deletions have a row here too. */
function queueOf({ app: { db } }) {
  return db.all(`SELECT * FROM sync_records WHERE sync_state <> 'synced'`);
}

async function asRead({ app: { vault } }, record) {
  if (record.collection !== 'vault_entries') return record;
  const { content, unreadable } = await openEntry(vault, record);
  expect(unreadable, `why entry ${record.id} will not open`).toBeUndefined();
  return { ...record, body: content };
}

/** A file may be missing only if the member removed it somewhere, and no phone holds it now. */
async function listLostFiles({ phones, removedFiles }, { app: { vault } }, records) {
  const lost = [];
  for (const path of new Set(records.flatMap(({ body }) => body.mediaPaths ?? []))) {
    const isHeld = phones.some(({ files }) => files.contents.has(placeOf(files, path)));
    if (removedFiles.includes(path) && !isHeld) continue;
    if (typeof (await readMedia(vault, path)) === 'string') lost.push({ path, isHeld });
  }
  return lost;
}

/** No screen shows these, so the member could never delete them. */
function listStrayMessages({ app: { db } }) {
  return db.all(
    'SELECT id FROM messages WHERE conversation_id NOT IN (SELECT id FROM conversations)',
  );
}

/** Judges by what a brand-new phone gets, which shows that the server holds it all too. */
export async function expectSound(history) {
  if (history.errors.length > 0) throw history.errors[0];
  const newPhone = await installPhone(history, 'A new phone');
  await syncFully(history, newPhone);
  await enterPhrases(history, newPhone);
  const stored = await recordsOn(newPhone);

  for (const phone of history.phones) {
    expect(await queueOf(phone), `still queued on ${phone.name}`).toEqual([]);
    expect(await recordsOn(phone), `the records on ${phone.name}`).toEqual(stored);
  }

  const { changes } = history.ledger;
  const records = await Promise.all(stored.map((record) => asRead(newPhone, record)));
  expect(listLostWords(changes, records), 'lost words').toEqual([]);
  expect(listLostRecords(changes, records), 'lost records').toEqual([]);
  expect(await listLostFiles(history, newPhone, stored), 'lost files').toEqual([]);
  expect(listDefeatedWinners(changes, records), 'choices that should have won').toEqual([]);
  if (history.collection === 'conversations') {
    expect(await listStrayMessages(newPhone), 'messages of deleted conversations').toEqual([]);
  }
  // Once the server has lost data, phones can settle one conflict in two ways, and both are kept.
  if (!history.hasServerLostData)
    expect(listSurplusWords(changes, records), 'surplus words').toEqual([]);
}
