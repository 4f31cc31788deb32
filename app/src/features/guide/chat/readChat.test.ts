import { expect, test } from 'vitest';
import { openDatabase } from '../../../../../test/support/openDatabase';
import { readChat } from './readChat';

const at = (time) => `2027-01-08T${time}:00.000Z`;

const NOW = new Date(at('03:20'));

/** Takes the member's messages in the conversation's order, and gives the text that pauses it. */
async function pausingTextOf(messages, checkInTimes = []) {
  const { db, save } = await openDatabase();
  await save('conversations', 'talk', { startedAt: at('03:00') });
  for (const [position, message] of messages.entries()) {
    const body = { conversationId: 'talk', role: 'user', position, ...message };
    await save('messages', `message-${position}`, body);
  }
  for (const time of checkInTimes) {
    await save('crisis_checks', `check-${time.replace(':', '')}`, {
      conversationId: 'talk',
      finishedAt: at(time),
    });
  }
  return (await readChat(db, NOW)).pausingMessage?.body.text;
}

const calm = (time) => ({ text: 'Calm', riskFlag: 'none', createdAt: at(time) });
const flagged = (time) => ({ text: 'Flagged', riskFlag: 'possible', createdAt: at(time) });

test('a flagged message no longer pauses the chat once the member has gone on', async () => {
  expect(await pausingTextOf([flagged('03:00'), calm('03:05')])).toBeUndefined();
});

test('the offer stays when sync brings older messages from another phone', async () => {
  expect(await pausingTextOf([flagged('03:10'), calm('03:05')])).toBe('Flagged');
});

test('the offer is made although the clock was set back', async () => {
  expect(await pausingTextOf([calm('03:10'), flagged('03:05')])).toBe('Flagged');
});

test('a check-in answers the message before it', async () => {
  expect(await pausingTextOf([flagged('03:10')], ['03:15'])).toBeUndefined();
});

test('a check-in from before the clock was set back does not answer a new message', async () => {
  expect(await pausingTextOf([flagged('03:10')], ['04:00'])).toBe('Flagged');
});

test('a new check-in answers the message after the clock was set back', async () => {
  expect(await pausingTextOf([flagged('03:10')], ['04:00', '03:15'])).toBeUndefined();
});
