import { saveRecord } from '../../app/src/db/writeRecords';
import { deleteConversation } from '../../app/src/features/guide/conversationStorage';
import { nextBody } from './plainRecords';
import { addRecord, pickRecord } from './recordSteps';

async function addMessage(history, phone) {
  const conversation = await pickRecord(history, phone);
  if (!conversation) return;
  const message = { collection: 'messages', id: history.dice.id() };
  const body = { ...nextBody(history, phone, message), conversationId: conversation.id };
  await history.ledger.record(phone, message, body, () =>
    phone.app.db.transaction((tx) => saveRecord(tx, 'messages', message.id, body)),
  );
}

async function remove(history, phone) {
  const conversation = await pickRecord(history, phone);
  if (!conversation) return;
  await history.ledger.record(phone, conversation, null, () =>
    deleteConversation(phone.app.db, conversation.id),
  );
}

export const conversationSteps = [
  [2, addRecord],
  [8, addMessage],
  [2, remove],
];
