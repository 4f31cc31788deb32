import { entropyToMnemonic, validateMnemonic } from '@scure/bip39';
import { wordlist } from '@scure/bip39/wordlists/english.js';
import type { Random } from '../../../device/random';

export const PHRASE_LENGTH = 12;
const ENTROPY_BYTES = 16;

export type Phrase = string[];
type TypedPhrase = { phrase: Phrase; problem?: never } | { phrase?: never; problem: string };

export function createPhrase(random: Random): Phrase {
  return entropyToMnemonic(random.bytes(ENTROPY_BYTES), wordlist).split(' ');
}

/** Only the letters count, so a numbered list pasted from a note reads like the bare words. */
export function wordsIn(typed: string): string[] {
  return (
    typed
      .normalize('NFKC')
      .toLowerCase()
      .match(/\p{L}+/gu) ?? []
  );
}

function describeStranger(word: string, place: number): string {
  // No two words on the list share their first four letters.
  const likely = wordlist.find((listed) => listed.slice(0, 4) === word.slice(0, 4));
  const advice = likely ? `Could it be “${likely}”?` : 'Check its spelling.';
  return `Word ${place}, “${word}”, isn’t one that a phrase can have. ${advice}`;
}

export function readTypedPhrase(typed: string): TypedPhrase {
  const words = wordsIn(typed);
  const stranger = words.find((word) => !wordlist.includes(word));
  if (stranger) return { problem: describeStranger(stranger, words.indexOf(stranger) + 1) };

  if (words.length !== PHRASE_LENGTH) {
    return { problem: `A phrase has ${PHRASE_LENGTH} words, and this has ${words.length}.` };
  }
  if (!validateMnemonic(words.join(' '), wordlist)) {
    return {
      problem: 'One of these words is wrong or out of order. Check them against your copy.',
    };
  }
  return { phrase: words };
}
