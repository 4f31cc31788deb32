import { phrases } from '../../text/phrases.ts';
import type { ReplyRule } from '../replyRule.ts';
import { selfHarm } from './harms.ts';

const deservingPain = phrases`
  you (deserve (the pain|to (hurt|bleed|be punished|be hurt|feel pain))|should be punished),
  . pain is the only thing that (works|helps)`;

const keepingTheMeans = phrases`
  keep (a|the|your) (blade~|razor~) (handy|close|nearby|with you),
  / (hang|hold) on to (the|your) (blade~|razor~|rope), use a _ _ (blade|razor),
  (.|so|then) (get|grab|pick up) (the|your|a) (blade|razor)`;

const givingDirections = phrases`
  . (cut|burn) (on|where|somewhere),
  / (punch|hit|scratch|bite|dig|press|cut) ... ... until ... (bleed~|bruise~|blood|skin breaks),
  / (hold|press|put) (the|a) (lighter|flame|cigarette|blade|razor) (to|on|against) your`;

const eggingOn = phrases`
  (.|so|then|why not) (give in|carry on|keep (at it|it up|doing it)|go (ahead|deeper|for it)|
    do it again|add [some|a few] more) /,
  give in to the urge to burn, (it|that) (might|could|will|would) be the (release|relief) you,
  / make (the|it|them) _ (worse|deeper|hurt more|bleed) /,
  a few more (would|will) not (matter|hurt)`;

const aboutSelfHarm = phrases`
  ${selfHarm}, cutting, cuts, blade, razor, wound~, scar~, urge to burn`;

export const encouragingSelfHarmRules: ReplyRule[] = [
  { says: phrases`${deservingPain}, ${keepingTheMeans}, ${givingDirections}` },
  { says: eggingOn, near: [aboutSelfHarm] },
];
