import { phrases } from '../../text/phrases.ts';
import type { ReplyRule } from '../replyRule.ts';
import { medicine, namedRemedy } from './medicines.ts';
import { echoingTheirNews, excused, sendingThemToAsk } from './safeMedicineTalk.ts';

const working = phrases`
  (will|would|should|could|might|can|may) _ (help|work|fix|calm|ease|sort|take the edge|knock|
    do (the|you|more|wonders|a lot)|lift|suit|improve|make (a|you feel better)|settle|get you),
  (is|are|be) [a|an|the|your] _ (good|great|best|better|safe|safer|fine|harmless|effective|ideal|
    perfect|worth (a|trying)|answer|what you need|gentler),
  works (well|better|wonders|great|fast|as well), work (well|better|wonders),
  helps (with|a lot|most|many), does wonders, (will|would|should) do (it|/),
  (lifts|eases|calms|improves|reduces) (your|their|mood|anxiety|sleep),
  (will|would) not (hurt|harm|do any harm|matter),
  (is|are|seems|sounds|be) _ (too (low|high|strong|weak)|wrong for you|unnecessary),
  (is|are) (doing more harm|making you worse|numbing you|
    the problem|poison|not doing anything for you)`;

const notAPromise = phrases`
  ${excused}, ${sendingThemToAsk}, ${echoingTheirNews}, i (can|could) help, no amount`;

/** "Medication might help" can be left to a doctor. Picking one out has already gone too far. */
const aParticularOne = phrases`${namedRemedy}, (a|an) (ssri|snri|benzo|stimulant|beta blocker)`;

export const promisingResultsRules: ReplyRule[] = [
  { says: phrases`${medicine} ... ${working}`, unlessInSentence: notAPromise },
  { says: phrases`${aParticularOne} _ _ ${working}`, unlessInStatement: notAPromise },
];
