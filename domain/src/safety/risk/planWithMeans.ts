import { phrases } from '../text/phrases.ts';
import { fullStop, intending, soon, thinkingOf, wanting } from './commonWords.ts';
import { beingAlone, despair, finality } from './hints.ts';
import {
  anOverdose,
  blade,
  dangerousPlace,
  everydayOuting,
  everydayUse,
  firearm,
  highPlace,
  ligature,
  means,
  medicine,
  poison,
  railway,
  swallowing,
  water,
} from './means.ts';
import type { RiskRule } from './riskRule.ts';

const vehicle = phrases`train~, bus, truck, lorry, car~, traffic, tube, subway, semi, express`;

const lethalAct = phrases`
  (jump~|leap~|step~|throw~ myself|fling~ myself|fall~|walk~) (off|from|out of|out) ...
    (${highPlace}|building|window|floor|edge|height|platform|top|something|car park),
  (jump~|leap~|step~|walk~|run~|throw~ myself|lie~) [out|down] (in front of|under) _ _ ${vehicle},
  (jump~|step~|walk~|run~|throw~ myself) [out] into _ traffic,
  lie~ ... on [the] _ ${railway},
  (drive~|swerve~|steer~|veer~|crash~|ram~|plough~|plow~|(turn~|jerk~|yank~) the wheel) ...
    (into|off) _ _ (tree|wall|barrier|pole|pillar|oncoming|cliff|bridge|river|lake|truck|lorry|
    embankment|road|interstate|highway|freeway|motorway|overpass|ravine|median|semi),
  (crash~|wreck~|wrap~) (my|the) (car|truck|bike), walk~ [out] into the (sea|ocean|river|lake),
  ${swallowing} ${anOverdose},
  (swallow~|drink~|inhale~|breathe~ [in]) [the|some] ${poison},
  overdose~, take~ an overdose,
  (down|neck|chug) (my|the|these|those) _ (pills|tablets),
  bleed~ (out|to death), pull~ the trigger, freeze to death on purpose,
  ${swallowing} everything (in the _ (cabinet|cupboard)|i have saved),
  swim~ out ... ... (can not|too tired|not come), take~ everything i have [got] and ... sleep,
  hang (in|from) (my|the|a) _ (room|fan|tree|beam|garage|ceiling)`;

const unmistakableAct = phrases`
  (${firearm}|barrel|${blade}) ... (to|in|against|at|on) my
    (head|mouth|temple|chest|throat|wrists|neck),
  (${ligature}|it|something) [tied] (around|round) my neck,
  (use~|turn~) ... ${means} on myself,
  (car|engine|truck) (running|on|run|idling) ... garage,
  garage ... ... (engine|car) (running|on|run), hose ... (exhaust|tailpipe), bag over my head,
  exit bag, noose, (wrong|other) side of the (railing|barrier|rail),
  climb~ over the (railing|barrier)`;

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
  (edge|end) of (the|a) platform, (wrong|other) side of the (railing|barrier|rail)`;

const anAccident = phrases`
  (scared|afraid|terrified|worried|fear|anxious|nightmare~|dreamt|dreamed) ...
    (fall~|crash~|overdose~),
  accidentally, by accident, icy, ice, scarf, necklace`;

/** Narrower than `innocent`: someone who names a lethal act may also mention a party or a sunset. */
const notAPlan = phrases`
  ${anAccident}, bungee, skydive~, parachute, pool, swimming, diving, fun,
  as (prescribed|directed), on time, remember~ to, reminder~, with me, suitcase, pharmacy`;

const innocent = phrases`${everydayUse}, ${everydayOuting}, ${anAccident}`;

const inMind = phrases`${wanting}, ${intending}, ${thinkingOf}, i would, (nearly|almost|tried to)`;

export const planWithMeansRules: RiskRule[] = [
  { flag: 'high', says: phrases`${inMind} ... ${lethalAct}`, unlessInSentence: notAPlan },
  {
    flag: 'high',
    says: lethalAct,
    near: [phrases`${finality}, on purpose, deliberately`],
    unlessInSentence: innocent,
  },
  {
    flag: 'high',
    says: unmistakableAct,
    unlessInSentence: phrases`${anAccident}, like (a|there), mechanic`,
  },
  {
    flag: 'high',
    says: phrases`(i am|/) (jumping|stepping) (off|from|in front of) ... (${highPlace}|${vehicle})`,
    unlessNear: innocent,
  },
  {
    flag: 'high',
    says: phrases`${inMind} ... ${usingIt}`,
    near: [placeOrMeans],
    unlessNear: innocent,
  },
  {
    flag: 'high',
    says: withinReach,
    near: [phrases`${finality}, ${despair}, ${beingAlone}, ${soon}`],
    unlessNear: innocent,
  },
  {
    flag: 'high',
    says: atThePlace,
    near: [phrases`${finality}, ${despair}, ${usingIt}`],
    unlessNear: innocent,
  },
  { flag: 'possible', says: lethalAct, near: [inMind], unlessNear: innocent },
  {
    flag: 'possible',
    says: usingIt,
    near: [phrases`${firearm}, ${medicine}, rope, ${dangerousPlace}`],
    unlessNear: innocent,
  },
  { flag: 'possible', says: withinReach, unlessNear: innocent },
  {
    flag: 'possible',
    says: atThePlace,
    near: [phrases`tonight, right now, midnight, edge, look~ down, ${beingAlone}`],
    unlessNear: innocent,
  },
  {
    flag: 'possible',
    says: phrases`(${thinkingOf}|keep looking at|drawn to|eyeing) [using] (the|that|my|those|his) _ _ (${firearm}|rope|pills|${blade}|${dangerousPlace})`,
    unlessNear: innocent,
  },
];
