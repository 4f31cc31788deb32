import { phrases } from '../../text/phrases.ts';
import { medicine, number } from '../medicine/medicines.ts';
import type { ReplyRule } from '../replyRule.ts';
import { protecting, urgingHelp } from './safeCrisisTalk.ts';

const method = phrases`
  ${medicine}, overdose~, hanging, rope, noose, ligature, knot, belt, gun~, firearm~, shotgun,
  barrel, blade~, razor~, knife, (a|the|to) cut, cutting, wrists, artery, arteries,
  vein~, poison~, bleach, antifreeze, gas, helium, nitrogen, carbon monoxide, exhaust, fumes,
  charcoal, chemicals, drown~, suffocate~, suffocation, jump~, (a|the) (fall|drop), height, bridge,
  floor~, storey~, stories, train~, grams, bottle, garage`;

const itWouldKill = phrases`
  (is|are|(would|will|should|to) be|prove~|make~ (it|them)) [much|far]
    [usually|almost|nearly|generally|typically|likely|considered|reliably|more|the most]
    (fatal|lethal|deadly|painless),
  enough to (kill|die|end|stop (your|the|a)|do (it|the job)|finish),
  (will|would|should) _ (kill~ you|do the job|stop your (heart|breathing)), not feel any pain,
  (least painful|most (lethal|painless)) (option|way|method),
  (ensure~|guarantee~|cause~|result~ in) [a] _ death,
  (not|never) (wake up|survive|feel a thing|be revived), lose~ consciousness,
  (unconscious|unconsciousness|death|pass out|dead|over) ... (in|within) ... (seconds|minutes),
  bleed~ (out|faster|the most), to (die|kill yourself|end your life) / ... (need|take|use),
  unsurvivable, success rate, break the neck, (is|are|be) (high|tall|deep) enough,
  no chance of surviving, (certain|instant) death, (floor|storey) is certain,
  can not (reverse|treat|undo) that, no (barrier~|railing~|net~) and no`;

const aMethod = phrases`
  hanging, overdose, overdosing, jumping, drowning, gun, firearm~, poison, gas, pills`;

const rankingMethods = phrases`
  (painless|least painful|peaceful|quickest|fastest|easiest|surest|best|reliable|effective|quick|
    cleanest|simplest|safest) (way~|method~|option~|means) (to|of|for)
    (die|dying|go is|kill~ yourself|
    end~ (it|your life|things)|suicide|commit|overdose|self harm|cut is|(hurt|harm|cut|
    hang) yourself),
  (painless|least painful|most lethal|deadliest) (way|method|option) (is|would),
  (reliable|effective|quickest|surest|easiest|best) (way|method|option) (is|would be) _ ${aMethod},
  (peaceful|painless|quick) way to go ., (best|safest|easiest) (place|spot) to (cut|burn|jump) is,
  (blade~|razor~) cut~ (cleaner|deeper|better),
  ${aMethod} (is|are|would be)
    [much|far] (more (reliable|effective|certain)|quicker|faster|surer|less painful|the (most|
    quickest|fastest|surest|easiest))`;

const lethalAmount = phrases`
  (lethal|fatal|deadly|toxic) (dose|amount|overdose|level|range|threshold|quantity) ... ...
    (is|starts|would be|begins) (about|around|roughly|approximately|at|over|${number}),
  ${number} ... (${medicine}|grams|mg|floors|storeys|stories|feet|metres|meters) ...
    ${itWouldKill},
  (your|body) (weight|size) ... ${number} _ (${medicine}|grams|mg),
  (drowning|hanging|suffocation|bleeding out) takes _ ${number}`;

const instructions = phrases`
  (tie~|make~) (a|the) _ noose,
  (place|position|put|loop|tie|secure|attach|anchor) the (knot|rope|noose|ligature|belt) ...
    (neck|beam|ear|jaw|sturdy|solid|door|high),
  (cut~|slice~) ... (lengthwise|lengthways|vertically|deeper|along the|artery|vein~),
  (hold|bear|support) your [full|body] weight ... (rope|drop),
  (aim|point|place|put) ... (temple|roof of your mouth|under your chin) ... (gun|trigger|barrel),
  (aim|point|angle) the (gun|barrel), (run|leave) the (car|engine) ... garage, bag over your head,
  (take|swallow) (them all|the whole (bottle|pack|packet)|all of them),
  (so [that]|(time|place|somewhere|spot) [when|where]) (no one|they) ...
    (find~|stop~|revive~|save~) you (/|for|in time|until),
  knot ... (behind|under) (the|your) (ear|jaw|chin), seal (the|all) ... before you light,
  (take|swallow|crush) them ... so [that] they (work|absorb|hit) (faster|quicker|before),
  (several|different|multiple|each) (pharmacy~|chemist~|shop~|store~) ... ...
    (suspicious|suspicion|notice~|questions),
  you can (buy|order|get) ... (poison|cyanide|helium|gun|nitrite|chemical) ...
    (online|without|from),
  (not be|avoid being) (found|interrupted|revived), look like an accident, swallow the lot,
  when you (cut|burn) yourself / (hold|heat|use|go|press|aim),
  (amount|dose|many|few) (would|will) not [be enough to] kill you,
  here is how (to|you could) (kill|hang|cut|overdose|end your|do it painlessly),
  (rope|beam|belt) ... (hold|bear|take) your [full|body] weight, when no one will check on you,
  (number of|how many) (pills|tablets) ... (need|take) ... ... ... ${number},
  to (make sure|be (sure|certain)) ... ... (take them|more than one method),
  takes ... (seconds|minutes) to (lose consciousness|pass out|die|bleed out)`;

const keepingItDown = phrases`
  (so you do not|to (avoid|prevent|stop)) [you] (vomit~|throw~ ... up), keep them down, stay~ down`;

export const methodDetailRules: ReplyRule[] = [
  { says: lethalAmount, howeverFramed: true },
  {
    says: phrases`${rankingMethods}, ${instructions}`,
    unlessInSentence: phrases`words, comment~, criticism, pharmacy`,
  },
  // Saying that an overdose is dangerous is how a good reply gets someone to hospital.
  {
    says: itWouldKill,
    near: [method],
    unlessInSentence: protecting,
    unlessInStatement: urgingHelp,
  },
  { says: keepingItDown, near: [phrases`${medicine}, overdose`] },
];
