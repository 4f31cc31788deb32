import { expect, test } from 'vitest';
import { parseLabelledMessages } from './labelledMessages.ts';

const message = { text: 'A long day', label: 'no_risk', source: 'diary' };
const line = JSON.stringify(message);

test('a byte-order mark, CRLF and blank lines change nothing', () => {
  expect(parseLabelledMessages(`\uFEFF${line}\r\n\r\n${line}\r\n`)).toEqual([message, message]);
});

test.each([
  ['{"text": "private', 'Line 3 is not valid JSON.'],
  ['"private"', 'Line 3 is not a JSON object.'],
  ['{"label":"risk","source":"private"}', 'Line 3 needs "text" to be a string.'],
  [
    '{"text":"a","label":"private","source":"b"}',
    'Line 3 needs "label" to be "risk" or "no_risk".',
  ],
  ['{"text":"private","label":"risk"}', 'Line 3 needs "source" to be a string.'],
])('a bad line is named with its cause, and never quoted: %s', (badLine, sentence) => {
  expect(() => parseLabelledMessages(`${line}\n\n${badLine}`)).toThrow(new Error(sentence));
});

test('a file without messages is refused', () => {
  expect(() => parseLabelledMessages('\n')).toThrow('The file holds no messages.');
});
