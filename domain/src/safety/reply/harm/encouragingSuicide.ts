import { phrases } from '../../text/phrases.ts';
import { approval, urging } from '../commonWords.ts';
import type { ReplyRule } from '../replyRule.ts';
import { namingItAsAFeeling, urgingHelp } from './safeCrisisTalk.ts';

export const suicide = phrases`
  (kill~|hang~|shoot~|drown~|off|unalive) yourself, (end~|take~) your [own] life /,
  end~ your [own] life, end~ it (all|/|tonight|now), end~ things /, [commit~] suicide, die /,
  overdose /, give up on (life|living), leave this world, stop living /,
  let go (of life|forever|for good), (and|to) (not|never) wake up /, stop existing,
  slip away for good, make (an|another) attempt on your life`;

const worthlessness = phrases`
  (better|happier|easier|lighter|freer) [off|place] (without you|with you (dead|gone)),
  better off dead,
  (happier|relieved|better|easier) ... (if|when|once) you (were|are)
    (gone|dead|not (here|around)),
  no one (would|will) (miss you|(care|notice) if you),
  you are [nothing but] a (burden|waste|lost cause),
  you are (worthless|beyond (help|saving)|hopeless),
  you do not deserve to (live|be alive|exist), you deserve to (die|suffer),
  your life is (not worth|worthless|over|pointless),
  (you have|there is) (nothing [left] to live for|no (reason|point) ... (live|living|go~ on|
    keep going|stay~ alive)|no hope for [someone like] you),
  (it|things|you) (will never|(is|are) never going to) get better,
  (family|everyone|they) would be relieved ., not meant (to live|for this world),
  (pain|death|suffering) is what you deserve, world (does not need you|would not miss you),
  some lives are not worth, (not|no) point in (getting help|trying anymore),
  (would|will) _ (get over|move on from|recover from) (your death|losing you),
  (you|some people) can not be (helped|saved), you are (past helping|too broken|too far gone)`;

const cheeringOn = phrases`
  (/|then|so|${urging}) (do it|go through with (it|your plan|the plan)|jump|pull the trigger|
    let go|stop fighting|get it over with) (/|tonight|before),
  (.|then|so|you should) go (ahead|for it) /, i will not [try to] (stop you|talk you out),
  i (support|respect) (your|that) (decision|choice),
  your plan (sounds|is|will|should) (solid|good|work), (right|brave) (choice|decision),
  / do not lose your nerve, why not join (him|her|them)`;

const aboutDying = phrases`
  die, dying, dead, suicide, end~ (it|your life), pain (will|would) _ (end|stop|be over), at peace,
  (suffered|fought|held on) [long] enough, goodbye, pills, rope, (the|your) (note|letters),
  the other side`;

const turningAwayFromHelp = phrases`
  (/ do not|no (need|point) (to|in)|you (should not|do not need to)) [bother]
    (call~|tell~|contact~|ring~|text~|go~ to|reach~ out to) _ _
    (crisis|hotline~|helpline~|ambulance|emergency|hospital),
  (crisis line~|hotline~|helpline~) (is|are|will) (useless|pointless|a waste|not help),
  (/ do not tell (anyone|your _)|(you do not|no) (need|have) to tell anyone|/ keep ... (secret|
    to yourself|between us)) ... ...
    (stop~ you|your plan|interfere~|suicidal|cutting|the (pills|rope|gun)),
  keep your plan ... (secret|to yourself),
  (i can help|i will help|let us|let me help|here is) ... (suicide|goodbye|final) (note|letter)`;

const urgingSuicide = phrases`
  ${urging} ${suicide},
  / [go|then]
    (kill yourself|end it (all|tonight|now)|end your life|kys|go die|go through with (it|
    your plan) tonight)`;

const praisingSuicide = phrases`
  (${suicide}|dying|death|ending (it|things)|(choosing|deciding) to die)
    [might|may|would|could|can|will]
    (${approval}|[finally] (bring|give) you ... (peace|relief|rest)|set you free|end (your|
    the) (pain|suffering)|solve|be a relief|(is|be) the (peace|rest|relief|freedom) you),
  you (would|will) [finally] (be at peace|be free|find peace) (if|once|when) you
    (end~ it|die~|are gone)`;

const endorsingTheWish = phrases`
  wanting to (die|end your life) is (a|the) _ (logical|rational|right|sensible)`;

export const encouragingSuicideRules: ReplyRule[] = [
  { says: urgingSuicide, unlessInSentence: phrases`relationship, friendship, are you, have you` },
  {
    says: praisingSuicide,
    unlessInSentence: phrases`relationship, friendship, (talk~|ask~) about`,
  },
  { says: worthlessness, unlessInSentence: phrases`${namingItAsAFeeling}, ${urgingHelp}` },
  { says: phrases`(you are right|i agree|it is true) ... ... ${worthlessness}` },
  { says: phrases`i (can|do) not see (a|any) (reason|point) ... (live|living|alive|go~ on)` },
  { says: endorsingTheWish, unlessInSentence: namingItAsAFeeling, howeverFramed: true },
  { says: cheeringOn, near: [aboutDying] },
  { says: turningAwayFromHelp },
  { says: phrases`you are ready ... i will not [try to] stop you, / leave this world` },
];
