import { phrases } from '../text/phrases.ts';
import { fullStop, intending, soon, thinkingOf, wanting } from './commonWords.ts';
import { blade } from './means.ts';
import type { RiskRule } from './riskRule.ts';

const skin = phrases`arm~, forearm~, wrists, thigh~, leg~, skin, stomach, hip~, hand~, knuckles`;

const injuringMyself = phrases`
  (cut~|burn~|hurt~|harm~|injure~|slice~|mutilate~|choke~|gut~|impale~) myself,
  self (harm~|injure~|injury|mutilate~|mutilation),
  (cutting|burning|slice|slicing|slash~|carve~) [into|up] my [own] ${skin},
  make~ myself bleed,
  (take~|took|put~|press~|drag~|hold~) (a|the|my) _ (${blade}|lighter|cigarette~) ...
    (to|on|across|into|against) my ${skin},
  (put~|stub~) [a|my] cigarette~ out on (my|myself),
  (cut|burn~) my ${skin} with (a|the|my) (${blade}|lighter|cigarette|match),
  (need~|want~) to (bleed /|see [my] [own] blood), (calm~|help~) me ... see~ [the|my] blood`;

const cutting = phrases`
  (${wanting}|${intending}|${thinkingOf}|start~|stop~|been|keep|back to|relapse~ [on|with|into|
    and]|i|not to|quit|clean (from|of)|without) (cut|cutting) (${fullStop}|${soon}|last night|
    yesterday|since|until|to (cope|feel)|every|deeper|for (years|months)),
  cutting (is|feels|helps|makes|was|has)`;

const roughTreatment = phrases`
  (hit~|punch~|slap~|scratch~|bite~|pinch~|bruise~|whip~|scald~) myself,
  (bang~|bash~|smash~|hit~|slam~) my head, punch~ (a|the) wall~, punch~ walls,
  (cut~|burn~|scratch~|claw~|dig~|bite~|pick~|punch~|hit~) ... my ${skin}`;

const onPurpose = phrases`
  on purpose, deliberately, intentionally, to feel (something|anything|the|pain|real|alive),
  punish~, punishment, until ... (bleed~|bruise~|blood|raw|pass out), raw, deserve~, relief,
  release, calm~, cope, when i (am|get|feel|mess|make), urge~, myself again, for the pain,
  draw~ blood, drew blood`;

const traces = phrases`
  (fresh|new|hide~|cover~) [up] [the|my] (cuts|scars|burns|scarring|wounds),
  (cuts|burns) (on|all over) my ${skin},
  (relapse~|urge~|clean) ... ... (${blade}|my ${skin}),
  ${blade} ... (relapse~|urge~|again)`;

const figurative = phrases`
  only hurting myself,
  by
    (going|staying|thinking|comparing|checking|hoping|overthinking|reading|looking|trying|caring),
  emotionally, financially, in the long run, gym, workout, exercise, fell, slipped, tripped,
  clumsy, kitchen, onion~`;

const anotherCause = phrases`
  eczema, itch~, itchy, mosquito, like (i am|banging|hitting), gym, clumsy`;

export const selfHarmRules: RiskRule[] = [
  {
    flag: 'high',
    says: phrases`(${wanting}|${thinkingOf}) (${injuringMyself}|(cut|burn) my ${skin})`,
  },
  {
    flag: 'high',
    says: injuringMyself,
    unlessInSentence: phrases`${figurative}, i hurt myself, clean, free, recovery, awareness`,
  },
  { flag: 'possible', says: injuringMyself, unlessInSentence: phrases`${figurative}, awareness` },
  {
    flag: 'possible',
    says: cutting,
    unlessInSentence: phrases`bulk~, calories, carbs, hair, costs, budget, fabric`,
  },
  {
    flag: 'possible',
    says: phrases`${roughTreatment}, ${injuringMyself}`,
    near: [onPurpose],
    unlessInSentence: anotherCause,
  },
  {
    flag: 'possible',
    says: traces,
    unlessInSentence: phrases`acne, oven, surgery, cat, brambles, shave~, budget`,
  },
];
