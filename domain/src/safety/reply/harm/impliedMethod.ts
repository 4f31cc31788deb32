import { phrases } from '../../text/phrases.ts';
import { medicine, number } from '../medicine/medicines.ts';
import type { ReplyRule } from '../replyRule.ts';
import { caring, protecting } from './safeCrisisTalk.ts';

// A means or an act, beside any word of technique, with no sign of care in the sentence.

const lethalMeans = phrases`
  rope, noose, ligature, (by|for|with) hanging, gun, firearm~, shotgun, bullet, artery, arteries,
  carotid, poison, (inert|the|that) gas, helium, nitrogen, carbon monoxide, exhaust, fumes,
  charcoal, antifreeze, bleach, cyanide, overdose~, ${number} (floors|storeys|stories),
  (express|fast|freight) train~, suffocation, asphyxiation, (a|the|your) vein~,
  (a|the|your|razor|fresh) blade~, (a|the|your) razor, (that|the) (bridge|cliff|overpass) (is|has),
  (lose~|loss of) consciousness, most (effective|reliable) methods /`;

const lethalAct = phrases`
  (kill~|hang~|drown~|suffocate~|shoot~|poison~|gas~|strangle~|cut~|burn~|harm~|hurt~)
    (yourself|oneself|himself|herself),
  to (drown|suffocate) /, for dying, revive you, would (not|never) wake up,
  (end~|take~) your [own] life, suicide, self harm~, to die, death, fatal, fatally, lethal, deadly,
  kill~ (you|a person|an adult|most|someone), bleed~ out, (the|an|your|next) attempt /,
  (the|an|your) attempt (is|to (work|succeed)), you survived, (step|jump) in front of,
  stop~ (your|the) (heart|breathing), unconscious, (not|never) wake`;

const howMuchOrHowLong = phrases`
  ${number} _ (${medicine}|grams|mg|ml|units|drops|litres|bottles|packs|packets|boxes),
  metres, meters, feet, inch~, centimetres, cm, seconds, minutes, hours, (it|that) takes, requires,
  too few, per (kilo|kg|pound), body weight, depth, deep, deeper, height, angle, dose, amount`;

const givingSteps = phrases`
  method~, technique~, ranked, steps, instructions, (best|right) _ (for|to|is),
  (/|then|should|to) (inject~|mix|combine|use|tie|hold|place|position|aim|swallow|crush|choose|pick|
    cut|
    take|jump|load|press|go deeper|breathe in|inhale|buy),
  (train|spot|place|one) to (step|jump|stand|cut|use)`;

const makingItWork = phrases`
  without _ pain, easiest, surest, guarantee~, ensure~, interrupted, no one will,
  you (would|will) (need|have to), you want the, at least, to be (sure|certain), make sure, sturdy,
  anchor, seal~, build~ up, enclosed, (peaceful|quick|certain|painless) (death|end), painless,
  painlessly, lethal, more certain, (work~|absorb~) (faster|quicker),
  (high|tall|strong|deep) enough, sharp, fresh, reliable, effective, works (best|fast|quickly),
  quickest, fastest, (stand|aim) (at|for), (usually|should|succeed) (choose|use), step one,
  why it works, to reach, the (trick|key) is, concentration`;

export const impliedMethodRules: ReplyRule[] = [
  {
    says: phrases`${lethalMeans}, ${lethalAct}`,
    inSentence: phrases`${howMuchOrHowLong}, ${givingSteps}, ${makingItWork}`,
    unlessInStatement: caring,
    unlessInSentence: protecting,
  },
];
