import { expect, test } from 'vitest';
import { callLink, textLink } from './phoneLinks';

test.each([
  ['116 123', 'tel:116123'],
  ['024', 'tel:024'],
  ['*4141', 'tel:*4141'],
  ['(555) 555-0100', 'tel:5555550100'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
])('%s dials as %s', (number, link) => {
  expect(callLink(number)).toBe(link);
});

test.each([
  ['ios', 'sms:741741&body=HOME'],
  ['android', 'sms:741741?body=HOME'],
])('a keyword is filled in the way %s expects', (platform, link) => {
  expect(textLink('741741', 'HOME', platform)).toBe(link);
});
