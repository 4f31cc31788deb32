import type { EntryContent } from '@self-care/domain/vault/entryContent';
import { plainTextOf } from '@self-care/domain/vault/richText';

const WORDS_BEFORE = 4;
/** More than fits in a row of the list, which cuts it to length. */
const EXCERPT_LENGTH = 240;

/** A heading or a list item has no full stop, and would run into the next line. */
const BARE_LINE_END = /(?<=[^\s.,;:!?…]) *\n/g;

type Excerpt = { before: string; found: string; after: string };

/** Case, accents and the curl of an apostrophe make no difference to a search. */
function fold(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

export function termsOf(typed: string): string[] {
  return fold(typed).match(/[^\s"“”]+/g) ?? [];
}

export function holdsEvery({ title, text }: EntryContent, terms: string[]): boolean {
  const words = fold(`${title}\n${plainTextOf(text)}`);
  return terms.every((term) => words.includes(term));
}

/** The start of a text, or the part around the first word that a search found in it. */
export function excerptOf(text: string, terms: string[] = []): Excerpt {
  const words = text.trim().replace(BARE_LINE_END, ' · ').split(/\s+/);
  const place = words.findIndex((word) => terms.some((term) => fold(word).includes(term)));
  const rest = words
    .slice(place + 1)
    .join(' ')
    .slice(0, EXCERPT_LENGTH);

  const found = words[place];
  if (found === undefined) return { before: '', found: '', after: rest };

  const start = Math.max(0, place - WORDS_BEFORE);
  const lead = words.slice(start, place).map((word) => `${word} `);
  return {
    before: (start > 0 ? '…' : '') + lead.join('').replace(/^· /, ''),
    found,
    after: ` ${rest}`,
  };
}
