import { MAX_SYNC_RECORDS } from '@self-care/domain/api/sync';
import { findRecord, findVersion, listRecords } from '../../app/src/db/readRecords';
import { deleteRecord, saveRecord } from '../../app/src/db/writeRecords';
import { moodNoted } from '../support/moods';
import { nextBody, SHARED_IDS } from './plainRecords';

const NEVER_DELETED = ['settings', 'lesson_progress'];

export async function pickRecord({ dice, collection }, phone) {
  return dice.pick(await listRecords(phone.app.db, collection, 'ORDER BY id'));
}

function save(history, phone, record) {
  const body = nextBody(history, phone, record);
  return history.ledger.record(phone, record, body, () =>
    phone.app.db.transaction((tx) => saveRecord(tx, record.collection, record.id, body)),
  );
}

export async function addRecord(history, phone) {
  const { collection, dice } = history;
  const id = dice.pick(SHARED_IDS[collection] ?? [dice.id()]);
  await save(
    history,
    phone,
    (await findRecord(phone.app.db, collection, id)) ?? { collection, id },
  );
}

async function edit(history, phone) {
  const record = await pickRecord(history, phone);
  await (record ? save(history, phone, record) : addRecord(history, phone));
}

async function remove(history, phone) {
  const record = await pickRecord(history, phone);
  if (!record || NEVER_DELETED.includes(record.collection)) return;
  await history.ledger.record(phone, record, null, () =>
    phone.app.db.transaction((tx) => deleteRecord(tx, record.collection, record.id)),
  );
}

/** More than a request can carry. Two phones that both import make the same records. */
export async function importMoods({ tell }, phone) {
  tell(`${phone.name} imports ${MAX_SYNC_RECORDS} moods`);
  await phone.app.db.transaction(async (tx) => {
    for (let n = 0; n < MAX_SYNC_RECORDS; n++) {
      const id = `imported-${n}`;
      const isKnown = (await findVersion(tx, 'mood_entries', id)) !== null;
      if (!isKnown) await saveRecord(tx, 'mood_entries', id, moodNoted(''));
    }
  });
}

export const recordSteps = [
  [1, addRecord],
  [9, edit],
  [2, remove],
];
