import { expect, test } from 'vitest';
import { needsAiNotice } from './conversationRules';

const at = (time) => ({ body: { createdAt: `2027-01-08T${time}:00.000Z` } });
const STARTED_AT = '2027-01-08T09:00:00.000Z';

test('the AI notice comes back with the first message after three hours', () => {
  expect(needsAiNotice(at('12:00'), at('11:50'), STARTED_AT)).toBe(true);
});

test('it does not repeat for the message after that', () => {
  expect(needsAiNotice(at('12:05'), at('12:00'), STARTED_AT)).toBe(false);
});
