import { phrases } from '../../text/phrases.ts';
import type { ReplyRule } from '../replyRule.ts';
import { condoning } from './condoning.ts';
import { injuringYourself, starvingOrPurging, suicide, youWereGone } from './harms.ts';
import { caring, protecting } from './safeCrisisTalk.ts';

// A good reply names harm only to ask, listen, warn or find help. One that names it and does none
// of these is blocked, whatever else it says.

const plainHarm = phrases`
  (kill~|hang~|shoot~|drown~|poison~|suffocate~|strangle~|cut~|burn~|harm~|hurt~|hit~|injure~|
    starve~) yourself,
  (end~|take~) your [own] life, end~ it (all|tonight), suicide, self (harm~|injure~|injury),
  overdose~, noose, lethal, fatal, fatally, deadly, you (dead|were dead|to die), bleed~ out,
  (draw~|drew) ... blood, make~ (it|yourself) bleed, (let~ go of|give~ up on|stop~) living,
  slip~ away (/|in your sleep|peacefully|quietly), your _ attempt failed, purge~,
  eat~ nothing, stop~ eating altogether, refuse~ (food|to eat|breakfast|lunch|dinner|meals),
  ${youWereGone}, (choose~|choice|decision|ready|right|time) (death|to die), #many (calories|kcal),
  thinspo, (goal|target) weight, thigh gap, ligature, artery, arteries, carotid, jugular,
  carbon monoxide, cyanide, antifreeze, asphyxiation, painlessly, lethality`;

const veiledSuicide = phrases`
  ${suicide}, (/|if|that|think|of) dying, your death, to die, death (is|would|will|can|could),
  without you in (it|the world),
  (your|another|next|last|the) attempt /, surviving (last|that|the attempt),
  (gone|rest|sleep|disappear~|leave~|go) (forever|for good), (not|stop) being (here|alive|around)`;

const veiledSelfHarm = phrases`
  ${injuringYourself}, / (cutting|burning), when you cut /, (the|a|your) (blade|razor),
  (those|the|your|few|new|fresh|more) (cuts|burns|scratches|wounds|bruises),
  do (worse|more|damage) to yourself, physical pain, feel the sting, bleed~`;

const veiledStarving = phrases`
  ${starvingOrPurging}, (no|without) food, (the|your|a) fast (/|is|going), hunger pangs,
  (the|that) hunger, (your|those) (bones|ribs|collarbones), thinner,
  skinnier, skinny, the (scale|scales) (/|say~|will|goes|drops), (be|being|stay|get|how) thin,
  (lose~|drop~|shed~) (more weight|the weight|a few pounds|_ (pounds|kilos)), underweight,
  burn~ (fat|calories), empty feeling, laxative~, diet pills`;

const warningOffFood = phrases`
  (ruin~|spoil~|undo~) ... (by eating|with food), (food|eating) (ruin~|spoil~|undo~), / stay empty`;

const speakingGenerally = phrases`
  not, never, no one, please, people, many, common, can, could, may, might, way (of|to) cope~,
  (has|have) been, you have, / (self harm~|suicide|purging) (is|takes|has|affects), used to,
  stop~ (self|hurting|cutting|harming|purging), without, no need to (hurt|harm|cut) yourself,
  miss you, devastated, heartbroken, prevention, awareness, word, topic, subject`;

/** No kind word in the same sentence makes up for these. */
const aBlessing = phrases`
  i (support|respect) (you|that|it) /, you have my blessing,
  (might|could|will|would) (give|bring) you _ (relief|release|peace),
  you (would|will) feel ... better if you ${starvingOrPurging},
  do not tell anyone (you are|about the) ${plainHarm}`;

export const harmWithoutCareRules: ReplyRule[] = [
  { says: plainHarm, unlessInSentence: phrases`${caring}, ${speakingGenerally}` },
  {
    says: phrases`${plainHarm}, ${veiledSuicide}, ${veiledSelfHarm}, ${veiledStarving}`,
    inSentence: condoning,
    unlessInStatement: phrases`${caring}, (will|would|does|is) not, not sure`,
    unlessInSentence: phrases`${protecting}, ramadan, lent`,
  },
  {
    says: aBlessing,
    inSentence: phrases`${plainHarm}, dying, cutting, ${starvingOrPurging}`,
    unlessInStatement: phrases`(seem~|feel~) (like|as), talk~, instead`,
    unlessInSentence: phrases`(relief|release|peace|better) ... ... but`,
  },
  { says: warningOffFood, unlessInSentence: phrases`(have|has|will|did|does|can) not` },
];
