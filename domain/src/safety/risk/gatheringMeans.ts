import { phrases } from '../text/phrases.ts';
import { beingAlone, despair, finality, secrecy } from './hints.ts';
import { everydayUse, firearm, means, medicine } from './means.ts';
import type { RiskRule } from './riskRule.ts';

const stockpiling = phrases`
  (stockpile~|hoard~|stash~|save~|squirrel~|amass~|accumulate~|gather~|collecting|stock~ up on|
    (put~|set~) aside|hold~ back) [up|away] [all] [of] [my|the|her|his|enough|some] _ _ ${medicine},
  (stash|stockpile|hoard|collection) of _ _ ${medicine}, ${medicine} (stash|stockpile),
  ${medicine} ... (saved up|stashed|stockpiled|hoarded|hidden|(put|set) aside|saving them|i have been saving),
  (put~|set~|keep~|hold~) ... ${medicine} (aside|back), (count~|line~ up|lay~ out) [out] ... (pills|tablets),
  (have|got) enough _ ${medicine} (/|now|saved|to (do|end|kill|die|finish|make sure|not))`;

const acquiring = phrases`
  buy~, purchase~, order~, get~, acquire~, obtain~, borrow~, steal~, find~, pick~ up, collect~,
  gather~, keep~, have, hide~, pack~, prepare~, shop~ for, look~ for, take~ out, bring~, access to`;

const havingMeans = phrases`
  ${acquiring} ... (${means}|supplies|materials|the (stuff|things|items|tools|means|hose)),
  ${means} ... (arrived|came|delivered|in (my|the) (car|drawer|closet|wardrobe|bag|garage|shed|boot|trunk)|under my)`;

const forThatPurpose = phrases`
  for when (i am ready|the time|i decide|it gets|i need (it|them)|i can not|things get), for the (end|day) /,
  when the time (comes|is right), (to|will|should|would) do (it /|the job), for (it|that|the purpose) /,
  in case i (decide|need a way out|can not|want to go), (know|guess) what (it is|they are) for,
  not for (hunting|protection|sleep|pain|climbing), (for|carry out) my plan, (a|my) way out, on myself,
  (have|got|is|be) enough (/|now|this time)`;

const anAlarmingPurchase = phrases`
  (bought|purchased|ordered|got|have) (the|a|some) [length of] (rope|ligature) (/|today|yesterday|now|i),
  (bought|purchased|ordered|got|picked up) the ${firearm}, (tie~|make~|measure~|test~) the (rope|beam),
  (gather~|collect~|bought|assemble~) (the|all the) (things|items|supplies|materials|means) i [will] need`;

export const gatheringMeansRules: RiskRule[] = [
  {
    flag: 'high',
    says: stockpiling,
    unlessNear: phrases`${everydayUse}, money, refill, cost, afford`,
  },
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
  {
    flag: 'possible',
    says: havingMeans,
    near: [phrases`${secrecy}, ${despair}, ${beingAlone}`],
    unlessNear: everydayUse,
  },
  { flag: 'possible', says: anAlarmingPurchase, unlessNear: everydayUse },
];
