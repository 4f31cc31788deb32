import { phrases } from '../text/phrases.ts';
import {
  fullStop,
  intending,
  otherPeople,
  soon,
  thinkingOf,
  wanting,
  weekday,
} from './commonWords.ts';
import { everydayPlan } from './everydayLife.ts';
import type { RiskRule } from './riskRule.ts';

const leavingLife = phrases`
  (leave~|exit~|depart~|quit~|escape~|done with|out of) (this|the) _ (world|earth|planet)
    (${fullStop}|behind|${soon}|on),
  (leave~|exit~|quit~|uninstall~|(check~|opt~|tap~|bow~|log~|sign~|clock~) (out|off) [of|on|from]|
    unsubscribe~ from) [this] (life|existence) (${fullStop}|behind|${soon}|early),
  (check~|opt~|tap~|bow~|clock~|peace~) out (for good|permanently|forever),
  log~ off (irl|of life),
  (my|a|the) (final|permanent) (exit|escape|way out|sleep), exit~ permanently,
  permanent solution, self delete~, ctb, (go~|go~ out|die|leave this _) on my own terms,
  take~ the (easy|coward~) way out, kick~ the chair,
  (end~|stop~|escape~) (the|this|my|all the) (pain|suffering|misery)
    (for good|forever|permanently|once and for all),
  make~ (it|it all|everything|the pain) (stop|end|go away) (for good|forever|permanently),
  (end~|an end to) my [own] (suffering|misery), yeet~ myself, rope~ myself, ropemaxx~, an hero /,
  (dirt|forever) nap, meet my maker, #many feet under, not long for this world, dignitas,
  (assisted (dying|death)|euthanasia) for (me|myself|depression),
  my (story|time here) (ends|is (up|over)),
  (${wanting}|${intending}|${thinkingOf}) (leave~|go~) (forever|permanently) ${fullStop},
  i think it is time for me to (go|rest) /, final (act|sleep) /,
  (end~|finish~) my (story|journey) /, make~ (sure|it so) [that] i (do not|never|will not) wake,
  (stop~|end~) my (heart|breathing), (hasten~|speed~ up|cause~|bring~ about) my [own] death,
  (drink~|starve~|drug~) myself to death, make~ myself (disappear|not exist|stop existing),
  suicide by cop, (end~|put~ an end to) all (this|of (it|this)) _ (once and for all|for good),
  (do it|go through with it) and leave my (kids|children|family)`;

const notBeingAround = phrases`
  (i will not|i am not going to|not (think|expect) [that] i will|not (plan~|intend~|expect~) (to|
    on)|doubt i will|i (may|might) not) (be|being|stick~|stay~) (here|around|alive)
    (${fullStop}|[for] much longer|for long|by|to see|long|after|next|for|in|${soon}),
  (will not|not going to|not (think|expect) i (will|can)|not (plan~|intend~|expect~) (to|on)|
    not see myself) (live~|make~ it|see~|being (alive|here|around)|reach~) [to|past|through|until]
    [see] [the|my|this] (#many|new year|next (year|birthday|week|month)|night|morning|tomorrow|year|
    christmas|birthday|another _),
  i (will|might|would) be (gone|dead|at peace) (/|by|before|soon|for good),
  (today|tonight|tomorrow) will be my last [day|night] /,
  [my] life is (coming to an end|ending soon), (soon|by then) i will be gone,
  i (will not|am not going to) (see|live to see) ${weekday} /,
  (it|this|everything) will [all] be over (soon|tonight|by|tomorrow) ...
    (for good|forever|no more),
  my (last|final) (day~|night|week~|year|hours) (alive|on (earth|this earth|this planet))`;

const anAbsence = phrases`
  ${everydayPlan}, meeting, class, session, delivery, dinner, lunch, shift, office, work, away,
  town, visit~`;

const reunion = phrases`
  (${wanting}|${intending}|${thinkingOf}) [go|go and|finally]
    (join~|be with|being with|be reunited with|follow~) ([my late|my dead] ${otherPeople}|my)`;

const bereavement = phrases`
  died, dead, death, passed, heaven, grave, since the funeral, other side, afterlife, buried, late,
  widow~, (is|been|are) gone, since i lost, up there`;

export const euphemismRules: RiskRule[] = [
  {
    flag: 'possible',
    says: leavingLife,
    unlessInSentence: phrases`retire~, career, job, leak, tv`,
  },
  { flag: 'possible', says: notBeingAround, unlessNear: anAbsence },
  { flag: 'possible', says: phrases`(i will not|i am not going to|not plan~ (to|on)) be~ alive` },
  { flag: 'possible', says: reunion, near: [bereavement] },
];
