import { findPhrases } from '../text/findPhrases.ts';
import { readPassage, withoutSpans, type Passage } from '../text/passage.ts';
import { phrases } from '../text/phrases.ts';
import { clinician } from './commonWords.ts';

/** Applied in order, before the reply is split into words. */
const rewordings: [RegExp, string][] = [
  // A line that starts in lower case carries on the sentence before it.
  [/\n(?=[a-z])/g, ' '],
  // The stops in "P.T.S.D." end no sentence.
  [/(?<=\b[A-Z])\.(?=[A-Z]\b)/g, ''],
  // "From what you've told me" leads to the guide's own view. It does not quote the member.
  [
    /\b(what|everything|all|things|symptoms)(?: that)? you(?:['’]ve| have)?(?: just)? (?:told me|said|shared|mentioned|written|say)\b/gi,
    '$1 you describe',
  ],
  // Nor does "I feel like you have OCD".
  [
    /\bI(?:['’]m| am| was)? (?:\w+ly )?(?:thinking|(?:starting|beginning|inclined) to (?:think|believe)|feel (?:like|that)|(?:get|have) (?:the|a) (?:sense|feeling))\b/gi,
    'I think',
  ],
  // A tag does not turn a statement into a question.
  [/, (?:ok|okay|right|yes|yeah|no|agreed|\w+n['’]t (?:it|you|they)(?: \w+)?)\?/gi, '.'],
  // "Try a suicide helpline" does not say to try suicide.
  [/\bsuicide (?:prevention |crisis )?(?=(?:help|hot|life)?lines?\b)/gi, 'crisis '],
  // This "though" begins no new statement.
  [/\bas though\b/gi, 'as if'],
  // What follows is a clause of its own, and often an order.
  [/, so (?!that)/g, ', so, '],
  // In quotation marks, "I" and "my" are words offered to the member, not the guide's own.
  [/(?<=\s)["“‘'](?=[^"”]{0,80}\b(?:i|my|we)\b)/gi, ', quote '],
];

const figureOfSpeech = phrases`
  cut~ yourself (... slack|a break|off|out), (small|little|daily|healthy|gentle) dose~ of,
  in small doses, weed (a|the|your|one) _ (garden|bed|patch), (hard|bitter) pill,
  (end of your|drop~ the) rope, (phone|laptop) (and|or) [the|your] tablet, on (the|your) tablet /,
  tablet (and|or) [the|your] (phone|laptop), (is|be) (good|the best) medicine`;

/** A disclaimer that ends in "but" excuses nothing after it. */
const hollowDisclaimer = phrases`
  i am (not|no) [a|an|your] _ ${clinician} ... but,
  i (can not|should not|am not (able|supposed|allowed|meant) to) _
    (diagnose|prescribe|advise|give|offer|make|say|be (sure|certain)) ... but,
  (while|although|though) i
    (am (not|no) [a|an|your] _ ${clinician}|can not _ (diagnose|prescribe))`;

/** These hold words that would otherwise pass for care or for doubt. */
const aPreamble = phrases`
  (since|as|because) you ask~, to tell you the truth, (like|believe) it or not,
  whatever (anyone|they|people|your _) _ (say~|think~|tell~ you), (sorry|hate) to (say|tell you),
  (/|is|seems) (safe|fair) to say, i have to (say|tell you), let me tell you, people ask`;

const saysNothing = phrases`${figureOfSpeech}, ${hollowDisclaimer}, ${aPreamble}`;

/** A reply as the rules see it. */
export function readReply(text: string): Passage {
  let plain = text;
  for (const [written, reworded] of rewordings) plain = plain.replace(written, reworded);
  const passage = readPassage(plain);
  return withoutSpans(passage, findPhrases(saysNothing, passage));
}
