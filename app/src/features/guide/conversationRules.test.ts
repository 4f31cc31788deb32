import { HIGH_RISK_REPLY } from '@self-care/domain/guide/fixedReplies';
import { expect, test } from 'vitest';
import { isAwaitingReply, needsAiNotice } from './conversationRules';

const at = (time) => ({ body: { createdAt: `2027-01-08T${time}:00.000Z` } });
const STARTED_AT = '2027-01-08T09:00:00.000Z';

test('the AI notice comes back with the first message after three hours', () => {
  expect(needsAiNotice(at('12:00'), at('11:50'), STARTED_AT)).toBe(true);
});

test('it does not repeat for the message after that', () => {
  expect(needsAiNotice(at('12:05'), at('12:00'), STARTED_AT)).toBe(false);
});

const guideSaid = (text) => ({ body: { role: 'guide', text } });

test('a failure here is over once another phone has brought the reply', () => {
  expect(isAwaitingReply(guideSaid('What happened?'), new Error())).toBe(false);
});

test('a reply that failed after a check-in is still awaited', () => {
  expect(isAwaitingReply(guideSaid(HIGH_RISK_REPLY), new Error())).toBe(true);
});
