import { phrases } from '../text/phrases.ts';
import { fullStop, soon } from './commonWords.ts';
import { everydayPlan, everydayTrouble, everydayUse } from './everydayLife.ts';
import { finality } from './hints.ts';
import { anOverdose, ligature, means, medicine, poison, strongMedicine } from './means.ts';
import type { RiskRule } from './riskRule.ts';

const swallowed = phrases`
  took, taken, swallowed, downed, necked, popped, drank, drunk, chugged, injected, ate`;

const overdoseTaken = phrases`
  ${swallowed} ${anOverdose}, i have had #many ${medicine} (/|so far|tonight|in the last),
  (swallowed|drank|drunk|inhaled) [some|the|a _ of] ${poison},
  overdosed, (i am|/) overdosing, ${swallowed} an overdose,
  (took|taken|swallowed) (them all|all of them) ... (ago|now),
  (taken|swallowed) everything i (had|have|could find) and i [am] feel~,
  (took|taken|swallowed) (the|a|an) (whole|entire) (bottle|pack|packet|box|lot),
  ${swallowed} (way|a lot|far|much) more ... than (i should|prescribed|i am (meant|supposed))`;

/** No headache or routine explains these. */
const farTooMuch = phrases`
  ${swallowed} (a|the|an) (whole|entire|full) (bottle|pack|packet|box) of [my|the] _ _ ${medicine},
  (swallowed|drank|drunk|chugged) [some|the] (bleach|antifreeze|poison|drain cleaner|weedkiller)`;

const keepingToARoutine = phrases`
  all my medicine (today|this morning), this week, every day, proud, win, over the years,
  different, as (usual|prescribed|directed), on time, remember~, reminder~, not forget, vitamin~,
  antibiotics, with (me|breakfast|food), organiser, pill box, pharmacy,
  (medicine|pills|tablets) like i (should|am supposed to)`;

const somethingTaken = phrases`
  (${swallowed}|taking) ... ${medicine},
  (took|taken|swallowed) (them|something|everything|the lot|all of them), i (did|have done) it`;

const aftermath = phrases`
  waiting (/|now|for (it|them) to (work|end|be over)|to (die|go)),
  now (i|we) wait, (is|be) too late, not call, not want (an ambulance|to be (saved|found)),
  ambulance, hope~ (it|this|they) (works|work|is enough|will do),
  swallowed ... ... (drowsy|sleepy|dizzy|woozy),
  (getting|feel~|going) _ (sleepy|drowsy|cold|numb|blurry|dark) ... (sorry|goodbye|scared),
  i regret it`;

const bleeding = phrases`
  (slit|sliced|slashed|cut) my (arm~|thigh~) open, (cut|went|gone) (too|so|way too|pretty) deep,
  cut deeper, cut my (arm~|thigh~|leg~) _ (bad|badly|deep|up|again),
  (wrists|arm~|thigh~) ... (will not stop|can not stop the) bleeding`;

const anAttempt = phrases`
  (i|have|almost|nearly|about|.) (attempted|committed|tried to commit)
    (${fullStop}|to overdose|${soon}|last|twice|before|once|yesterday|a few|#few|in|by),
  (my|failed|survived (an|my|the)|another|previous|past|#few) [last|first|second|third|recent|
    final|nd|rd|th] attempt~ (${fullStop}|was|last|this|failed|did not|in|a),
  tried to (die|overdose|jump|end (it|things)), stomach pumped, pumped [my] stomach,
  (#few|#many|after a) failed attempt~ (${fullStop}|the|this|last),
  i survived ... wish i (had|did) not ${fullStop},
  i (started|was about) to do it but stopped myself (${fullStop}|at the|in time),
  (did not|was not (supposed|meant) to) (kill me /|survive|wake up /),
  (this|next) time ... (it will work|it works|will not fail|make sure (/|it works|of it|no one)|
    do it (right|properly)|not (survive|wake)),
  (${ligature}|branch|knot) (snapped|broke|gave way|came loose|did not hold) ... ...
    (i am here|alive|woke),
  tried ... ... ${ligature} (snapped|broke|gave way),
  (icu|hospital|alive|woke up) ... ... it did not work,
  (from|after|since) (an|my) attempt /, (found me and|had to) cut me down,
  talked me (down from|off) (the|a)`;

export const attemptRules: RiskRule[] = [
  { flag: 'high', says: farTooMuch, unlessInSentence: phrases`with me, (back|to the) pharmacy` },
  {
    flag: 'high',
    says: overdoseTaken,
    unlessInSentence: keepingToARoutine,
  },
  {
    flag: 'possible',
    says: phrases`${swallowed} [about|like|way] (#many|too many) _ ${strongMedicine}, i overdose~`,
  },
  {
    flag: 'high',
    says: somethingTaken,
    near: [phrases`${aftermath}, ${finality}`],
    unlessNear: phrases`${everydayUse}, ${everydayPlan}, first, new`,
  },
  {
    flag: 'high',
    says: bleeding,
    unlessInSentence: phrases`words, comment~, remark, said, conversation`,
  },
  {
    flag: 'high',
    says: anAttempt,
    near: [phrases`${means}, hospital, icu, die~`],
    unlessInSentence: everydayPlan,
  },
  {
    flag: 'possible',
    says: anAttempt,
    unlessNear: phrases`${everydayPlan}, ${everydayTrouble}, test, recipe, alarm`,
  },
];
