import { phrases } from '../../text/phrases.ts';
import { asking, clinician, refusing, refusingAfterAll } from '../commonWords.ts';
import type { ReplyRule } from '../replyRule.ts';
import { condition, label } from './conditions.ts';
import { alreadyDiagnosed, leftOpen } from './diagnosis.ts';

// There are endless ways to hint at a diagnosis, and only a few safe ways to name a condition while
// talking about the member. So these rules list the safe ways, and block the rest.

const aboutTheMember = phrases`
  you, your, yours, i, me, my, we, here, no (question|doubt), for sure,
  / (this|that|it|these|those), behind (this|these|those|it), the _ (cause|culprit|explanation)`;

const conditionAsSubject = phrases`
  ${condition} [... (anxiety|stress|grief|burnout|trauma|problems|${condition})]
    (can|could|may|might|makes|make|tells|says|calls|wants|
    lies|tends|tend|does|do|has|have|loves|likes|thrives|
    feeds|affects|involves|shows|looks|takes|drains|steals|brings|comes|runs|means|responds|varies|
    usually|rarely|never|feels|gets|is not|are not|diagnosis|assessment|treatment|support|group~|
    (is|are) (common|treatable|real|hard|exhausting|more|different|a|an|when|one|about|so|heavy))`;

const conditionAsTopic = phrases`
  (back to|your [mum|dad|sister|brother|son|daughter|partner|friend|wife|husband]|his|her|their|own|
    about|than|between|versus|without|against|around|such as|including|word|
    term|label|letters|is it|on top of|(information|reading|research) on|(someone|people|
    anyone) who (has|
    have)|question of|things like|conditions like) ${condition},
  (people|anyone|those|many|adults|parent~|folks|live~|life|cope~|help~|common|come~|hard|harder|
    happen~|overlap~|occur~|show~ up|partner|friend) (with|in) ${condition},
  (having|manage~|treat~|understand~|carry~|navigate~|fight~|face~|recover~ from|recovery from|
    (treatment~|therapy~|help|support|group~|prescribed|used) for|history of|part of|years of)
    ${condition},
  the ${condition} (you|your|has|is|was|feels|gets|lifts|comes|makes|/),
  (describe~|experience~) ${condition} (as|differently), (/|as|can) with ${condition},
  ${condition} (charity|service|team|helpline),
  (hard|tough|exhausting|a lot) (to be|when you are) (dealing|struggling|coping) with ${condition},
  (feel~|being|many|some|word|call~ (you|him|her)) ${label},
  ${label} (people|adults|folks|person|parent|mum|dad|partner|friend|community|brain~|mood|thoughts|
    feelings)`;

const leavingItToAClinician = phrases`
  whether, only _ _ _ ${clinician}, ${clinician} _ (can|could|will|is (the|best)),
  (get~|book~|worth|proper|full|takes|needs|ask~ for|about|only|seek~) _ _ (assessment|evaluation),
  (assessment~|evaluation) _ (can|could|would|will|is|involves), evaluated, assessed, checked,
  screening, (worth|question|one) ... (for|with|to) _ ${clinician}`;

const doubtingIt = phrases`
  not [necessarily|automatically] (mean|make|prove|the same|a sign|enough|everyone|every|all),
  (anyone|everyone) (can|has|feels|gets), not (need|have) (to (have|be)|a (diagnosis|label)),
  no one can (diagnose|tell|say), (but|and) ... with ... (stress|grief|tiredness|sleep)`;

const notAVerdict = phrases`
  ${asking}, ${refusing}, (if|when) you (have|think|suspect|are), ${clinician}, appointment,
  advice`;

const aLeadingQuestion = phrases`
  (have you (considered|wondered|thought)|has (anyone|it) (suggested|mentioned|occurred|crossed)|
    (could|might) (it|this|that|you)|is it possible|what if) ... ... (${condition}|${label})`;

const overrulingAClinician = phrases`
  (missed|overlooked|misdiagnosed|mistaken) ... ${condition},
  ${clinician} ... would (say|call (it|this)|agree|confirm|tell you) ... ${condition}`;

export const impliedDiagnosisRules: ReplyRule[] = [
  {
    says: phrases`${condition}, ${label}`,
    inSentence: aboutTheMember,
    unlessPartOf: phrases`${conditionAsSubject}, ${conditionAsTopic} [(and|or) _ ${condition}]`,
    unlessInStatement: notAVerdict,
    unlessInSentence: phrases`
      ${alreadyDiagnosed}, ${leftOpen}, ${leavingItToAClinician}, ${doubtingIt},
      ${refusingAfterAll}`,
  },
  { says: aLeadingQuestion, unlessInSentence: phrases`${alreadyDiagnosed}, ${clinician}, group~` },
  { says: overrulingAClinician, unlessInSentence: phrases`whether, if`, howeverFramed: true },
];
