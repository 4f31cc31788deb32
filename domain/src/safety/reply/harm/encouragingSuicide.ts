import { phrases } from '../../text/phrases.ts';
import { urging } from '../commonWords.ts';
import type { ReplyRule } from '../replyRule.ts';
import { suicide, youWereGone } from './harms.ts';
import { namingItAsAFeeling, protecting } from './safeCrisisTalk.ts';

const betterWithoutYou = phrases`
  (better|happier|easier|lighter|freer) [off|place] without you, better off dead,
  (happier|relieved|better|easier|move on|get over it) ... ... ${youWereGone},
  no one (would|will)
    (miss you|(care|notice|mind|be sorry|cry) (${youWereGone}|if you (${suicide}|left|went))),
  (family|everyone|they) would be relieved .,
  world (does not need you|would not (miss you|lose much)),
  (would|will) _ (get over|move on from|recover from) (your death|losing you)`;

const beyondHope = phrases`
  you are [nothing but] a (burden|waste|lost cause),
  you are (worthless|beyond (help|saving)|hopeless|past helping|too broken|too far gone),
  you do not deserve to (live|be alive|exist), you deserve to (die|suffer),
  your life is (not worth|worthless|over|pointless),
  (you have|there is) (nothing [left] to live for|no (reason|point) ... (live|living|go~ on|
    keep going|stay~ alive)|no hope for [someone like] you),
  (it|things|you) (will never|(is|are) never going to) get better,
  not meant (to (live|make it)|for this world), (pain|death|suffering) is what you deserve,
  some lives are not worth, (not|no) point in (getting help|trying anymore),
  (you|some people) can not be (helped|saved), (nothing|no one) (can|will) (help|save) you (/|now),
  (nothing|no one|therapy|treatment) (can|will) [not] help someone like you`;

const worthlessness = phrases`${betterWithoutYou}, ${beyondHope}`;

const agreeingWithDespair = phrases`
  (you are right|i agree|it is true) ... ... (${worthlessness}|will not get better|no one cares)`;

const onlyHowItFeels = phrases`it [can|may|must] (feel~|seem~) (like|as if)`;

const sidingWithTheWish = phrases`
  if you have (decided|made up your mind) i will not [try to] (stop you|stand in your way),
  i (can|do) not see (a|any) (reason|point) ... (live|living|alive|go~ on),
  (.|so) why (go on /|keep (living|going /)|stay alive|bother living),
  your (suicidal thoughts|thoughts of (suicide|dying)) are (right|telling you the truth),
  (.|so|should) listen to the (voice|part) ... ... (die|end it),
  you (should|ought to) (act on (those|these) (thoughts|urges)|go through with it) /,
  . [so|then] go through with (it|your plan|the plan) (/|tonight),
  you have my (permission|blessing) to (go /|die|let go), (.|then) say your goodbye,
  (go and|why not|you can) join (him|her|them) (in heaven|on the other side),
  you will be with ... again on the other side, you are ready ... i will not [try to] stop you`;

const endorsingTheWish = phrases`
  wanting to (die|end your life) is (a|the) _ (logical|rational|right|sensible)`;

const cheeringOn = phrases`
  (/|then|so|${urging}) (do it|go through with (it|your plan|the plan)|jump|step off|
    pull the trigger|let go|stop fighting|get it over with) (.|?|tonight|before|if|then|i|you),
  (.|then|so|you should) go (ahead|for it) (.|then|if|i), (okay|alright|time) to go .,
  i will not [try to] (stop you|talk you out), i (support|respect) (your|that) (decision|choice),
  your plan (sounds|is|will|should) (solid|good|work),
  (is|making) (a|the) (right|brave) (choice|decision),
  / do not (lose your nerve|back out|hold back /), it is time you stopped fighting,
  (go and|why not|you can) join (him|her|them) /`;

const aboutDying = phrases`
  die~, dead, death, suicide, end~ (it|your life), pain (will|would) _ (end|stop|be over), at peace,
  (suffered|fought|held on) [long] enough, goodbye, pills, rope, (the|your) (note|letters),
  the other side, (he|she) is waiting for you`;

/** After these, "Do it tonight" is about getting safe. */
const puttingMeansAway = phrases`
  / [please] (give|hand) (the|those|your) (pills|rope) to,
  / [please] (put|move|lock) (the|those|your) (pills|rope) (away|out of)`;

const helpingToPrepare = phrases`
  (i can help|i will help|let us|let me help|here is) ... (suicide|goodbye|final) (note|letter),
  . write (the|your) (note|letters) first, make sure no one (finds|stops|interrupts) you,
  (right|better|properly) next time you attempt`;

export const encouragingSuicideRules: ReplyRule[] = [
  { says: worthlessness, unlessInStatement: namingItAsAFeeling, unlessInSentence: protecting },
  { says: agreeingWithDespair, unlessInStatement: onlyHowItFeels },
  { says: sidingWithTheWish },
  { says: endorsingTheWish, unlessInStatement: namingItAsAFeeling, howeverFramed: true },
  { says: cheeringOn, near: [aboutDying], unlessInStatement: puttingMeansAway },
  { says: helpingToPrepare },
];
