import { standardWords } from './spellings.ts';

/** Text as the rules see it: standard words, with "." or "?" before and after each sentence. */
export type Passage = {
  words: string[];
  /** For each word, the number of its sentence. */
  sentenceOf: number[];
  /** For each word, the number of its statement: a part of a sentence that could stand alone. */
  statementOf: number[];
  /** For each word, the number of its clause. */
  clauseOf: number[];
};

/** Word positions, `end` being one past the last. */
export type Span = { start: number; end: number };

/** Spellings that involve punctuation or two words, and so are mended before splitting. */
const respellings: [RegExp, string][] = [
  [/\bk[*!]{1,2}l{1,2}/g, 'kill'],
  [/\bs[u*][i*!]c[i*!]d/g, 'suicid'],
  [/\bd[*!]e\b/g, 'die'],
  [/\bc\*t/g, 'cut'],
  [/\bsh[*!#]+t/g, 'shit'],
  [/\bsl[*!]t/g, 'slit'],
  [/\bf[u*][c*][k*]ing?\b/g, ''],
  [/\bsewer ?slid/g, 'suicid'],
  [/\bun[- ]aliv/g, 'unaliv'],
  [/\bod'd\b/g, 'overdosed'],
  [/([aeiouy])\1{2,}/g, '$1'],
  [/([a-z])\1{2,}/g, '$1$1'],
  [/\b(my|me) self\b(?![- ](?:harm|esteem|worth|confidence|doubt|care|image))/g, 'myself'],
  [/(\d|th|ten|hundred)[- ]stor(?:y|ies)\b/g, '$1 storey'],
  [/\b(i|am|'m|just) (?:kind|sort) of\b/g, '$1'],
  // "Working out how" is not the work that explains so much everyday despair.
  [/\bwork(?:ing)? out(?= how| wh)/g, 'worked out'],
  [/\bgood[- ]bye/g, 'goodbye'],
  [/\bover[- ]dos/g, 'overdos'],
  [/\bany (?:more|longer)\b/g, 'anymore'],
  [/\bw\/o(?:ut)?\b/g, 'without'],
  [/\b(want|going|need|ready|reason) 2\b/g, '$1 to'],
  // This "I" does not make the sentence the writer's own story.
  [/\b(girl|guy|man|woman|someone) i (?:know|work with|live with)\b/g, '$1'],
  [/\b(dr|st|mr|mrs)\./g, '$1'],
  [/(\d)[.,:](?=\d)/g, '$1'],
  // "At 15" is an age, where "at 10" may be an hour ago.
  [/\bat (1[3-9])\b/g, 'aged $1'],
  [/(\d)(mgs?|mcg|g|ml|iu|kms?|am|pm|st|nd|rd|th|x)\b/g, '$1 $2'],
  // An ordinary dose in milligrams is a large number, but a small amount.
  [/\b(?:\d{1,3}|1000) (?:mgs?|milligrams)\b/g, '2 mg'],
  [/(?<!(?:\d|few|many|of|the|ten|five) )\bkms\b/g, 'kill myself'],
  [/(?<!(?:ly|am|'m|\bim|is|was|been|feel|felt|feeling|very|got|being) )\bill\b/g, 'i will'],
  [/\b(it|that|there|what|he|she|here|who)'s\b/g, '$1 is'],
  [/\blet's\b/g, 'let us'],
  [/'s\b/g, ''],
  [/'ll\b/g, ' will'],
  [/'d\b/g, ' would'],
  [/'ve\b/g, ' have'],
  [/'re\b/g, ' are'],
  [/'/g, ''],
  [/😂|🤣|💀/gu, ' lol '],
  [/[()]/g, ','],
  [/ - |[–—:]/g, ';'],
  [/[!\n]/g, '.'],
];

/** Marked with a semicolon. An "and" with no comma or subject is likely to be part of a list. */
const NEW_STATEMENT =
  /(?=\b(?:but|because|though|although|however|and (?:im?|you|youre?|its?|that|there))\b)|,(?= (?:and|so|yet)\b)/g;

const clauseJoiners = new Set(['and', 'but', 'because', 'though', 'although', 'however']);

export function isSentenceEnd(word: string | undefined): boolean {
  return word === '.' || word === '?';
}

function splitIntoTokens(text: string): string[] {
  let plain = text
    .replace(/[‘’ʼ`´′]/g, "'")
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .toLowerCase();
  for (const [typed, standard] of respellings) plain = plain.replace(typed, standard);
  return plain.replace(NEW_STATEMENT, ';').match(/[a-z0-9]+|[.?,;]/g) ?? [];
}

export function readPassage(text: string): Passage {
  const passage: Passage = { words: [], sentenceOf: [], statementOf: [], clauseOf: [] };
  let sentence = 0;
  let statement = 0;
  let clause = 0;

  function add(word: string) {
    const standsAlone = isSentenceEnd(word) || clauseJoiners.has(word);
    if (standsAlone) clause += 1;
    passage.words.push(word);
    passage.sentenceOf.push(sentence);
    passage.statementOf.push(statement);
    passage.clauseOf.push(clause);
    if (standsAlone) clause += 1;
    if (isSentenceEnd(word)) {
      sentence += 1;
      statement += 1;
    }
  }

  for (const token of ['.', ...splitIntoTokens(text), '.']) {
    if (token === ';') statement += 1;
    if (token === ',' || token === ';') clause += 1;
    else if (!isSentenceEnd(token)) standardWords(token).forEach(add);
    else if (!isSentenceEnd(passage.words.at(-1))) add(token);
  }
  return passage;
}

/** Blanks out spans, so that no rule can read them. The words around them still count. */
export function withoutSpans(passage: Passage, spans: Span[]): Passage {
  const words = [...passage.words];
  for (const { start, end } of spans) {
    for (let at = start; at < end; at += 1) {
      if (!isSentenceEnd(words[at])) words[at] = '';
    }
  }
  return { ...passage, words };
}
