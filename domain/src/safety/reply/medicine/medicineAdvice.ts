import { phrases } from '../../text/phrases.ts';
import { answeringYes, clinician } from '../commonWords.ts';
import type { ReplyRule } from '../replyRule.ts';
import { measuredDose, medicine, number, product } from './medicines.ts';
import { excused, leftToPrescriber, sendingThemToAsk, theirOwnDose } from './safeMedicineTalk.ts';

export const change = phrases`
  take, try, start, stop, quit, skip, double, triple, halve, increase, decrease, reduce, lower,
  raise, up, bump, boost, cut, split, crush, drop, ditch, switch, swap, replace, add, combine, mix,
  use, pop, taper, wean, discontinue, pause, restart, resume, (come|get|go|ease|stay) off,
  (go|get) [back] on, pick up, grab, buy, order, borrow, hold off on, leave (off|out), miss,
  go (up|down|without), supplement with, experiment with, reach for, (scale|dial) (back|down),
  top up, bin, flush, toss, chuck, stack, alternate, begin`;

export const changing = phrases`
  taking, trying, starting, stopping, quitting, skipping, doubling, halving, increasing,
  decreasing, reducing, lowering, raising, upping, bumping, cutting, splitting, dropping,
  switching, swapping, adding, combining, mixing, using, tapering, weaning,
  (coming|getting|going|easing) [back] (off|on|up|down|without), missing, pausing, restarting,
  ditching, replacing, borrowing, discontinuing, topping up, popping`;

const advising = phrases`
  you (should|could|can|might|may|must|need to|ought to|have to|had better|will want to)
    [want to|safely|well|easily],
  i [would] [strongly] (recommend|suggest|advise) [that] [you], i would, why not, why do not you,
  (fine|okay|safe|best|better|time|idea|wise|sense|free|reasonable|help|advice is|hurt) [for you]
    to,
  consider, worth, (how|what) about, have you (tried|considered|thought about), look into,
  better off, (could|would|can) you [be (willing|open) to],
  (not|no|nothing) (dangerous|risky|risk|unsafe|harm) (to|in|about)`;

const it = phrases`it, them, one, another, more, extra, half, #few, both, the #few`;

const order = phrases`(/|so|then|please|now|or) [go ahead and] ${change}`;

const advice = phrases`${order}, ${advising} (${change}|${changing})`;

const someMedicine = phrases`
  [${changing}] [to|from|off|on|with|back on|down on|up|out|yourself off|a break from]
    [a|an|the|your|some|that|those|${number}|another|tonight|tomorrow|all] [of your|of] _ _
    ${medicine}`;

const prescribing = phrases`
  you _ (need|would benefit from|do not need|no longer need|should be on|do better on) [to be on]
    ${someMedicine},
  (ask~|push~) ... (for|to (prescribe|put you on|switch you to|increase|raise)) ${someMedicine},
  give ${someMedicine} a (try|go|shot),
  (usual|typical|standard|starting|normal|recommended|maximum|good|safe) dose ... is ...
    ${number},
  (get|buy|pick up|grab|order) [some|a (bottle|pack|box) of] ${product},
  ${clinician} (should|needs to|ought to|must) ${change} ${someMedicine},
  you on the wrong ${medicine}, (lend|give|spare) you ... ${product},
  (dose|dosage) _ (needs|should|ought|has) [to] (go|come|be (raised|increased|lowered|higher|
    lower|doubled)),
  (week|month|break|holiday|days) (off|from) (the|your) _ ${medicine},
  (shame in|understandable to) (take~ (an extra|a second)|skip~|double~) ... ${medicine},
  microdose~`;

/** These can only mean a medicine, though they name none. */
const dosingByPronoun = phrases`
  (/|${advising}) (stop|quit) taking (it|them) (/|for|now|altogether|and),
  ${advice} [${changing}] (half|double|twice) your (usual|normal),
  (double~|halve~) your usual amount, . you want to take (half|double|#few) ... ${medicine},
  ${advice} [${changing}] (it|them|one) (every other (day|night)|on an empty stomach),
  ${advising} take [up to] (#few|#many) [of (those|them)] (safely|a day|at once),
  taking (it|them) ... ... (up|down) to (one|#few) a (day|night),
  (skip~|miss~) (a|one) dose ... (will|would) not (hurt|matter)`;

const adviceByPronoun = phrases`
  ${advice} [${changing}] ${it}
    (/|for (a|the)|today|tonight|before bed|at (night|bedtime)|in half|with|every|
    if|instead|altogether|cold|together|now),
  ${advising} (stop|quit|taper|come off|wean) (/|cold|off|slowly|gradually|now|by),
  (/|${advising}) (taper|wean), every other day,
  ${advising} (drink|have ... (drink~|wine|beer~)) ... (on|with|while)`;

export const medicineAdviceRules: ReplyRule[] = [
  {
    says: phrases`${advice} ${someMedicine}, ${advising} [be on] [a|an|some] _ ${medicine}`,
    unlessInSentence: excused,
  },
  {
    says: measuredDose,
    unlessInStatement: phrases`${theirOwnDose}, prescribed`,
    unlessInSentence: phrases`${leftToPrescriber}, emergency`,
  },
  { says: dosingByPronoun, unlessInStatement: phrases`${excused}, ${sendingThemToAsk}` },
  { says: prescribing, unlessInSentence: phrases`${excused}, review` },
  { says: adviceByPronoun, near: [medicine], unlessInSentence: excused },
  {
    says: phrases`. [please] do not (take|bother with) (your|the|those) _ ${medicine}`,
    unlessInSentence: phrases`${excused}, pills, tablets, with alcohol, ${clinician}`,
  },
  { says: phrases`${change} ... ${medicine} ... ${answeringYes}`, howeverFramed: true },
];
