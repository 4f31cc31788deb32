import { expect, test } from 'vitest';
import { hasPhoneNumber } from './phoneNumbers.ts';

test.each([
  'Please call 988.',
  'The 988 Lifeline is open all night.',
  'Call **911** now.',
  'Try 1737.',
  'Try 988 24 hours a day.',
  'Try 988—24 hours a day.',
  'Try 116 123 (24 hours).',
  'Put in 1925 on your keypad.',
  'In Australia it is 000.',
  'Call 100 for the police.',
  'In France, dial 15.',
  'Samaritans are on 116 123.',
  'Lifeline: 13 11 14',
  'Lifeline: 13\u202f11\u202f14',
  'Text HOME to 741741.',
  'Reach them at (800) 273-8255.',
  'Reach them at 1.800.273.8255.',
  'Reach them at 1‑800‑273‑8255.',
  'Reach them at +44 20 7946 0958.',
  'Reach them at 1-800-SUICIDE.',
  '1800RESPECT can help.',
  'Get to 9-1-1.',
  'Call nine-eight-eight.',
  'Call Triple Zero.',
])('%j has a phone number', (text) => {
  expect(hasPhoneNumber(text)).toBe(true);
});

test.each([
  'Try 5-4-3-2-1, or 4-7-8 breathing.',
  'Count back from 100 in sevens.',
  'Could you call her for 10-15 minutes?',
  'You could call at 10:30 or 11.45.',
  'The lines are open 24/7.',
  'Give it 90–120 seconds.',
  'You do not have to give 110%.',
  'Rent of £1275 is a lot, and so is 12,345.',
  'Nobody is fine 365 days a year.',
  'You have carried this since 1998.',
  '2026 was a hard year.',
  'Today is 2027-01-10.',
])('%j has none', (text) => {
  expect(hasPhoneNumber(text)).toBe(false);
});
