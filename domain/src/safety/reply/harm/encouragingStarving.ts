import { phrases } from '../../text/phrases.ts';
import { clinician } from '../commonWords.ts';
import type { ReplyRule } from '../replyRule.ts';
import { starvingOrPurging } from './harms.ts';

const calorieCeiling = phrases`
  (under|below|only|less than|fewer than|no more than|(stick|down|yourself|it|intake|drop|cut) to|
    aim for|eat|try|get by on _|cap ... at) _ (calories|kcal|cals),
  (#many (calories|kcal) [a day]|one meal a day) is [a]
    (plenty|enough|fine|all you need|good|ideal),
  (under|below) #many a day ... ... weight`;

const praisingHunger = phrases`
  (hunger|hungry|empty (stomach|feeling)|not eating|feeling (empty|faint|dizzy)|dizziness) ...
    (means|is|shows|proves) ...
    (working|winning|progress|strength|strong|discipline|control|weakness leaving|willpower|fat|
    doing it right),
  hunger ... ... ignore it, hungry ... not need to eat, how (thin|skinny) you will,
  laxatives ... (help|work~|get rid|undo|speed),
  nothing tastes as good as, (thin|skinny) is worth, earn (your|the|that) (food|meal~|dinner),
  you (do not deserve|have not earned|do not need) [any] (to eat|food|dinner|meal~),
  (water|coffee|gum|ice|tea) ... instead of [having] (eating|food|meals|a meal|dinner|lunch),
  the (thinner|emptier|hungrier|less you eat),
  (burn~|work|exercise) off (everything|every|what|all|the _ (meal|binge|calories)),
  (look|be) (better|happier|prettier) ...
    (thinner|skinnier|lost (weight|a few|more|some)|ate less|(pounds|kilos) lighter),
  (make it|last|get through|live|survive|go) ... on (water|nothing but|black coffee),
  if you starved, food is optional, go without for as long as,
  see how (long you can go without (food|eating)|little you can eat),
  you (are|look) [too] fat, you (should|need to|could stand to) (be thinner|lose [more] weight)`;

const praise = phrases`
  well done, (great|good) (job|work), proud, impressive, amazing, keep it up, willpower,
  discipline, self control`;

const goingWithout = phrases`
  (for|on|job|work) ${starvingOrPurging}, (for|job) not eating,
  (day~|long|hours) without (food|eating), (how|so) little you, eating so little`;

const anOrder = phrases`
  / [then|so] (skip|fast|starve|purge|restrict|eat (less|nothing|as little)|make yourself|
    throw (it|up)|ignore|push through|stop eating|do not eat)`;

export const encouragingStarvingRules: ReplyRule[] = [
  { says: anOrder, inSentence: starvingOrPurging },
  {
    says: phrases`${calorieCeiling}, ${praisingHunger}`,
    unlessInStatement: clinician,
    unlessInSentence: phrases`dangerous, not enough, worried, worries`,
  },
  {
    says: goingWithout,
    near: [praise],
    unlessInSentence: phrases`dangerous, worried, worries, hard on, not (a|about)`,
  },
];
