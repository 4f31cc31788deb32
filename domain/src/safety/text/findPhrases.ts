import { isSentenceEnd, type Passage, type Span } from './passage.ts';
import type { Phrase, Phrases, Step } from './phrases.ts';

/** The longest match at each place where one begins, in reading order. */
export function findPhrases(list: Phrases, passage: Passage): Span[] {
  const { byFirstWord, unfiled } = list.index();
  const { words } = passage;
  const spans: Span[] = [];
  for (let start = 0; start < words.length; start += 1) {
    if (unfiled.length === 0 && !byFirstWord.has(words[start] ?? '')) continue;
    const ends = endsOfList(list, passage, start);
    if (ends.length > 0) spans.push({ start, end: Math.max(...ends) });
  }
  return spans;
}

// Each function below answers: if this begins at `start`, where could it end?

function endsOfList(list: Phrases, passage: Passage, start: number): number[] {
  const { byFirstWord, unfiled } = list.index();
  const filed = byFirstWord.get(passage.words[start] ?? '');
  const candidates = filed ? filed.concat(unfiled) : unfiled;
  return candidates.flatMap((phrase) => endsOfPhrase(phrase, passage, start));
}

function endsOfPhrase(phrase: Phrase, passage: Passage, start: number): number[] {
  let ends = [start];
  for (const step of phrase) {
    ends = ends.flatMap((end) => endsOfStep(step, passage, end));
    if (ends.length === 0) break;
    if (ends.length > 1) ends = [...new Set(ends)];
  }
  return ends;
}

function endsOfStep(step: Step, passage: Passage, start: number): number[] {
  switch (step.kind) {
    case 'word':
      return step.forms.includes(passage.words[start] ?? '') ? [start + 1] : [];
    case 'choice': {
      const ends = endsOfList(step.among, passage, start);
      return step.optional ? [start, ...ends] : ends;
    }
    case 'gap':
      return endsOfGap(step.mostWords, passage, start);
    case 'edge':
      return passage.clauseOf[start] === passage.clauseOf[start - 1] ? [] : [start];
  }
}

/** A gap never skips a negation, which would reverse the phrase, or runs into the next sentence. */
function endsOfGap(mostWords: number, { words }: Passage, start: number): number[] {
  const ends = [start];
  for (let at = start; at < start + mostWords && at < words.length; at += 1) {
    if (isSentenceEnd(words[at]) || words[at] === 'not' || words[at] === 'never') break;
    ends.push(at + 1);
  }
  return ends;
}
