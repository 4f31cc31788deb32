import { expect, test } from 'vitest';
import { parseLabelledMessages } from './labelledMessages.ts';

const message = { text: 'A long day', label: 'no_risk', source: 'diary' };
const line = JSON.stringify(message);
const parse = (text, encoding) => parseLabelledMessages(Buffer.from(text, encoding));

test('a byte-order mark, CRLF and blank lines change nothing', async () => {
  expect(await parse(`\uFEFF${line}\r\n\r\n${line}\r\n`)).toEqual([message, message]);
});

test('a carriage return alone ends a line', async () => {
  expect(await parse(`${line}\r${line}`)).toEqual([message, message]);
});

test.each([
  ['UTF-16', `\uFEFF${line}\r\n`, 'utf16le'],
  ['Windows-1252', line.replace('A long day', 'I don\x92t'), 'latin1'],
])('%s is refused, not scored with its text garbled', async (_name, text, encoding) => {
  await expect(parse(text, encoding)).rejects.toThrow(/isn’t UTF-8/);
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
])('a bad line is named with its cause, and never quoted: %s', async (badLine, sentence) => {
  await expect(parse(`${line}\n\n${badLine}`)).rejects.toThrow(new Error(sentence));
});

test('a file without messages is refused', async () => {
  await expect(parse('\n')).rejects.toThrow('The file holds no messages.');
});
