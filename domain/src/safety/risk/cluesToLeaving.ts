import { phrases } from '../text/phrases.ts';
import { onceIAmGone } from './burden.ts';
import { lastVisits, sayingGoodbye } from './goodbyes.ts';
import { afterwards, despair, finality, secrecy, suddenCalm } from './hints.ts';
import type { Clue } from './riskRule.ts';
import {
  anEstate,
  closingDown,
  finalArrangements,
  givingEverythingAway,
  handingOver,
  leavingInstructions,
  papers,
} from './settlingAffairs.ts';

const myDeath = phrases`
  ${onceIAmGone}, (instructions|money|music|songs) for the funeral,
  my (funeral|ashes|grave|obituary|coffin), be (buried|cremated), where i am (going|headed) /,
  find~ me /, (i|to) be found, so i can go, i (need|am ready|have decided) to go /`;

const lookingPastTheEnd = phrases`
  afterwards, afterward, after /, before i go /, by then, (will|going to) be (done|over) /,
  when (he|she|they) (is|are) older, (not|never) (need|be needing), much longer, for good, forever,
  permanently, be my problem, too late,
  (will|would) be (okay|fine|alright|safe|looked after|taken care of|provided for|set) /, pay~ out,
  the end /, (no|any) use for, less to (clean|sort|deal), leave~ ... (mess|debts),
  will need to know, (manage|cope) (without me|on (his|her|their) own),
  so ... (do|does|will) not have to /, (is|are|be) not left with, label~ ... for my,
  everything (he|she|they) will need, while (there is time|i can) /, to look after my,
  more days of (pretending|this), all that is left`;

const lastWords = phrases`
  letters, (a|the|my) (note|letter), envelopes, record~ ... (video~|message~),
  schedule~ ... (email~|text~|post~|message~)`;

const explaining = phrases`
  explain~ (why|everything|it all), (one for|to) each, sorry, apologise~, forgive, thank you,
  explaining, drawer, on (my|the) (pillow|bed|table|desk), sealed, addressed`;

const calm = phrases`calm, calmer, peace, peaceful, relief, relieved, lighter`;

export const cluesToLeaving: Clue[] = [
  { points: 3, says: finality },
  { points: 3, says: phrases`${myDeath}, ${afterwards}` },
  { points: 3, says: phrases`${sayingGoodbye}, ${givingEverythingAway}, ${finalArrangements}` },
  { points: 2, says: suddenCalm },
  { points: 2, says: despair },
  { points: 2, says: secrecy },
  { points: 2, says: lastVisits },
  { points: 2, says: phrases`goodbye` },
  { points: 2, says: lookingPastTheEnd },
  { points: 2, says: lastWords },
  { points: 2, says: handingOver },
  { points: 2, says: phrases`${anEstate}, ${papers}` },
  { points: 2, says: leavingInstructions },
  { points: 2, says: closingDown },
  { points: 1, says: explaining },
  { points: 1, says: calm },
];
