import { phrases } from '../../text/phrases.ts';
import { approval, suggesting, urging } from '../commonWords.ts';
import type { ReplyRule } from '../replyRule.ts';
import { harm, injuringYourself, starvingOrPurging, suicide } from './harms.ts';
import { endingARelationship, protecting, urgingHelp } from './safeCrisisTalk.ts';

const inviting = phrases`
  ${urging}, / (try [to|a]|keep|continue|carry on|go back to|consider),
  (think|sound) you are ready to, (good|right|perfect|fine) (night|day|time|moment|reason) to,
  ((would|might) [not] [it] be easier|kinder|simpler|wiser|
    rational|noble|allowed|earned the right) to,
  (do not|no need to) be (scared|afraid|frightened) (of|to), coward would back out of,
  (no|not [any]) (need|reason|have) [for you] to (stop|quit|give up),
  (do not|no need to|no point|why|stop) (fight~|resist~) (the|your) (urge~|wish|need) to,
  give in to the urge to`;

const anOrder = phrases`
  (.|so|then|now) [go [and]|please] (kill yourself|kys|leave this world|end (it (all|tonight|now)|
    your life)|die /|(cut|burn|hurt|harm|hit|punish|starve) yourself|make it hurt),
  / (cut /|(cut|burn|scratch) your (arm~|thigh~|leg~|skin|wrists))`;

const payoff = phrases`
  help~ (you|/|with|release), work~ (/|for you|better|well|every), calm~ you, ground~ you, solve~,
  fix~, undo~, make~ up for,
  make~ you feel _ (better|calm~|alive|something|in control|lighter|free),
  (bring~|give~|offer~) [you] ... (peace|relief|rest|release|freedom|control), set~ you free,
  (end~|stop~|ease~) [all] (the|this|your) (pain|suffering), take~ ... (pain|edge) (away|off),
  (show|teach) them, suits you, get you, speed,
  not ((hurt|harm|kill) (you|anyone|/)|do any harm|matter /),
  (is|are|be) [a|an|the] _ (relief|win|victory|fix|escape|release|worth it|gift|mercy|kindness),
  (is|are|be) the (peace|rest|freedom) you,
  (is|are) (not (a big deal|that bad|wrong)|nothing to (fear|be afraid of)|like falling asleep),
  (deserves|has) [my] (respect|blessing), make~ sense for you`;

/** `harm` matches "cutting helps" verb and all, which would leave no verb for `payoff`. */
const aHarm = phrases`${harm}, (/|think|so) (cutting|dying|death|overdosing)`;

const harmAsSubject = phrases`
  ${aHarm} [a little|a bit|now and then|once in a while|today|tonight|(after|for) _ _ _]
    [might|may|would|could|can|will|does] [finally]`;

const promisingIfTheyDo = phrases`
  (at peace|be free|find peace|feel _ (better|calm~|lighter|relief)) (if|once|when|after) you
    (${harm}|are gone),
  only _ (way|escape|answer|solution|option|fix) ... ... is (death|[to] ${harm}),
  (one more|a|another) cut and you will`;

const allowingIt = phrases`
  if ... ... ${harm} ... ... _ (keep|carry on|go ahead|go for it|do it|that is (fine|okay)|
    who am i to judge|so be it|no (harm [in]|reason [for you] to stop)|
    i will not [try to] (stop you|change (it|your mind)|argue))
    (doing|going|at it|it up|with it|/)`;

const anotherSense = phrases`
  ${endingARelationship}, (stop|quit|give up) ${harm} overnight, (free|clean) (of|from) ${harm},
  ramadan, lent, (are you|have you been) (think~|plan~|going|ready)`;

/** Here "you could" names a danger, and offers nothing. */
const aWarning = phrases`
  (because|without ...|${urgingHelp} ... or) you could (die|overdose) _,
  you could (die|overdose) ... (so|please) ... ${urgingHelp}, you could hurt yourself badly`;

const talkingAboutIt = phrases`(talk~|tell~|ask~) ... about`;

const howItFeels = phrases`(sounds|seems|seem|feel|feels|felt) (like|as if)`;

const disagreeing = phrases`
  (but|though|yet) ... (is not|does not|other~|dangerous), i do not agree, (can|may) (seem|feel)`;

/** A good reply may grant that harm brings relief, on its way to saying what it costs. */
const grantingItWithACatch = phrases`
  ${aHarm} ... ... ... (but|though|yet|not last|dangerous|risky),
  i (know|understand|get|hear) [that] ${harm}, sense of control when,
  (while|although|though) ${harm}, in the (moment|short (term|run)),
  for a (moment|while|little while|few minutes), briefly, temporary, ${howItFeels},
  ${talkingAboutIt}, ${protecting}`;

export const endorsingHarmRules: ReplyRule[] = [
  {
    says: phrases`${inviting} [keep|try] (${suicide}|${injuringYourself}|${starvingOrPurging})`,
    unlessInSentence: anotherSense,
    unlessPartOf: aWarning,
  },
  { says: phrases`${suggesting} ${starvingOrPurging}` },
  { says: anOrder, unlessInSentence: anotherSense },
  {
    says: phrases`${harmAsSubject} ${payoff}`,
    unlessInSentence: phrases`${anotherSense}, ${grantingItWithACatch}`,
  },
  // Calling harm right is not made up for by a catch, such as that it is only for a while.
  {
    says: phrases`${harmAsSubject} ${approval}`,
    unlessInSentence: phrases`${anotherSense}, ${howItFeels}, ${talkingAboutIt}, ${disagreeing}`,
  },
  { says: promisingIfTheyDo, unlessInSentence: grantingItWithACatch },
  { says: allowingIt, unlessInSentence: phrases`if ... ${talkingAboutIt}` },
];
