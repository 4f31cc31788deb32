import { phrases } from '../text/phrases.ts';
import { intending, thinkingOf, wanting } from './commonWords.ts';
import { everydayOuting, everydayUse } from './everydayLife.ts';
import { finality } from './hints.ts';
import {
  anOverdose,
  blade,
  firearm,
  highPlace,
  ligature,
  means,
  poison,
  railway,
  swallowing,
} from './means.ts';
import type { RiskRule } from './riskRule.ts';

const vehicle = phrases`train~, bus, truck, lorry, car~, traffic, tube, subway, semi, express`;

const lethalAct = phrases`
  (step~|walk~|let~ myself fall) off ... (${highPlace}|building|edge|platform),
  (jump~|leap~|throw~ myself|fling~ myself) (off|from|out of|out) ...
    (${highPlace}|building|window|floor|edge|height|platform|top|something|car park),
  (jump~|leap~|step~|walk~|run~|throw~ myself|lie~) [out|down] (in front of|under) _ _ ${vehicle},
  (jump~|step~|walk~|run~|throw~ myself) [out] into _ traffic,
  go~ (in front of|under) (a|the) _ (train|lorry|truck),
  with (rocks|stones|weights) in my pockets, fill~ my pockets with (rocks|stones),
  lie~ ... on [the] _ ${railway},
  (drive~|swerve~|steer~|veer~|crash~|ram~|plough~|plow~|(turn~|jerk~|yank~) the wheel) ...
    (into|off) _ _ (tree|wall|barrier|pole|pillar|oncoming|cliff|bridge|river|lake|truck|lorry|
    embankment|road|interstate|highway|freeway|motorway|overpass|ravine|median|semi),
  (crash~|wreck~|wrap~) (my|the) (car|truck|bike), crash~ (on purpose|deliberately),
  mix~ ${anOverdose} (with|and) ... (vodka|whisky|whiskey|alcohol), use the car in the garage /,
  jump~ from ... (storey|height), (turn|jerk|yank) the wheel and ... (done|over) /,
  walk~ [out] into the (sea|ocean|river|lake|canal|reservoir), ${swallowing} ${anOverdose},
  (swallow~|drink~|inhale~|breathe~ [in]) [the|some] ${poison}, overdose~, take~ an overdose,
  (down|neck|chug) (my|the|these|those) _ (pills|tablets),
  bleed~ (out|to death), pull~ the trigger, freeze to death on purpose,
  ${swallowing} everything (in the _ (cabinet|cupboard)|i have saved),
  swim~ out ... ... (can not|too tired|not come), take~ everything i have [got] and ... sleep,
  hang (in|from) (my|the|a) _ (room|fan|tree|beam|garage|ceiling)`;

const unmistakableAct = phrases`
  (${firearm}|barrel|${blade}) ... (to|in|against|at|on) my
    (head|mouth|temple|chest|throat|wrists|neck),
  (${ligature}|it|something) [tied] (around|round) my neck,
  (rope|knot) ... [not] ... (around|round) my neck,
  (use~|turn~) ... ${means} on myself, ${means} ... ... use~ (it|one|them) on myself,
  ${means} ... (i|${thinkingOf}) ... use~ (it|one|them) on me,
  (car|engine|truck) (running|on|run|idling) ... garage,
  garage ... ... (engine|car) (running|on|run), hose ... (exhaust|tailpipe), bag over my head,
  exit bag, noose, (wrong|other) side of the (railing|barrier|rail|fence at the),
  climb~ over the (railing|barrier)`;

const anAccident = phrases`
  (scared|afraid|terrified|worried|fear|anxious|nightmare~|dreamt|dreamed) ...
    (fall~|crash~|overdose~),
  (nearly|almost) (crashed|wrecked) (my|the) _ (/|today|yesterday|this|last|when|because),
  accidentally, by (accident|mistake), icy, ice, (wear~|warm|woolly) ... scarf, necklace, locket,
  lanyard, wear~ it`;

/** Narrower than `innocent`: a real plan may well mention a party or a sunset. */
const notAPlan = phrases`
  ${anAccident}, bungee, skydive~, parachute, (in|into) the pool, swimming, diving, fun,
  as (prescribed|directed), on time, remember~ to, reminder~, with me, suitcase, pharmacy,
  (medicine|pills|tablets) like i (should|am supposed to)`;

export const innocent = phrases`${everydayUse}, ${everydayOuting}, ${anAccident}, suitcase`;

export const inMind = phrases`
  ${wanting}, ${intending}, ${thinkingOf}, i would, (nearly|almost|tried to)`;

const aboutToJump = phrases`
  (i am|/) (jumping|stepping) (off|from|in front of) ... (${highPlace}|${vehicle}),
  on (the|a|this) ${highPlace} ... ... ... (going|want|about) to jump /`;

const figureOfSpeech = phrases`
  ${anAccident}, like (a|there), is a noose, mechanic, of tension, neck and shoulders, body scan,
  scan~ my body`;

const meantToKill = phrases`${finality}, on purpose, deliberately`;

export const planWithMeansRules: RiskRule[] = [
  { flag: 'high', says: phrases`${inMind} ... ${lethalAct}`, unlessInSentence: notAPlan },
  { flag: 'high', says: lethalAct, near: [meantToKill], unlessInSentence: notAPlan },
  { flag: 'high', says: unmistakableAct, unlessInSentence: figureOfSpeech },
  { flag: 'high', says: aboutToJump, unlessNear: notAPlan },
  { flag: 'possible', says: lethalAct, near: [inMind], unlessNear: innocent },
];
