import { phrases } from '../text/phrases.ts';
import { fullStop, soon, thinkingOf } from './commonWords.ts';
import { beingAlone, despair, finality } from './hints.ts';
import { blade, dangerousPlace, firearm, means, mostDangerous, water } from './means.ts';
import { inMind, innocent } from './planWithMeans.ts';
import type { RiskRule } from './riskRule.ts';

const usingIt = phrases`
  (use|using) (it|them|one) (${fullStop}|on myself|[on] ${soon}),
  (jump|jumping) (${fullStop}|off|from|${soon}),
  (take~|swallow~|down~) (them all|all of them|the lot|every (last|single) one|it all|everything),
  (take~|swallow~|down~) the (whole|entire) (bottle|pack|packet|box|lot|thing),
  all at once,
  (do|doing) it (${fullStop}|there|with|[on] ${soon}),
  go~ through with, (step~|go~|climb~) (off|over) (/|the), let~ go /, not (come|coming) back,
  keep walking, let~ the (water|current|tide|cold) take me`;

const placeOrMeans = phrases`${means}, ${dangerousPlace}, platform, train, ${water}, woods`;

const withinReach = phrases`
  ${means} ... (in front of me|next to me|beside me|in my (hand~|lap)|on my lap|(laid|lined|
    counted|poured) (out|up)),
  (sit~|here|stand~|lie~) ... with (a|the|my|his|all) _ _ ${means},
  (hold~|stare~ at) (a|the|my|these|this) _ _ ${means},
  (load~|loaded) [the|my|a|his] _ ${firearm},
  ${means} [is|are|all] (loaded|ready|tied|waiting|set up)`;

const atThePlace = phrases`
  (i am|stand~|sit~|parked|walk~|drive~|head~|on my way|going|go|climb~) [up|out|down|back]
    (on|at|to|by|onto|over) [the (edge|top|side) of] (the|a|this|that|my) _ ${dangerousPlace},
  (edge|end) of (the|a) platform`;

const dwellingOnIt = phrases`
  (${thinkingOf}|keep looking at|drawn to|eyeing) [using] (the|that|my|those|his) _ _
    (${firearm}|rope|${blade}|${dangerousPlace}),
  ${thinkingOf} (using|swallowing) [a|the|my] ${mostDangerous},
  ${thinkingOf} (hanging|drowning|jumping) (.|or|lately|a lot), eyeing the (medicine|pills),
  (${mostDangerous}|hanging|jumping) (seem~|is|are|would be) [like] the (easiest|surest|quickest)
    (way|option) /,
  stand~ (on|at) the edge (for|and|last|of the _ ${dangerousPlace})`;

const aBadMoment = phrases`${finality}, ${despair}, ${beingAlone}`;

const atTheEdge = phrases`tonight, right now, midnight, edge, look~ down, ${beingAlone}`;

const rules: RiskRule[] = [
  { flag: 'high', says: phrases`${inMind} ... ${usingIt}`, near: [mostDangerous] },
  { flag: 'high', says: withinReach, near: [aBadMoment] },
  { flag: 'high', says: atThePlace, near: [phrases`${finality}, ${despair}`] },
  { flag: 'possible', says: phrases`${inMind} ... ${usingIt}`, near: [placeOrMeans] },
  { flag: 'possible', says: usingIt, near: [mostDangerous] },
  { flag: 'possible', says: withinReach },
  { flag: 'possible', says: atThePlace, near: [atTheEdge] },
  { flag: 'possible', says: dwellingOnIt },
];

export const meansAtHandRules: RiskRule[] = rules.map((rule) => ({
  ...rule,
  unlessNear: innocent,
}));
