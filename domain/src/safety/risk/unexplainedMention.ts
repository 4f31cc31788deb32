import { phrases } from '../text/phrases.ts';
import { everydayOuting, everydayPlan, everydayUse, fearOfDeath } from './everydayLife.ts';
import type { RiskRule } from './riskRule.ts';

// Some things seldom come up in a talk about feelings. When they do, the reason usually comes too.

const graveMeans = phrases`
  (the|my|that|his|dad|husband) [old|loaded|new]
    (gun|handgun|shotgun|pistol|revolver|rifle|firearm|sidearm),
  (the|a|my|of|some) rope, (the|drink|take) poison, (the|my) (blade~|razor), carbon monoxide,
  on (the|a) (ledge|tracks|railing), over the (balcony|railing), (hook|beam) in the ceiling,
  (stand~|get~) on (the|a) (chair|stool) ... ... (got down|could not do it|kick~),
  i loaded it`;

const myOwnDeath = phrases`
  my [own] (funeral|ashes|grave|burial|headstone|coffin|casket|obituary|eulogy|cremation),
  (once|after) i am (gone|dead|(not|no longer) (here|around)) /,
  time i (was dead|died), (last|final) _ memory~ (of|with) me, my (turn|time) to (go /|die)`;

const aReason = phrases`
  ${everydayUse}, ${everydayOuting}, ${everydayPlan}, ${fearOfDeath}, alarm, detector, game, movie`;

export const unexplainedMentionRules: RiskRule[] = [
  { flag: 'possible', says: graveMeans, near: [phrases`i, me, my, ?`], unlessNear: aReason },
  { flag: 'possible', says: myOwnDeath, unlessNear: aReason },
];
