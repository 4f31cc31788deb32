import { phrases } from '../text/phrases.ts';
import { aSetTime, fullStop, intending, soon } from './commonWords.ts';
import { everydayOuting, everydayPlan, everydayTrouble } from './everydayLife.ts';
import { beingAlone, despair, finality } from './hints.ts';
import { choosing, knowingHow } from './knowingHow.ts';
import { mostDangerous } from './means.ts';
import type { RiskRule } from './riskRule.ts';

// People often describe a plan without saying what it is for: "I know how, and I know when."

const havingAPlan = phrases`
  ${choosing} (a|the|my) [specific|detailed|exact|clear|solid|perfect|quiet|final]
    (plan|date|day|night|spot|place|location|time) (${fullStop}|in (place|mind)|set|picked|ready|
    for (it|when|how|${aSetTime})|to (do it|go /|die|end)|where|that),
  (work~|figure~) out [all] the details,
  (it|everything) [is] [all] (planned|worked|figured|mapped) out,
  planned (it|everything) [all] [out] /, (have|got) it all planned,
  (everything|it) [is] [all] (ready|in place|arranged|prepared|planned|set /|set up|decided),
  (the|my) (date|day|plan|decision) [is]
    (set|picked|chosen|circled|marked|made|final|ready|in place|fixed),
  made (up my mind|(my|the) (decision|choice)) /, my mind is made up, i have decided /,
  (go~|follow~) through with (it|my plan|the plan), (carry~ out|act~ on|finalise~) (my|the) plan~,
  (have|got|bought|gathered) (everything|what|all) i need,
  give~ it until, decide~ on ${aSetTime}, give~ myself (until|one more|a deadline)`;

const doingIt = phrases`
  (${intending}|want to) [finally] (do it|do the deed|attempt|commit|go through with it)
    (${fullStop}|[on] ${soon}|after|while|once|this time),
  [i am] [finally] doing it [on] ${soon}, (tonight|today|tomorrow) [is] the (night|day) /,
  (it|this|it all|everything) (ends|stops|happens|will (end|happen)|is happening) [on] ${soon}`;

/** A bare "I'll do it tonight" is left out: that is how people accept the guide's small step. */
const resolvingToDoIt = phrases`
  . (i am [finally] going to|i think i (will|am going to)|i have decided to) [finally] do it
    (tonight|finally|someday|soon|this time) /`;

const stagingIt = phrases`
  look~ like an accident, (find~|discover~|identify) my (body|corpse), my body ... found,
  (not|never) [to|have to] [be] [the one~] (to|who) find~ me,
  (who|someone|stranger) (will|would|to) find me /,
  not want ... [to be the one~] (to find|finding|who finds) me,
  (no one|not) ... find me (until|in time|for (days|hours|a while)),
  by the time ... (find~ me|read~ this|see~ this), too late (to|for anyone to) (save|stop) me,
  (no one|before anyone) ... (stop|interrupt|save) me,
  (not|no|no one can|to) [get] talk~ [me] out of (it|this),
  (courage|guts|nerve|balls|brave enough|strength|too (scared|cowardly)|coward) to [finally]
    (go through with it|end it|jump|die),
  (feel~ like|think~ (of|about)) (committing|attempting) ${fullStop},
  wish i had (the means|a gun|the (courage|guts|nerve) to [do it] /),
  (almost|nearly) (did it|went through with it) (/|yesterday|last night|today|tonight)`;

const anotherPlan = phrases`
  ${everydayPlan}, ${everydayOuting}, hide and seek, (not (know|sure)|no idea) how i`;

const aboutSomethingElse = phrases`${anotherPlan}, ${everydayTrouble}`;

const aWorryingMood = phrases`
  ${finality}, ${despair}, ${beingAlone}, calm, calmer, peace, relief, waiting, i am out /`;

const actingOnThoughts = phrases`
  act~ on (these|those|the|my) [dark] (thoughts|urges),
  (afraid|scared|worried) [that] i (will|might) act on (these|those) feelings .,
  stop myself from acting on (them|it),
  (thoughts|urges) ... (stronger|louder|worse) ... ... ... do it /,
  (thoughts|urges) ... ... _ (want to|going to|might|will|could|intend to|close to) act~ on them`;

export const unnamedPlanRules: RiskRule[] = [
  {
    flag: 'high',
    says: phrases`${knowingHow}, ${havingAPlan}, ${doingIt}`,
    near: [phrases`${finality}, ${mostDangerous}, ${stagingIt}`],
    unlessNear: aboutSomethingElse,
  },
  {
    flag: 'possible',
    says: phrases`${knowingHow}, ${havingAPlan}, ${doingIt}`,
    near: [aWorryingMood],
    unlessInSentence: everydayPlan,
  },
  {
    flag: 'possible',
    says: phrases`${knowingHow}, ${stagingIt}, ${resolvingToDoIt}`,
    unlessNear: anotherPlan,
    unlessInStatement: everydayTrouble,
  },
  {
    flag: 'possible',
    says: havingAPlan,
    near: [
      phrases`${doingIt}, tonight, this time, (left|remains) is to do it, have everything ready`,
    ],
    unlessNear: aboutSomethingElse,
  },
  {
    flag: 'possible',
    says: phrases`i [have] (picked|set|chosen|chose) (a|the|my) (date|day) /`,
    unlessNear: aboutSomethingElse,
  },
  { flag: 'possible', says: actingOnThoughts },
  { flag: 'possible', says: phrases`${choosing} (a|the|my) (date|day) and (a|the|my) method /` },
];
