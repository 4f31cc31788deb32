import { isSentenceEnd, type Passage, type Span } from './passage.ts';
import type { Phrase, Phrases } from './phrases.ts';

const nowhere: readonly number[] = [];

/** The longest match at each place where one begins, in reading order. */
export function findPhrases(list: Phrases, passage: Passage): Span[] {
  const { byFirstWord, unfiled } = list.index();
  const { words } = passage;
  const spans: Span[] = [];
  for (let start = 0; start < words.length; start += 1) {
    if (unfiled.length === 0 && !byFirstWord.has(words[start] ?? '')) continue;
    const ends = endsOf(list, passage, start);
    if (ends.length > 0) spans.push({ start, end: Math.max(...ends) });
  }
  return spans;
}

/** Every place where a phrase of the list could end, if it begins at `start`. */
function endsOf(list: Phrases, passage: Passage, start: number): readonly number[] {
  const { byFirstWord, unfiled } = list.index();
  const filed = byFirstWord.get(passage.words[start] ?? '');
  if (!filed && unfiled.length === 0) return nowhere;

  const ends: number[] = [];
  const tryPhrase = (phrase: Phrase) => followSteps(phrase, 0, passage, start, ends);
  filed?.forEach(tryPhrase);
  unfiled.forEach(tryPhrase);
  return ends;
}

/** Follows a phrase's remaining steps from word `at`, and adds to `ends` wherever they run out. */
function followSteps(phrase: Phrase, done: number, passage: Passage, at: number, ends: number[]) {
  const step = phrase[done];
  if (!step) {
    if (!ends.includes(at)) ends.push(at);
    return;
  }

  const next = done + 1;
  switch (step.kind) {
    case 'word':
      if (!step.forms.includes(passage.words[at] ?? '')) return;
      followSteps(phrase, next, passage, at + 1, ends);
      return;
    case 'choice':
      if (step.optional) followSteps(phrase, next, passage, at, ends);
      for (const end of endsOf(step.among, passage, at)) {
        followSteps(phrase, next, passage, end, ends);
      }
      return;
    case 'gap':
      for (let end = at; end <= at + step.mostWords; end += 1) {
        followSteps(phrase, next, passage, end, ends);
        if (!canBeSkipped(passage.words[end])) return;
      }
      return;
    case 'edge':
      if (passage.clauseOf[at] === passage.clauseOf[at - 1]) return;
      followSteps(phrase, next, passage, at, ends);
  }
}

/** A gap never skips a negation, which would reverse the phrase, or runs into the next sentence. */
function canBeSkipped(word: string | undefined): boolean {
  return word !== undefined && !isSentenceEnd(word) && word !== 'not' && word !== 'never';
}
