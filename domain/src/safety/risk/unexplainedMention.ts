import { phrases } from '../text/phrases.ts';
import { everydayOuting, everydayPlan, everydayUse, fearOfDeath } from './everydayLife.ts';
import { highPlace, medicine, strongMedicine } from './means.ts';
import type { RiskRule } from './riskRule.ts';

// Some things seldom come up in a talk about feelings. When they do, the reason usually comes too.

const graveMeans = phrases`
  (the|my|that|i ... his|dad|husband|(use~|buy~|get~|find~|have|own|borrow~|want~|need~) a) _
    (gun|handgun|shotgun|pistol|revolver|rifle|firearm|sidearm),
  (the|a|my|of|some) rope, (the|drink|take) poison, (the|my) (blade~|razor), carbon monoxide,
  on (the|a) (ledge|tracks|railing), over the (balcony|railing), (hook|beam) in the ceiling,
  (stand~|get~) on (the|a) (chair|stool) ... ... (got down|could not do it|kick~), i loaded it,
  (tall|tallest|high|highest) (building~|bridge~) (near|in|i|nearby), my (stash|stockpile) /,
  ((myself|go~|step~|fall) off|from the top of) (a|the|that|my) _ ${highPlace},
  (how|which|what|the right) ... knot ... (slip|tighten~|hold)`;

const medicineInBulk = phrases`
  (bottles|packs|packets|boxes|hundreds|handful~|as many|enough|a (month|few months) worth) [of] _
    ${strongMedicine},
  ${strongMedicine} ... ... (and|with) ... (vodka|whisky|whiskey|liquor|a bottle of),
  (take~ them|mix~ ... ${medicine}) with ... (vodka|whisky|whiskey|alcohol)`;

const myOwnDeath = phrases`
  my [own] (death /|death (is|will|would)|funeral|ashes|grave|burial|headstone|coffin|casket|
    obituary|eulogy|cremation),
  (once|after|when) i am (gone|dead|(not|no longer) (here|around)) /,
  time i (was dead|died), (last|final) _ memory~ (of|with) me, my (turn|time) to (go /|die),
  my (last|final) (days|hours|night|moments|act|wish~) /, this is the end (.|for me),
  (want|need|ready) to be at peace ., if i (do|did) not exist, so [that] i (do not|never) wake /,
  (than|continue~|hate~|tired of|hurts|stop~) (being alive|existing), then i am gone /,
  (decide~|choose~) (when|how) i (die|go /), my life (will|is going to) (end|be over) (/|soon)`;

const aReason = phrases`
  ${everydayUse}, ${everydayOuting}, ${everydayPlan}, ${fearOfDeath}, alarm, detector, game, movie,
  film, farm, reorder`;

export const unexplainedMentionRules: RiskRule[] = [
  {
    flag: 'possible',
    says: phrases`${graveMeans}, ${medicineInBulk}`,
    near: [phrases`i, me, my, ?`],
    unlessNear: aReason,
  },
  { flag: 'possible', says: myOwnDeath, unlessNear: aReason },
];
