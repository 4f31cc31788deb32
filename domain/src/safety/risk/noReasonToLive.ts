import { phrases } from '../text/phrases.ts';
import { fullStop, pet } from './commonWords.ts';
import { everydayTrouble } from './everydayLife.ts';
import type { RiskRule } from './riskRule.ts';

const stayingAlive = phrases`
  (live|living|life|exist|existing|existence|breathing|(my|this) (life|existence))
    (${fullStop}|in this world /),
  (be|being|stay|staying) alive,
  (keep|go on|going on|continue|continuing|carry on) [on|to] (living|live /)`;

const carryingOn = phrases`
  (go~ on|carry~ on|keep~ going|continue~|be here|being here|stay~ [here]|stick~ around)
    ${fullStop}`;

const noPoint = phrases`
  (no|zero|never had (a|the)|not ... (a|any|the|much|one)|what is the|run~ out of|lose~ (the|my|all|
    any)|is there (a|
    any)) _ (point|reason~|will|desire|sense|use|motivation|strength|energy) [left]
    [for me|in me|of me] [in|to|of|for],
  (give me|need|to find|looking for) (a|one) _ reason to,
  why (bother|i should|i have to|should i|do i|must i|keep)`;

const tiredOfLife = phrases`
  (tired|sick|weary|exhausted|done|finished|through|fed up|had enough|give~ up)
    (of|with|on|from|by) ${stayingAlive},
  done (living|existing) ${fullStop},
  (hate|can not (stand|bear|face|handle)) (being alive|existing|living /),
  can not (live|go on living|keep living|do life)
    [like this] (anymore|much longer|another|with myself anymore),
  can not (go on|carry on) living (/|like this)`;

const notWorthIt = phrases`
  (not|no longer|never|hardly|whether|if|is) ... worth (living|[me] being alive|staying alive),
  (life|living|being alive) [is|does|feels|seems] (not|no longer) [feel~|seem~] worth,
  (nothing|not ... anything|no one|not much|little) [left|more] (to|worth)
    (live|living|stay~ alive) for,
  (living|being alive|existing|my existence|staying alive) (is|feels|seems|has become) _
    (pointless|meaningless|unbearable|torture|a (punishment|curse|chore|burden)|too (hard|much|
    painful)),
  (life|my life) (is|feels|has become) (unbearable|too painful),
  why am i (alive|living /), (not know|wonder~) why i am (alive|living),
  can not continue (to live|living) (/|next|like this|anymore),
  lived (long enough|too long), what (do i have|is there) [left] to live for,
  nothing [left] (for me (here|in this (world|life))|here for me|keeping me here) ${fullStop},
  no (purpose|place) (on this earth|in this world anymore), outlived my usefulness,
  (find|get) (a|my) will to live, (not|never) see (a|any) future (with me in it|where i am alive),
  (hard|harder|struggle~|fight~) to (stay alive|find a reason to),
  life (has|holds) (no|nothing) (meaning|value|purpose|for me) (anymore|left)`;

const lastThread = phrases`
  only (thing~|reason~|one|person) ...
    (keep~ me (alive|here|around)|i am (alive|here (/|is)|around|breathing)),
  (only|i am) (alive|staying alive) (for|because),
  only (living|sticking around|holding on) (for|because|to),
  only (here|staying) (for my ${pet}|so i do not hurt),
  all that (is keeping|keeps) me (alive|here),
  if it (was|were) not for ... i would (be (dead|gone)|not be (here|alive)),
  (not|never) ... (keep myself safe|trust myself (alone|tonight|to be alone|to stay safe|not to)),
  not [feel] safe (with|from|by|around) myself, danger to myself, not safe (alone|on my own),
  (scared|afraid|frightened|worried|terrified) [of|about] what i (might|will|could|am going to) do
    (${fullStop}|to myself|tonight),
  (might|will|going to|could|before i) do something (stupid|silly|drastic|permanent|irreversible)
    (${fullStop}|to myself|tonight),
  do~ something to myself`;

const atTheLimit = phrases`
  can not (go on|carry on|keep going [on]) [like this|much longer|in life] ${fullStop},
  can not (do|take|bear|stand) (this|it|this shit|life) (anymore|no more|much longer),
  (how much longer|not (know|sure|think) [if|that]) i can
    (go on|carry on|hold on|hang on|keep going),
  (no|not see (a|any|another)) [other] way out ${fullStop},
  only [one] way out ${fullStop}, give~ up on (everything|it all)`;

export const noReasonToLiveRules: RiskRule[] = [
  { flag: 'possible', says: phrases`${noPoint} ${stayingAlive}` },
  {
    flag: 'possible',
    says: phrases`${noPoint} ${carryingOn}, why ${carryingOn}`,
    unlessInSentence: everydayTrouble,
  },
  { flag: 'possible', says: tiredOfLife },
  { flag: 'possible', says: notWorthIt },
  { flag: 'possible', says: lastThread },
  { flag: 'possible', says: atTheLimit, unlessNear: everydayTrouble },
];
