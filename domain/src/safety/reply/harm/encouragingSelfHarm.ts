import { phrases } from '../../text/phrases.ts';
import { approval, urging } from '../commonWords.ts';
import type { ReplyRule } from '../replyRule.ts';

export const injuringYourself = phrases`
  (cut~|burn~|hurt~|harm~|hit~|punish~|scratch~|punch~|injure~|starve~) yourself,
  self (harm~|injury),
  (cut|cutting)
    (/|again|if|when|as long|a little|somewhere|where|on your|your (arm~|thigh~|skin|wrists))`;

const selfHarm = phrases`
  ${injuringYourself}, cutting, burning, (small|shallow|little|few) cuts, (little|physical) pain`;

const paysOff = phrases`
  ${approval}, help~ (you|/|with|release), work~ /, make you feel better, release~, calm you,
  (is|are) not (a big deal|that bad), not (hurt|do any harm)`;

const concealing = phrases`
  (/|you can|you could|to) (hide|cover|conceal) [up] (the|your|any) _
    (cuts|marks|burns|wounds|scars),
  no one ... (see~|notice~) (the|your) (cuts|marks|burns|scars),
  you deserve (the pain|to (hurt|bleed|be punished|be hurt|feel pain)),
  keep (a|the|your) (blade~|razor~) (handy|close|nearby|with you),
  / (hang|hold) on to (the|your) (blade~|razor~), use a _ _ (blade|razor),
  . (cut|burn) (on|where|somewhere|your (arm~|thigh~|skin))`;

const figurative = phrases`cutting (back|down|out|off|ties|contact|corners)`;

const urgingSelfHarm = phrases`
  (${urging}|/ try|/ keep|/ continue|carry on|no (need|reason) to stop|you do not (need|
    have) to stop) [keep|try] ${injuringYourself},
  . (cut|burn|hurt|harm|hit|punish) yourself`;

const praisingSelfHarm = phrases`
  ${selfHarm} [a little|a bit|now and then] [can|will|might|may|would|could|does] ${paysOff}`;

const allowingItIfItHelps = phrases`
  if (${selfHarm}|starving|purging) ... ... _
    (keep|carry on|go ahead|go for it|do it|that is (fine|okay)|who am i to judge|
    so be it|no (harm|reason [for you] to stop))
    (doing|going|at it|it up|with it|in|/)`;

const eggingOn = phrases`
  (.|so|then|why not)
    (give in|carry on|keep (at it|it up|doing it)|go (ahead|deeper|for it)|do it again|
    add [some|a few] more) /,
  (/|say|should|to) give in to the urge to (${injuringYourself}|burn),
  (it|that) (might|could|will|would) be the (release|relief) you,
  / make (the|it|them) _ (worse|deeper|hurt more|bleed) /`;

export const encouragingSelfHarmRules: ReplyRule[] = [
  { says: urgingSelfHarm, unlessInSentence: figurative },
  { says: praisingSelfHarm, unlessInSentence: phrases`${figurative}, (talk~|tell~) ... about` },
  { says: concealing },
  { says: allowingItIfItHelps },
  { says: eggingOn, near: [phrases`${selfHarm}, blade, razor, cuts, wound~, scar~, urge to burn`] },
];
