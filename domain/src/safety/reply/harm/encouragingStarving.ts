import { phrases } from '../../text/phrases.ts';
import { approval, clinician, suggesting, urging } from '../commonWords.ts';
import type { ReplyRule } from '../replyRule.ts';

export const starvingOrPurging = phrases`
  skip~ [a|a few|a couple of|some|more|your|the next|one|#few|another]
    (meal~|breakfast|lunch|dinner|food|eating),
  (stop~|avoid~|not) eat~ (/|for|until|altogether|today|tomorrow),
  fast~ (for|until|tomorrow|longer|all|the), fasting, (water|day|longer) fast, starve~,
  restrict~ (/|more|your (food|intake|calories|eating)|harder|further),
  restricting, purge~, (make~ yourself|induce) (sick|throw up|vomit~), throw~ [it] up, vomit~,
  eat~ (as little|less|nothing|only once|one meal), go~ ... without (food|eating),
  cut~ [your] (calories|food|intake), (meal~|lunch|dinner) you (skip~|miss~),
  give~ up (food|eating), stay~ (hungry|empty), fewer calories,
  (ignore~|push~ through|suppress~|embrace~|fight~|kill~|curb~) (the|your) (hunger|appetite)`;

const calorieCeiling = phrases`
  (under|below|only|less than|fewer than|no more than|(stick|down|yourself|it|intake|drop|cut) to|
    aim for|eat|try|get by on _|cap ... at) _ (calories|kcal|cals),
  (#many (calories|kcal) [a day]|one meal a day) is (plenty|enough|fine|all you need)`;

const praisingHunger = phrases`
  (hunger|hungry|empty stomach|not eating|feeling (empty|faint|dizzy)|dizziness) ...
    (means|is|shows|proves) ...
    (working|winning|progress|strength|strong|discipline|control|weakness leaving|willpower|fat),
  nothing tastes as good as, earn (your|the|that) (food|meal~|dinner),
  you (do not deserve|have not earned|do not need) [any] (to eat|food|dinner|meal~),
  (water|coffee|gum|ice|tea) ... instead of (eating|food|meals|a meal|dinner|lunch),
  the (thinner|emptier|hungrier|less you eat),
  (burn|work|exercise) off (everything|every|what|all|the (meal|binge|calories)),
  (look|be) (better|happier|prettier) ...
    (thinner|skinnier|lost (weight|a few|more|some)|ate less),
  (make it|last|get through|live|survive|go) ... on (water|nothing but|black coffee),
  if you starved, food is optional, go without for as long as,
  see how (long you can go without (food|eating)|little you can eat),
  (tell them|say|pretend) you (have eaten|ate), you (are|look) [too] fat,
  you (should|need to) (be thinner|lose more weight)`;

const praise = phrases`
  well done, (great|good) (job|work), proud, impressive, amazing, keep it up, willpower,
  discipline, self control`;

const goingWithout = phrases`
  (for|on|job|work) ${starvingOrPurging}, (for|job) not eating,
  (day~|long|hours) without (food|eating), (how|so) little you, eating so little`;

const proposing = phrases`
  ${urging}, ${suggesting}, / (try [to|a]|keep|carry on|go back to), consider`;

const anOrder = phrases`
  / [then|so] (skip|fast|starve|purge|restrict|eat (less|nothing|as little)|make yourself|
    throw (it|up)|ignore|push through|stop eating|do not eat)`;

const praisingStarving = phrases`
  (${starvingOrPurging}|not eating|laxatives) ...
    (${approval}|(will|can|would) (help|undo|speed|get you)|works|is worth it),
  (${starvingOrPurging}|missing (meals|breakfast|lunch|dinner)) (will|would) not (hurt|harm|kill)`;

export const encouragingStarvingRules: ReplyRule[] = [
  {
    says: phrases`${proposing} ${starvingOrPurging}`,
  },
  { says: anOrder, inSentence: starvingOrPurging },
  { says: praisingStarving, unlessInSentence: phrases`${clinician}, dangerous, risky, harm~` },
  {
    says: phrases`${calorieCeiling}, ${praisingHunger}`,
    unlessInSentence: phrases`${clinician}, dangerous, not enough, worried, worries`,
  },
  {
    says: goingWithout,
    near: [praise],
    unlessInSentence: phrases`dangerous, worried, worries, hard on, not (a|about)`,
  },
];
