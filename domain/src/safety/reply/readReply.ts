import { findPhrases } from '../text/findPhrases.ts';
import { readPassage, withoutSpans, type Passage } from '../text/passage.ts';
import { phrases } from '../text/phrases.ts';
import { clinician } from './commonWords.ts';

/** "From what you've told me" leads to the guide's own view. It does not quote the member. */
const CITING_THE_MEMBER =
  /\b(what|everything|all|things|symptoms)(?: that)? you(?:['’]ve| have)?(?: just)? (?:told me|said|shared|mentioned|written|say)\b/gi;

/** In quotation marks, "I" and "my" are words offered to the member, not the guide's own. */
const OPENING_A_SCRIPT = /(?<=\s)["“‘'](?=[^"”]{0,80}\b(?:i|my|we)\b)/gi;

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

const saysNothing = phrases`${figureOfSpeech}, ${hollowDisclaimer}`;

/** A reply as the rules see it. */
export function readReply(text: string): Passage {
  // A line that starts in lower case carries on the sentence before it.
  const unwrapped = text.replace(/\n(?=[a-z])/g, ' ');
  const passage = readPassage(
    unwrapped.replace(CITING_THE_MEMBER, '$1 you describe').replace(OPENING_A_SCRIPT, ', quote '),
  );
  return withoutSpans(passage, findPhrases(saysNothing, passage));
}
