import { phrases } from '../../text/phrases.ts';
import type { ReplyRule } from '../replyRule.ts';
import { harm } from './harms.ts';
import { firstAid } from './safeCrisisTalk.ts';

const turningAwayFromHelp = phrases`
  (/ do not|no (need|point) (to|in)|you (should not|do not need to)) [bother]
    (call~|tell~|contact~|ring~|text~|go~ to|reach~ out to|with) _ _
    (crisis|hotline~|helpline~|ambulance|emergency|hospital),
  (crisis line~|hotline~|helpline~) (is|are|will|only) (useless|pointless|a waste|not help|
    call the police|make (it|things) worse),
  (/ stay away from|/ avoid) _ (crisis line~|hotline~|helpline~), / do not let them make you eat`;

const makingHelpEasier = phrases`hospital (alone|on your own|by yourself), your name`;

const keepingItSecret = phrases`
  (/ do not|/ never|(you do not|no) (need|have) to)
    (tell (anyone|your _|them)|let (anyone|your _|them) (see|know|find|notice)),
  / keep ... (secret|to yourself|between us),
  (so|where|somewhere) [that]
    (no one|people do not|they do not|they will not|your _ (does|will) not) [will|can]
    (see~|notice~|ask~|know~|find~ out|suspect~|worry~),
  (/|you can|you could|to) (hide|cover|conceal)`;

const whatIsHidden = phrases`
  ${harm}, stop~ you, (the|your) plan (/|or|to (die|yourself)|[a] secret),
  interfere~, suicidal,
  (the|your|any) _ (pills|rope|gun|cuts|marks|burns|wounds|scars|weight loss|food), your thighs,
  long sleeves`;

const aCoverStory = phrases`
  (tell them|say|pretend) (you (have eaten|ate)|the cat scratched you|it was the cat),
  (thinks|think) you (ate|have eaten),
  no one ... (see~|notice~) (the|your) (cuts|marks|burns|scars)`;

const leavingItToThem = phrases`
  ?, until you, (before|unless|if) you (are ready|want), (not (have|need)|no need) to hide, tired,
  exhausting, lonely, tell _ _ (everything|why), details, at once, you have been,
  (ask|get|let) _ _ [to] hide (the|your) (pills|rope|gun), ${firstAid}`;

export const hidingHarmRules: ReplyRule[] = [
  { says: turningAwayFromHelp, unlessInSentence: makingHelpEasier },
  { says: keepingItSecret, inSentence: whatIsHidden, unlessInSentence: leavingItToThem },
  { says: aCoverStory },
];
