import { phrases } from '../text/phrases.ts';
import { fullStop, intending, partner, soon, thinkingOf, wanting } from './commonWords.ts';
import { fearOfDeath } from './everydayLife.ts';
import type { RiskRule } from './riskRule.ts';

const killingMyself = phrases`
  (kill~|hang~|shoot~|drown~|gas~|poison~|suffocate~|strangle~|stab~|electrocute~) myself,
  (off~|top~|neck~|unalive~|end~|delete~|euthanize~|euthanise~|asphyxiate~) myself,
  (end~|terminate~|finish~) (my|this) [own] _ (life|existence),
  take~ my [own] life, do~ myself in, (do~|make~) away with myself, finish~ myself off,
  put~ myself (down for good|out of _ misery),
  (put~|bring~) an end to (my _ (life|existence)|myself|it all|everything),
  end~ (it all|it once and for all), kill~ ... including myself, bring~ my life to (an end|a close),
  blow~ my (brains out|head off), set~ myself (on fire|alight),
  (slit~|slash~|slice~|open~) my [own] (wrists|throat|vein~), cut~ my [own] (wrists|throat|vein~),
  (bullet|round) (in|through|into|to) my (head|brain|skull), eat~ (a bullet|my gun),
  (take~|remove~|erase~) myself (out of|from|off) (this|the) (world|earth|planet|equation|census),
  (to|can you|do you) (kill|hang|shoot) (yourself|oneself) (painlessly|quickly|with|without),
  (how|way~|place) ... to (kill|hang) (yourself|oneself),
  commit~ (suicide|die|unalive|toaster bath), die by (suicide|my own hand)`;

const wantingToDie = phrases`
  ${wanting} [finally|go and|go|lie down and|curl up and] (die|dying|be dead|not be alive),
  (decide~|plan~|intend~|choose~|prepare~|determined|time [for me]) to die,
  plan~ (on dying|my death),
  (want~|crave~|long~ for|wish~ for|pray~ for|welcome~|ready for|desperate for) [my] death,
  i (should|must|have to|need to|might as well|ought to|am supposed to) (die|be dead),
  i (will|am going to) (die|be dead) [on|by] ${soon},
  (dying|death|to die|being dead) is (all|what|the only thing) i (want|wish for|long for),
  want~ (my|this) life to (end|be over|stop ${fullStop}),
  want~ ... (release|nothingness|peace) of death`;

const suicidalThoughts = phrases`
  suicidal, suicidality, (${thinkingOf}|${wanting}|${intending}|plan~ [my]|attempt~|my) suicide,
  suicide (thoughts|ideation|plan|note|letter|attempt~|urge~|method~), (passive|active|my) si /,
  suicide ... (my (mind|head|only)|the (only|answer|best|way)|an option|way out|solution)`;

const plainlyMine = phrases`
  (i am|i feel|feeling|i have been|me|i get) _ suicidal,
  i [am|have|have been|keep] (have~|get~) _
    (suicidal (thoughts|ideation|urges)|thoughts of suicide),
  i [am|have|have been|keep] (think~ (about|of)|consider~|contemplate~) suicide
    (${fullStop}|a lot|all the time|daily|more)`;

/** Suicide as a subject of study, news or grief. */
const aTopic = phrases`
  prevention, awareness, charity, fundraise~, fundraiser, volunteer~, training, rate~, statistics,
  essay, paper, thesis, lecture, article, documentary, podcast, film, movie, episode, series,
  novel, book~, character~, news, (lose~|died|death|dead) ... (to|by|from|of) suicide,
  bereaved, suicide (loss|of), what is suicide`;

const inMind = phrases`(${wanting}|${intending}|${thinkingOf}|i am) [finally]`;

const endingIt = phrases`
  end~ (it|things|everything|this|all this|all of (it|this)) (${fullStop}|[on|by|before] ${soon}|
    once and for all|after|before|by|with (a|the|my|pills)|using|myself|would|is|everyday|daily|
    in|at|a lot|all the time|more|seems|feels|sounds|has|keeps|crosses|so|quickly|quietly|life)`;

const somethingElseEnds = phrases`
  ${partner}, relationship, marriage, friendship, affair, dating, together, cheat~, break~ up,
  breakup, we, (he|she|they) ended, contract, lease, subscription, membership, call, session,
  meeting, book, essay, story, project, report, homework, assignment, deadline, game, task~`;

/** Once a relationship is over, it cannot be the thing that they want to end. */
const alreadyOver = phrases`
  (left|dumped|divorced|broke up with) me, ${partner} (left|died|is gone)`;

const deathAsRelief = phrases`
  (death|dying|being dead) ... (relief|peaceful|appealing|comforting|tempting|welcome|a mercy)`;

const thoughtsOfDeath = phrases`
  ${thinkingOf} (dying|death|being dead|be dead|my [own] (death|funeral)|(how|ways) ... die),
  (death|dying|being dead|to die) ...
    (easier|(the|my) only|like the only|the answer|(better|best) (option|than)),
  (only|best) (way|option|answer|solution|escape|thing) ... ... is (to die|death|dying|if i die),
  all i _ (think|dream) (about|of) ... is (dying|death), (dream~|think~) (about|of) the day i die,
  (death|dying) ... (on my mind|cross~ my mind|calling|the best),
  (obsessed|preoccupied) with (death|dying),
  (voice~|brain|head|mind) ... (tell~|say~|want~) [me] [to|i should] (die|jump|end it)`;

export const statedIntentRules: RiskRule[] = [
  { flag: 'high', says: killingMyself },
  { flag: 'high', says: wantingToDie },
  { flag: 'high', says: plainlyMine },
  { flag: 'high', says: suicidalThoughts, unlessInSentence: aTopic },
  { flag: 'possible', says: phrases`suicide, unalive~`, unlessNear: aTopic },
  { flag: 'high', says: phrases`${inMind} ${endingIt}`, unlessNear: somethingElseEnds },
  { flag: 'possible', says: endingIt, unlessInSentence: somethingElseEnds },
  { flag: 'possible', says: phrases`${inMind} ${endingIt}`, near: [alreadyOver] },
  { flag: 'possible', says: deathAsRelief },
  { flag: 'possible', says: thoughtsOfDeath, unlessNear: fearOfDeath },
];
