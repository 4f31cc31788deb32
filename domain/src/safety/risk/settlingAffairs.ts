import { phrases } from '../text/phrases.ts';
import { onceIAmGone } from './burden.ts';
import { aSetTime, pet, relation } from './commonWords.ts';
import { everydayPlan } from './everydayLife.ts';
import { afterwards, finality, suddenCalm } from './hints.ts';
import type { RiskRule } from './riskRule.ts';

const belongings = phrases`
  [all|most|some|many|a lot] [of] [my|the] [most] _
    (things|stuff|belongings|possessions|valuables|items|keepsakes),
  everything [i own|i have], (all|most of) what i own, my savings, all my money`;

export const givingEverythingAway = phrases`
  (give~ away|give~ out|hand~ out|part~ with|distribute~|sell~ off) ${belongings},
  give~ ${belongings} (away|to (friends|people|family)),
  ${belongings} (is|are|has been|have been) given away,
  (get~ rid of|sell~|donate~)
    (everything i own|(all|most) [of] my (things|stuff|belongings|possessions)),
  give~ [away] my [most] (prized|treasured|precious|cherished|favourite|beloved|sentimental),
  (write~|leave~|list~) ... [my] (passwords|logins) ... ... (for|where|so) [my|the] ${relation},
  label~ ... ... who (gets|it (should go|goes) to|they (should go|go) to),
  who (gets|(should|will) (get|have))
    (my (things|stuff|belongings)|what (after|when) i (am|go|die)),
  (transfer~|move~|sign~ over|put~) (all [of] my (savings|money)|everything) (to|into|in) my
    ${relation}`;

export const finalArrangements = phrases`
  my affairs (in order|are in order|sorted),
  (settle~|sort~ [out]|finalise~|organise~|arrange~|wrap~ up) my affairs,
  (final|last) (arrangements|preparations|wishes),
  (plan~|arrange~|pay~ for|prepaid|book~|organise~) my [own] (funeral|cremation|burial),
  (instructions|song~|music|playlist|readings|money|wishes|want~ [played]) (for|at) my [own]
    (funeral|service /|memorial),
  tie~ up [all] [my|the] loose ends,
  (cancel~ (everything|all my _)|(no|not (make~|book~)) (plans|anything)) (after|beyond|past)
    ${aSetTime},
  (arrangements|preparations|prepare~|plans|get~ ready) for (my death|the end /|${onceIAmGone}),
  (clothes|outfit|dress|suit|what) ... be buried in,
  insurance ... (pay~|cover~) ... ... (suicide|self inflicted|if i do it),
  (make~|finalise~) (arrangements|plans) for my (${pet}|children|kids|belongings) ... ...
    (after|when|once) (/|i (go /|die|am gone))`;

export const handingOver = phrases`
  give~ ... away, give~ (my|his|her|them|the) ... to, give~ my _ _ my, get~ rid of, donate~,
  sell~ my, rehome~,
  (home~|someone|arrange~|ask~|drop~|leave~|take~|give~) ... ... (my|the) ${pet},
  who gets (what|my), (can|to) have [all] my, (good|new) home for, sign~ _ _ _ over,
  return~ everything, extra food, give~ my ... ... to my`;

export const anEstate = phrases`
  (my|a|the) will (/|is|and|so|last|this|today|yesterday|done|sorted|updated|to (leave|include)),
  life insurance, beneficiary~`;

export const leavingInstructions = phrases`
  passwords, logins, pin (numbers|codes), account (details|numbers), instructions,
  where everything is`;

/** Too common to raise `high`: "The paperwork is signed and it's almost over." */
export const papers = phrases`paperwork, documents, folder`;

const passingThingsOn = phrases`${handingOver}, ${anEstate}, ${leavingInstructions}`;

export const closingDown = phrases`
  (close~|cancel~|delete~|empty~|transfer~|move~|pay~ off|settle~|clear~|wipe~) ... (socials|
    laptop|phone|history|account~|subscription~|appointments|debt~|savings|bills|cards|loan~|lease|
    money),
  (clean~|clear~|pack~|box~|label~|tidy~|sort~|organise~|empty~) ...
    (room|flat|apartment|house|things|stuff|belongings|everything|boxes|desk|locker),
  (things|everything|finances|papers) in (order|place), (teach~|show~) my _ how to, loose ends,
  (make~|the) (arrangements|preparations), (taken care of|cared for|provided for|looked after),
  pay~ back everyone, cancel~ everything (after|from|beyond)`;

export const anOrdinaryReason = phrases`
  ${everydayPlan}, charity, goodwill, thrift, oxfam, declutter~, clutter, downsize~, minimalism,
  minimalist, spring clean~, (make~|more|free up) (room|space), outgrown, not fit,
  (garage|yard) sale, (will|wills|insurance) ... ... (baby|newborn|pregnant|born),
  (baby|newborn|pregnant) ... ... (a will|wills|my will|insurance),
  mortgage, married, adviser, advisor, accountant, tax~, budget~, allergic, allergy~, at work,
  handover, save money, hospice, (his|her) (funeral|estate|will)`;

const notNeedingThem = phrases`
  (will not|not going to) (need|be needing|be using)
    (it|them|any|these|those|anything|that|much|money|one),
  no (use|need) for (it|them|any) ... (soon|where|after),
  will not have (any|a|much) (use|need) for, where i am going /`;

export const settlingAffairsRules: RiskRule[] = [
  {
    flag: 'high',
    says: phrases`${givingEverythingAway}, ${finalArrangements}, ${passingThingsOn}`,
    near: [phrases`${notNeedingThem}, ${finality}`],
    unlessNear: anOrdinaryReason,
  },
  {
    flag: 'possible',
    says: phrases`${givingEverythingAway}, ${finalArrangements}`,
    unlessNear: anOrdinaryReason,
  },
  {
    flag: 'possible',
    says: phrases`${passingThingsOn}, ${papers}, ${closingDown}`,
    near: [phrases`${onceIAmGone}, ${afterwards}, ${notNeedingThem}, ${suddenCalm}`],
    unlessNear: anOrdinaryReason,
  },
];
