import { expect, test } from 'vitest';
import { bodiesOn, syncAll, twoPhones } from '../../../test/support/twoPhones';
import {
  continueOrStartConversation,
  deleteConversation,
} from '../features/guide/conversationStorage';
import { appendMessage, guideSays } from '../features/guide/messageStorage';

test('a message added to a conversation that another phone has deleted goes with it', async () => {
  const [a, b] = await twoPhones();
  const now = a.clock.now();
  const id = await a.db.transaction((tx) => continueOrStartConversation(tx, now, a.random.id));
  await syncAll(a, b);
  await deleteConversation(a.db, id);
  await b.db.transaction((tx) => appendMessage(tx, 'late', guideSays(id, 'Hello.'), now));

  await syncAll(a, b);

  expect([await bodiesOn(a, 'messages'), await bodiesOn(b, 'messages')]).toEqual([[], []]);
});
