import { expect, test } from 'vitest';
import { createPhrase, readTypedPhrase } from './recoveryPhrase';

// BIP-39's own test vector for sixteen bytes of 0x7f.
const WORDS = 'legal winner thank year wave sausage worth useful legal winner thank yellow';
const PHRASE = WORDS.split(' ');

test('a phrase is the BIP-39 words for 128 random bits', () => {
  const random = { bytes: (count) => new Uint8Array(count).fill(0x7f) };

  expect(createPhrase(random)).toEqual(PHRASE);
});

test.each([
  ['in capitals', WORDS.toUpperCase()],
  ['with stray spaces', `  ${PHRASE.join(' \u00a0 ')} \n`],
  ['with commas', PHRASE.join(', ')],
  ['as a numbered list', PHRASE.map((word, index) => `${index + 1}. ${word}`).join('\r\n')],
])('a phrase typed %s reads the same', (_how, typed) => {
  expect(readTypedPhrase(typed)).toEqual({ phrase: PHRASE });
});

test('a word that is not on the list is pointed at, with the likely one', () => {
  const { problem } = readTypedPhrase(WORDS.replace('sausage', 'sausige'));

  expect(problem).toMatch(/Word 6, “sausige”.*“sausage”/);
});

test('a missing word is counted', () => {
  expect(readTypedPhrase(PHRASE.slice(1).join(' ')).problem).toMatch(/this has 11/);
});

test('two words in each other’s places are refused', () => {
  const swapped = WORDS.replace('wave sausage', 'sausage wave');

  expect(readTypedPhrase(swapped).problem).toMatch(/out of order/);
});
