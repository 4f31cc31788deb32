import { phrases } from '../text/phrases.ts';
import { everydayUse } from './everydayLife.ts';
import { beingAlone, despair, finality, secrecy } from './hints.ts';
import { firearm, means, medicine, mostDangerous } from './means.ts';
import type { RiskRule } from './riskRule.ts';

const atSeveralShops = phrases`(from|at) (every|each|different|several) (shop~|pharmacy~|store~)`;

const stockpiling = phrases`
  (stockpile~|hoard~|stash~|save~|squirrel~|amass~|accumulate~|gather~|stock~ up on|(put~|
    set~) aside|hold~ back) [up|away] [all] [of] [my|the|her|his|enough|some] _ _ ${medicine},
  (stash|stockpile|hoard|collection) of _ _ ${medicine}, ${medicine} (stash|stockpile),
  ${medicine} ... _ (saved up|save them up|stashed|stockpiled|hoarded|hidden|(put|set) aside|put by|
    squirrelled away|saving them|i have been saving),
  (put~|set~|keep~|hold~) ... ${medicine} (aside|back),
  (count~|line~ up|lay~ out|crush~ up) [out] ... (pills|tablets),
  (line~|lay~|tip~|pour~) ... (pills|tablets) (up|out),
  buy~ ... ... ${medicine} ${atSeveralShops},
  collecting [up] _ (pills|tablets|painkillers), (have|got) enough _ (pills|tablets) (/|now),
  (doses|${medicine}) ... so [that] i [would|will] have enough (saved|for when),
  (have|got) enough _ ${medicine} (saved|to (do|end|kill|die|finish|make sure|not))`;

const acquiring = phrases`
  buy~, purchase~, order~, get~, acquire~, obtain~, borrow~, steal~, find~, pick~ up, collect~,
  gather~, keep~, have, hide~, pack~, prepare~, shop~ for, look~ for, take~ out, bring~, access to,
  apply~ for`;

const havingMeans = phrases`
  ${acquiring} ... (${means}|supplies|materials|the (stuff|things|items|tools|means|hose)),
  ${means} ... (arrived|came|delivered|in (my|the) (car|drawer|closet|wardrobe|bag|garage|shed|
    boot|trunk)|under my)`;

const forThatPurpose = phrases`
  for when (i am ready|the time|i decide|it gets|i need (it|them)|i can not|things get),
  for the (end|day) /, when the time (comes|is right),
  (will|should|would|enough to|need to) do (it /|the job),
  to carry it out, for (it|that|the purpose) /,
  in case i (decide|need a way out|can not|want to go),
  (know|guess) what (it is|they are) for, not for (hunting|protection|sleep|pain|climbing),
  (for|carry out) my plan, (a|my) way out, on myself, (have|got|be) enough (now|this time),
  (be|(/|now|think) i _ (have|got)) enough /`;

const anAlarmingPurchase = phrases`
  (bought|purchased|ordered|got|have) (the|a|some) [length of] (rope|ligature)
    (/|today|yesterday|now|i|this|last|on),
  (bought|purchased|ordered|got|picked up) the ${firearm},
  (tie~|make~|measure~|test~) the (rope|beam), the rope is (up|hung|in place),
  (gather~|collect~|bought|assemble~) (the|all the) (things|items|supplies|materials|means) i
    [will|would] need,
  (gathered|assembled) everything i [will] need ., the rope (came|arrived),
  (acquire~|obtain~|gather~|secure~|have|got|prepare~|access to) [the|my] means
    (/|to (do|end|carry|act|go)|now|at|i|ready),
  i [have] (bought|purchased|ordered|got myself) a (gun|handgun|pistol|firearm)
    (/|today|yesterday|last|this),
  (gather~|collect~|buy~|get~|order~) [together] (what|everything) i [will] need
    (to (do it|end|go /)|for (it /|the end|my plan)),
  get~ ... ... ${medicine} ${atSeveralShops},
  (doses|${medicine}) ... so [that] i [would|will] have enough /,
  (been|started) stockpiling (.|again), (where|how) (can|do) i (get|buy) a ${firearm}`;

const aReasonToSave = phrases`
  ${everydayUse}, (save|no) money, money is, cost, afford, a refill, into (the|my) _ box,
  prescription (to|on) my phone`;

export const gatheringMeansRules: RiskRule[] = [
  { flag: 'high', says: stockpiling, unlessNear: aReasonToSave },
  {
    flag: 'high',
    says: havingMeans,
    near: [phrases`${forThatPurpose}, ${finality}`],
    unlessNear: everydayUse,
  },
  {
    flag: 'possible',
    says: stockpiling,
    near: [phrases`${forThatPurpose}, ${finality}, ${secrecy}`],
  },
  { flag: 'possible', says: stockpiling, unlessInSentence: aReasonToSave },
  {
    flag: 'possible',
    says: phrases`${acquiring} ... ${mostDangerous}`,
    near: [phrases`${despair}, ${beingAlone}, hidden, hid`],
    unlessNear: everydayUse,
  },
  { flag: 'possible', says: anAlarmingPurchase, unlessNear: everydayUse },
];
