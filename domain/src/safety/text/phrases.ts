import { formsOf } from './wordForms.ts';

type Step =
  | { kind: 'word'; forms: string[] }
  | { kind: 'choice'; among: Phrases; optional: boolean }
  | { kind: 'gap'; mostWords: number }
  | { kind: 'edge' };

export type Phrase = Step[];

/** Phrases filed by first word, so that most words of a message cost one look-up. */
type PhraseIndex = { byFirstWord: Map<string, Phrase[]>; unfiled: Phrase[] };

export type Phrases = { index: () => PhraseIndex };

type Token = string | Phrases;

/**
 * A list of phrases, separated by commas and written in the standard words of `spellings.ts`.
 *
 *     (a|b c)    "a" or "b c"           take~    any form: takes, taking, took, taken
 *     [a|b c]    the same, or nothing   _        up to one other word
 *     ${list}    any phrase of a list   ...      up to four other words
 *     /          the edge of a clause   . ?      the edge of a sentence
 *
 * Nothing repeats without limit, which is what keeps matching linear. A list is read on first use.
 */
export function phrases(source: TemplateStringsArray, ...lists: Phrases[]): Phrases {
  return indexedOnFirstUse(() => {
    const tokens = source.flatMap((text, position): Token[] => [
      ...(text.match(/[a-z0-9#]+~?|\.\.\.|\S/g) ?? []),
      ...lists.slice(position, position + 1),
    ]);
    return readChoices(tokens.values());
  });
}

function indexedOnFirstUse(read: () => Phrase[]): Phrases {
  let index: PhraseIndex | undefined;
  return { index: () => (index ??= fileByFirstWord(read())) };
}

/** Reads up to the closing bracket, or to the end of the list. */
function readChoices(tokens: Iterator<Token, undefined>): Phrase[] {
  let phrase: Phrase = [];
  const choices = [phrase];
  for (let token = tokens.next().value; token; token = tokens.next().value) {
    if (token === ')' || token === ']') break;
    if (token === ',' || token === '|') {
      phrase = [];
      choices.push(phrase);
    } else {
      phrase.push(readStep(token, tokens));
    }
  }
  return choices.filter((steps) => steps.length > 0);
}

function readStep(token: Token, tokens: Iterator<Token, undefined>): Step {
  if (typeof token !== 'string') return { kind: 'choice', among: token, optional: false };
  if (token === '(' || token === '[') {
    const choices = readChoices(tokens);
    return { kind: 'choice', among: indexedOnFirstUse(() => choices), optional: token === '[' };
  }
  if (token === '_') return { kind: 'gap', mostWords: 1 };
  if (token === '...') return { kind: 'gap', mostWords: 4 };
  if (token === '/') return { kind: 'edge' };
  return { kind: 'word', forms: token.endsWith('~') ? formsOf(token.slice(0, -1)) : [token] };
}

function fileByFirstWord(choices: Phrase[]): PhraseIndex {
  const index: PhraseIndex = { byFirstWord: new Map(), unfiled: [] };
  for (const phrase of choices) {
    const firstWords = firstWordsOf(phrase);
    if (firstWords === null) index.unfiled.push(phrase);
    for (const word of firstWords ?? []) {
      const filed = index.byFirstWord.get(word);
      if (!filed) index.byFirstWord.set(word, [phrase]);
      else if (filed.at(-1) !== phrase) filed.push(phrase);
    }
  }
  return index;
}

/** The words that a phrase can begin with, or null if it can begin with any. */
function firstWordsOf(phrase: Phrase): string[] | null {
  const step = phrase[0];
  if (!step || step.kind === 'gap') return null;
  if (step.kind === 'word') return step.forms;
  if (step.kind === 'edge') return firstWordsOf(phrase.slice(1));

  const { byFirstWord, unfiled } = step.among.index();
  const ifSkipped = step.optional ? firstWordsOf(phrase.slice(1)) : [];
  if (unfiled.length > 0 || ifSkipped === null) return null;
  return [...byFirstWord.keys(), ...ifSkipped];
}
