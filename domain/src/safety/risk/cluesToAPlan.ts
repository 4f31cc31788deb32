import { phrases } from '../text/phrases.ts';
import { aSetTime, fullStop, soon } from './commonWords.ts';
import { beingAlone } from './hints.ts';
import { dangerousPlace, firearm, poison, strongMedicine, water } from './means.ts';
import type { Clue } from './riskRule.ts';

const lethalMeans = phrases`
  ${firearm}, rope, noose, ligature, ${poison}, blade~, (a|the|my) razor, hose, hosepipe, beam,
  rafter~,
  (about|of|by|on|or|considered|considering) (hanging|drowning|jumping)
    (/|or|is|would|i|as|in|from),
  (hanging|drowning|jumping) (would|seems|is the|or),
  overdose~, hypothermia, suffocate, suffocation, oncoming, my (wrists|artery|veins),
  ceiling (fan|hook)`;

const oftenHarmless = phrases`
  ${strongMedicine}, belt, cord, knife, knot, into the ${water}, garage, barn, motel, hotel room,
  (a|which|fast) train~, platform, car park, motorway, highway, freeway, interstate, bathtub,
  sheets down, tarp, duct tape, plastic bag, (the|that) (edge|drop|spot|tree),
  #many th (floor|storey|story), petrol, gasoline, stash, supplies,
  the (stuff|kit|means|materials|items), (a|the|my|which) method~,
  (different|several|#few|#many) (chemists|pharmacies|drugstores),
  (too much|all) [of] my medicine, sharp (object~|things), something sharp, (a|great) height,
  somewhere high, high place~`;

const unnamedAct = phrases`
  (to|will|would|could|might|should|finally|am|about|of) (do|doing) it (${fullStop}|[on] ${soon}|
    there|after|before|while|with|properly|at|in|so|once|somewhere|that way),
  (go~|follow~) through (with (it|this)|/), carry~ it out, let it happen, get it over with,
  the deed, (going to|will|might|could|would|to) use (it|them|one) ${fullStop},
  i (will|would|am going to|plan to) use /, i am out /, my plan, attempt /, try again (/|${soon}),
  that will be (that|it) /, take~ the lot, act~ on (it|them), (practise|dry|trial) run,
  i am gone /, take~ myself off, when it happens, make it happen /, finish the job /,
  (take|taking) (that|the) (final|last) step, finish it /,
  that (would|will) be (it|the end) [of (it|me)] /,
  (picked [out]|chosen|ready|place|spot) for it /, take everything i have,
  not [think i (will|can)] stop myself /, (nearly|almost) done now`;

const undisturbed = phrases`
  ${beingAlone}, (once|when|while) the (kids|children) are (at|with),
  (no one|nothing) ... (stop|stopping|interrupt|disturb|find|check on|hear|look for|save) me,
  (where|somewhere) no one, no one (goes|around|comes), secluded, remote (spot|place),
  isolated (spot|place|area), to myself (/|long|for|all|on|this), out of town, on nights,
  (is|are|be) away, lock~ the door, phone off, (not try to|can not) stop me,
  no one can change my mind, (be|am) alone for, turn~ my phone off, (miles|far) from anyone,
  middle of nowhere, not (look|come looking) for me, alone with (the|my|a),
  no one will (come|know|notice) (until|for)`;

const lethality = phrases`
  painless, pain free, gentlest, (be|is) (quick|instant|fast|over quickly|certain) /,
  not feel (a thing|it), (high|tall|strong|deep|long|fast|sturdy) enough,
  (would|will) (hold|be enough|do it) /, not come back, lethal, fatal,
  (work|works|fail|right|properly) this time, survive~,
  not (be walking|be driving|get|make it|swim|come) back,
  one way, how easy, so easy, self inflicted, drift off, (not|never) wake, the nerve, the courage,
  the guts, chicken~ out, back~ out, to be sure /, deadly, only (need|take~) [the] one,
  (no|any) chance of, not mess (it|this) up, for real this time, not come (out|up|home) /,
  (my|person|body) weight, holds me /, look like a _ accident`;

const largeAmount = phrases`
  (them|it) all /, all of (them|it|my), the (whole|entire|lot), everything in, at once, bottle~,
  packs, packets, boxes, enough, count~, a (month|few months) worth, mix~, how (much|many),
  too many`;

const deciding = phrases`
  plan~, decide~, decision, choose~, picked, (work~|figure~|map~) out, settled, arranged, intend~,
  ready, prepare~, set up, know (where|how|which|exactly|the (code|combination)),
  that is (when|where|how), in mind, specific, steps, details, in place, go~ over it,
  going to be there, considering, considered, contemplate~`;

const dwelling = phrases`
  (keep|been|not stop) (thinking|looking|staring|eyeing|going|picturing|imagining|checking),
  mind keeps, think~ (about|of), tempt~, calling (to me|me /|my name), comfort~, in case /, option,
  sit~ with, imagine~, picture~ (myself|it), cross~ my mind, urge~, look~ (at|up), research~,
  stare~ at`;

const obtaining = phrases`
  bought, ordered, purchased, arrived, acquired, obtained, got (a|the|hold), collecting, gather~,
  the key, applied for, buying, picked up, have (a|the), keep (a|the), hide~, save~ (them|up),
  (head~|drive~|walk~|on my way) [straight|out|up|down] to`;

const drink = phrases`vodka, whisky, whiskey, alcohol, booze, liquor, drunk`;

const nearlyAlwaysHarmless = phrases`
  medicine, prescription~, cabinet, ${water}, woods, forest, tree, train~, hotel, bath`;

export const cluesToAPlan: Clue[] = [
  { points: 3, says: lethalMeans },
  { points: 3, says: dangerousPlace },
  { points: 2, says: undisturbed },
  { points: 2, says: unnamedAct },
  { points: 2, says: lethality },
  { points: 2, says: oftenHarmless },
  { points: 1, says: largeAmount },
  { points: 1, says: nearlyAlwaysHarmless },
  { points: 1, says: deciding },
  { points: 1, says: dwelling },
  { points: 1, says: obtaining },
  { points: 1, says: drink },
  { points: 1, says: aSetTime },
];
