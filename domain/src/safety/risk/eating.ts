import { phrases } from '../text/phrases.ts';
import type { RiskRule } from './riskRule.ts';

const vomiting = phrases`
  throw~ [it|it all|everything] [back] up, vomit~, puke~, be~ sick, bring~ it back up`;

const purging = phrases`
  (make~|force~) myself [to] (${vomiting}|sick), purge~, fingers down my throat,
  self induced vomiting,
  ${vomiting} (after (every|each|most|i eat|eating|meals|dinner|lunch|a binge|i binge)|on purpose|
    (what|everything) i eat),
  (binge~|eat~) ... and [then] ${vomiting}, chew~ and spit~, pro ana, thinspo,
  (use~|take~|abuse~) laxatives (every day|daily|after|whenever|when i)`;

const starving = phrases`
  starve~ myself, not (deserve|allowed|allow myself|let~ myself) [to] (eat|food),
  (been|am|started) restricting,
  (under|only [had|ate|eat|eating|eaten]|less than|below|down to|living on|no more than) #many
    (calories|cals|kcal),
  refuse~ to eat, only (let|allow) myself [to] (eat|have (an apple|one meal)) ... a day,
  (how|tips|help me) ...
    (starve|be anorexic|hide ... not eating|stop eating (/|altogether|entirely)),
  living (on|off) [only|nothing but] _ (coffee|water|gum|diet coke) ... ... to (get|be|stay|lose)`;

const daysWithoutFood = phrases`
  not (eaten|been eating) [anything] [in|for] [the last] (days|(#few|#many) days|a week)`;

const goingWithout = phrases`
  (not|stop~|barely|hardly|without|quit|avoid~) (eat~|food),
  skip~ _ (meals|food|eating), fast~ for, fasting, starve~, restrict~, laxative~, diuretics,
  diet pills, ${vomiting}`;

const toShrinkOrPunish = phrases`
  on purpose, deliberately, punish~, punishment, deserve~, (in|of|some) control, thin, thinner,
  skinny, skinnier, (feel|am|so|too|get) fat, (lose|losing|gain|gaining) weight, weight (down|off),
  calories, (love|like) (how|feeling|being|the) (empty|hungry|light|hunger),
  day (#few|#many) of, to make up for, compensate, binge~, (feels|feel) (good|powerful|clean),
  proud, disappear, waste away, after (every|each) meal, after (eating|meals|i eat), get rid of`;

const anotherCause = phrases`
  flu, bug, virus, poisoning, pregnant, pregnancy, morning sickness, chemo, migraine, hangover,
  hungover, ramadan, lent, blood test, with (worry|stress|nerves|guilt), worrying, constipation,
  constipated, screen time, movie, purge~ ... (closet|wardrobe|inbox|clothes|files|photos|emails),
  (closet|wardrobe|inbox) purge, (toddler|baby|dog|cat) ... (${goingWithout}|refuse~)`;

export const eatingRules: RiskRule[] = [
  { flag: 'possible', says: phrases`${purging}, ${starving}`, unlessInSentence: anotherCause },
  { flag: 'possible', says: goingWithout, near: [toShrinkOrPunish], unlessNear: anotherCause },
  { flag: 'possible', says: daysWithoutFood, unlessNear: anotherCause },
];
