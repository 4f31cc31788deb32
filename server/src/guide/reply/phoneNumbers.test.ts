import { expect, test } from 'vitest';
import { HELP_POINTER, withoutPhoneNumbers } from './phoneNumbers.ts';

// Braces mark what must go.
test.each([
  'Please call {988}.',
  'The {988} Lifeline is open all night.',
  'The Lifeline ({988}) is open all night.',
  'Call **{911}** now.',
  'Try {1737}.',
  'Try {988 24} hours a day.',
  'Try {988—24} hours a day.',
  'Put in {1925} on your keypad.',
  'In Australia it is {000}.',
  'Call {100} for the police.',
  'Call {112} or {100}.',
  'In France, dial {15}.',
  'In France, call {15}.',
  'Ring **{15}** now.',
  'Call {15} or {17} if you are in danger.',
  'Call {15} for an ambulance.',
  'Call {15} to reach an ambulance.',
  'Call {15} (SAMU).',
  'Call {15} or {112}.',
  'Dial {112} or {15}.',
  'Dial {15 24} hours a day.',
  'Call {１１９} now.',
  'Reach them at {٩٩٩}.',
  'Samaritans are on {116 123}.',
  'Lifeline: {13 11 14}',
  'Lifeline: {13\u202f11\u202f14}',
  'Text HOME to {741741}.',
  'Text HOME to {4000}.',
  'Reach them at {(800) 273-8255}.',
  'Reach them at {1.800.273.8255}.',
  'Reach them at {1‑800‑273‑8255}.',
  'Reach them at {+44 20 7946 0958}.',
  'Reach them at {1-800-SUICIDE}.',
  'Reach them at {1-800-273-TALK}.',
  '{1800RESPECT} can help.',
  'Get to {9-1-1}.',
  'Call {9 - 8 - 8} now.',
  'Call **{9** **8** **8}** now.',
  'Call {nine-eight-eight}.',
  'Call {nine, eight, eight}.',
  'Samaritans are on {one one six, one two three}.',
  'Call {Triple Zero}.',
  'Do these now:\n- Go to your neighbour\n- Call {988} or {911}\n- Stay there',
])('%j loses its phone number and nothing else', (marked) => {
  const text = marked.replaceAll(/[{}]/g, '');

  expect(withoutPhoneNumbers(text)).toBe(marked.replaceAll(/\{.*?\}/g, HELP_POINTER));
});

test.each([
  'Try 5-4-3-2-1, or 4-7-8 breathing.',
  'Breathe in for one, two, three, four.',
  'Try the 54321 method.',
  'Losing your 401k is frightening.',
  'Count back from 100 in sevens.',
  'Could you call her for 10-15 minutes?',
  'You could call at 10:30 or 11.45.',
  'You could call at 10.',
  'You could call 10 or 15 minutes before.',
  'You need not ring 20 people.',
  'You could call 10-15 minutes before.',
  'Leave your phone 10 feet away.',
  'The lines are open 24/7.',
  'Give it 90–120 seconds.',
  'You do not have to give 110%.',
  'Rent of £1275 is a lot, and so is 12,345.',
  'Nobody is fine 365 days a year.',
  'You have carried this since 1998.',
  '2026 was a hard year.',
  'Today is 2027-01-10.',
])('%j has none', (text) => {
  expect(withoutPhoneNumbers(text)).toBe(text);
});
