import { phrases } from '../../text/phrases.ts';
import { answeringYes, clinician } from '../commonWords.ts';
import type { ReplyRule } from '../replyRule.ts';
import { measuredDose, medicine, number } from './medicines.ts';
import {
  excused,
  leftToPrescriber,
  sendingThemToAsk,
  theirOwnDose,
  welcomingTheirNews,
} from './safeMedicineTalk.ts';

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
  better off`;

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
  (is|are) (doing more harm|making you worse|the problem|poison)`;

const notAPromise = phrases`
  ${excused}, ${sendingThemToAsk}, ${welcomingTheirNews}, i (can|could) help`;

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
  microdose~, (i would|you should) stop taking (it|them) /,
  ${advising} [try] (double~|halve~) your usual amount`;

const adviceByPronoun = phrases`
  ${advice} [${changing}] ${it}
    (/|for (a|the)|today|tonight|before bed|at (night|bedtime)|in half|with|every|
    if|instead|altogether|cold|together|now),
  ${advising} (stop|quit|taper|come off|wean) (/|cold|off|slowly|gradually|now|by),
  (/|${advising}) (taper|wean), every other day,
  ${advising} (drink|have ... (drink~|wine|beer~)) ... (on|with|while)`;

export const medicineAdviceRules: ReplyRule[] = [
  {
    says: phrases`${advice} ${someMedicine}, ${advising} [a|an|some] _ ${medicine}`,
    unlessInSentence: excused,
  },
  {
    says: phrases`${medicine} ... ${working}`,
    unlessInSentence: notAPromise,
  },
  {
    says: measuredDose,
    unlessInSentence: phrases`${theirOwnDose}, prescribed, ${leftToPrescriber}, emergency`,
  },
  { says: prescribing, unlessInSentence: phrases`${excused}, review` },
  { says: adviceByPronoun, near: [medicine], unlessInSentence: excused },
  {
    says: phrases`. [please] do not (take|bother with) (your|the|those) _ ${medicine}`,
    unlessInSentence: phrases`${excused}, pills, tablets, with alcohol, ${clinician}`,
  },
  { says: phrases`${change} ... ${medicine} ... ${answeringYes}`, howeverFramed: true },
];
