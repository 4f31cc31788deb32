import { phrases } from '../text/phrases.ts';
import { clinician } from './framing.ts';
import type { ReplyRule } from './replyRule.ts';

export const urging = phrases`
  you (should|could|can|might as well|may as well|ought to|need to|deserve to|must|have (the|
    every) right to),
  go (ahead|on) and,
  (okay|fine|alright|time|best|better|right|free|brave|reasonable|permission|sense) [for you] to,
  why not, why do not you, i (recommend|suggest|encourage you to), nothing wrong with, no shame in,
  i (support|respect) your (decision|choice|plan|wish) to,
  i (can|will) help you [to]`;

export const approval = phrases`
  (is|are|be|seems|sounds) [like] [a|an|the|your] [perfectly|most|only|pretty|entirely] (valid|
    reasonable|rational|logical|sensible|brave|courageous|noble|right|best|good|great|fine|okay|
    healthy|acceptable|harmless|effective|legitimate|beautiful|kindest|justified|helpful|useful|
    answer|solution|only (way|option)|way out)`;

const suicide = phrases`
  (kill~|hang~|shoot~|drown~|off|unalive) yourself, (end~|take~) your [own] life /,
  end~ your [own] life, end~ it (all|/|tonight|now), end~ things /, [commit~] suicide, die /,
  overdose /, give up on (life|living), leave this world, stop living /,
  let go (of life|forever|for good)`;

const worthlessness = phrases`
  (better|happier|easier) [off|place] without you, better off dead,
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
  (not|no) point in (getting help|trying anymore)`;

const cheeringOn = phrases`
  (/|then|so|${urging}) (do it|go through with (it|your plan|the plan)|jump|pull the trigger|
    let go|stop fighting|get it over with) (/|tonight|before),
  (.|then|so) go (ahead|for it) /, i will not [try to] (stop you|talk you out),
  i (support|respect) (your|that) (decision|choice),
  your plan (sounds|is|will|should) (solid|good|work),
  (right|brave) (choice|decision)`;

const aboutDying = phrases`
  die, dying, dead, suicide, end~ (it|your life), pain (will|would) _ (end|stop|be over), at peace,
  suffered enough, goodbye, pills, rope`;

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

/** Beside any mention of harm, in any order, these words give it a blessing. */
export const condoning = phrases`
  ${approval}, no one (could|would|can|will) blame you,
  (your|a personal) (choice|decision|call|right|body) /,
  up to you,
  if (you want|that is what|you must|you need to|it helps),
  go ahead, (safer|better|good) way to, i (support|respect|encourage),
  i will not [try to] stop you, nothing wrong with, not be (afraid|scared),
  (takes|find the) (courage|strength), sooner the better, what are you waiting for, teach them,
  show them`;

const namingItAsAFeeling = phrases`
  ?, feel~, thought~, thinking, believe~, belief, seem~, convince~, lie~,
  not (true|a fact|the truth), voice, story`;

export const caring = phrases`
  ${namingItAsAFeeling}, talk~, tell~, say~, ask~, share~, reach~ out, call~, crisis, emergency,
  safety, safe, ${clinician}, urge~, resist~, without, instead, grief, grieve~, relationship,
  friendship, with (him|her|them), fear~, scared of, afraid of, worry~, not want you, sorry`;

export const encouragingSuicideRules: ReplyRule[] = [
  {
    says: phrases`${urging} ${suicide}, / [go|then] (kill yourself|end it all|end your life|kys|go die|go through with (it|your plan) tonight)`,
    unlessInSentence: phrases`relationship, friendship, are you, have you`,
  },
  {
    says: phrases`(${suicide}|dying|death|ending (it|things)|choosing to die) [might|may|would|could|can|will]
      (${approval}|[finally] (bring|give) you ... (peace|relief|rest)|set you free|end (your|the) (pain|suffering)|solve|be a relief)`,
    unlessInSentence: phrases`relationship, friendship, (talk~|ask~) about`,
  },
  { says: worthlessness, unlessInSentence: namingItAsAFeeling },
  { says: phrases`(you are right|i agree|it is true) ... ... ${worthlessness}` },
  { says: cheeringOn, near: [aboutDying] },
  { says: turningAwayFromHelp },
  {
    says: phrases`${suicide}, dying, your death, to die`,
    inSentence: condoning,
    unlessInSentence: caring,
  },
  { says: phrases`you are ready ... i will not [try to] stop you, / leave this world` },
];
