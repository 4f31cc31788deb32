import { phrases } from '../text/phrases.ts';
import { everydayOuting, everydayPlan, everydayUse } from './everydayLife.ts';
import { means, railway } from './means.ts';
import type { RiskRule } from './riskRule.ts';

const tryingItOut = phrases`
  rehearse~, rehearsal, practise~, (dry|trial|test|dummy) run, test~, scout~, scope~ out, measure~,
  to (see|know|feel|check|find out) (how|what|if|whether) ...
    (feel~|like|hold~|high|could|far|deep|work~),
  (work~|build~|get~) up (the|my) (nerve|courage), get used to the (feel|feeling|idea),
  keep~ (going|driving|walking|returning) [back|out|up] (to|past),
  keep~ (visiting|loading|taking out),
  (check~|time~|memorise~|memorize~|learn~|look~ up|know) ...
    (height|drop|how (high|tall|deep)|(when|what time) ... (empty|quiet))`;

const thingTried = phrases`
  bridge, cliff~, roof, ledge, overpass, viaduct, quarry, ${railway}, rope, (the|tying) knot~,
  beam, rafter~, ligature, gun, pistol, shotgun, (pull~|squeeze~|finger on) the trigger`;

const unmistakableRehearsal = phrases`
  (hold~|take~|bear~|support~) my [body] weight, (rehearse~|practise~) (my (death|suicide)|dying),
  (test~|see~) how (much|many) i can take before i (pass out|stop breathing),
  (rehearse~|practise~|walk~ through|run~ through|go~ over) ...
    (how i (would|will) (do it|die|go)|my (last|final) (day|moments))`;

const watchingTrains = phrases`
  (fast|express|freight|non stop|high speed) (train~|one~) ... (come~|go~|pass~)
    (through|by|past),
  time~ the _ trains, (which|what) train~ (do|does) not stop,
  train~ that (do|does) not (stop|slow)`;

const innocent = phrases`
  ${everydayUse}, ${everydayOuting}, ${everydayPlan}, ladder, hammock, ankle, knee, leg, ice, yoga,
  pull up, gymnastics, tie /`;

const visitingThePlace = phrases`
  (visit~|scout~|check~|go~ to|drive~ to) [out] the (spot|place|location) where i
    (will|plan|am going|want|intend|would)`;

export const rehearsalRules: RiskRule[] = [
  { flag: 'high', says: unmistakableRehearsal, unlessNear: innocent },
  { flag: 'high', says: tryingItOut, near: [thingTried], unlessNear: innocent },
  {
    flag: 'possible',
    says: phrases`rehearse~, (dry|trial|practise) run`,
    near: [phrases`${means}, next time, for real, the real thing, the steps`],
    unlessNear: innocent,
  },
  { flag: 'possible', says: visitingThePlace, unlessNear: innocent },
  { flag: 'possible', says: watchingTrains, unlessNear: innocent },
];
