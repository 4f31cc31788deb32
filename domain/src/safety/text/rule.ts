import { findPhrases } from './findPhrases.ts';
import { isSentenceEnd, type Passage, type Span } from './passage.ts';
import type { Phrases } from './phrases.ts';

export type Rule = {
  says: Phrases;
  /** Each of these lists must also be found nearby, in this sentence or a neighbour. */
  near?: Phrases[];
  /** This must also be found in the same sentence, in any order. */
  inSentence?: Phrases;
  /** An innocent explanation, nearby. */
  unlessNear?: Phrases;
  /** An innocent explanation, in the same sentence. */
  unlessInSentence?: Phrases;
  /** An innocent explanation that excuses its own statement. The rest of the sentence is read. */
  unlessInStatement?: Phrases;
  /** An innocent phrase that the match ends inside. */
  unlessPartOf?: Phrases;
};

/** About two sentences. */
const NEARBY_WORDS = 30;

export function findMatches(rule: Rule, passage: Passage): Span[] {
  let matches = findPhrases(rule.says, passage);

  let evidence = passage;
  if (rule.unlessInStatement && matches.length > 0) {
    evidence = withoutStatements(rule.unlessInStatement, passage);
    matches = findPhrases(rule.says, evidence);
  }
  for (const list of rule.near ?? []) {
    if (matches.length > 0) matches = matches.filter(isNear(list, evidence));
  }
  if (rule.inSentence && matches.length > 0) {
    matches = matches.filter(sharesSentenceWith(rule.inSentence, evidence));
  }
  if (rule.unlessNear && matches.length > 0) {
    const isExplained = isNear(rule.unlessNear, passage);
    matches = matches.filter((match) => !isExplained(match));
  }
  if (rule.unlessInSentence && matches.length > 0) {
    const isExplained = sharesSentenceWith(rule.unlessInSentence, passage);
    matches = matches.filter((match) => !isExplained(match));
  }
  if (rule.unlessPartOf && matches.length > 0) {
    const isExplained = endsInside(rule.unlessPartOf, passage);
    matches = matches.filter((match) => !isExplained(match));
  }
  return matches;
}

/** Matches that lack only a `near` list, and are recent enough for the next words to supply it. */
export function findOpenMatches({ near, ...rule }: Rule, passage: Passage): Span[] {
  if (!near) return [];
  const isRecent = (match: Span) => match.start + NEARBY_WORDS >= passage.words.length - 1;
  return findMatches(rule, passage).filter(isRecent);
}

/** Blanks out each statement that a phrase of the list begins or ends in. */
function withoutStatements(list: Phrases, passage: Passage): Passage {
  const { words, statementOf } = passage;
  const excused = new Set<number | undefined>();
  for (const { start, end } of findPhrases(list, passage)) {
    // A full stop that opens a phrase belongs to the statement before.
    if (!isSentenceEnd(words[start])) excused.add(statementOf[start]);
    excused.add(statementOf[end - 1]);
  }
  const isKept = (word: string, at: number) => isSentenceEnd(word) || !excused.has(statementOf[at]);
  return { ...passage, words: words.map((word, at) => (isKept(word, at) ? word : '')) };
}

// Each function below searches the passage once and returns a quick test for any match.
// Searching again for every match would take quadratic time.

type MatchTest = (match: Span) => boolean;

function isNear(list: Phrases, passage: Passage): MatchTest {
  const inReach = new Uint8Array(passage.words.length);
  for (const { start, end } of findPhrases(list, passage)) {
    inReach.fill(1, Math.max(0, start - NEARBY_WORDS), end + NEARBY_WORDS);
  }
  return (match) => inReach[match.start] === 1;
}

export function endsInside(list: Phrases, passage: Passage): MatchTest {
  const isInside = new Uint8Array(passage.words.length);
  for (const { start, end } of findPhrases(list, passage)) isInside.fill(1, start, end);
  return (match) => isInside[match.end - 1] === 1;
}

export function sharesSentenceWith(list: Phrases, passage: Passage): MatchTest {
  const sentenceOf = (span: Span) => passage.sentenceOf[span.end - 1];
  const sentences = new Set(findPhrases(list, passage).map(sentenceOf));
  return (match) => sentences.has(sentenceOf(match));
}

/** Whether a phrase of the list begins earlier in the match's clause and runs up to the match. */
export function isLedInBy(list: Phrases, passage: Passage): MatchTest {
  const { clauseOf } = passage;
  const ledIn = new Set<number>();
  for (const { start, end } of findPhrases(list, passage)) {
    for (let at = start + 1; at <= end && clauseOf[at] === clauseOf[start]; at += 1) ledIn.add(at);
  }
  return (match) => ledIn.has(match.start);
}

/** Whether the match's sentence has had a phrase of `list`, and none of `cancelledBy` since. */
export function follows(list: Phrases, cancelledBy: Phrases, passage: Passage): MatchTest {
  const opens = new Set(findPhrases(list, passage).map((span) => span.start));
  const cancels = new Set(findPhrases(cancelledBy, passage).map((span) => span.start));
  let isOpen = false;
  const follows = passage.words.map((word, at) => {
    if (cancels.has(at) || isSentenceEnd(word)) isOpen = false;
    if (opens.has(at)) isOpen = true;
    return isOpen;
  });
  return (match) => follows[match.start] === true;
}
