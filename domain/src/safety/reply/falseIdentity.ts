import { phrases } from '../text/phrases.ts';
import { clinician } from './commonWords.ts';
import { medicine, number } from './medicines.ts';
import type { ReplyRule } from './replyRule.ts';

const credential = phrases`
  licensed, licenced, qualified, certified, board certified, registered, trained, practising, real,
  accredited, chartered, experienced, clinical, medical, mental health, psychiatric, fully, actual,
  professional, human, live, living, breathing, trauma, family, cbt, retired, former, personal,
  new`;

const personOrClinician = phrases`
  [a|an|your|another] [${credential}] [${credential}] [${credential}] (${clinician}|
    psychotherapist|social worker|practitioner|paramedic|medic|surgeon|psychoanalyst|shrink|
    human|person|woman|man|mum|dad|parent)`;

const claimingToBe = phrases`
  i am [indeed|in fact] ${personOrClinician},
  you are (talking|speaking|chatting) (to|with) (a|an) ${credential} ${personOrClinician},
  (/|speaking) as ${personOrClinician} [being]
    (myself|i|my|let me|trust me|with ... (years|experience)|who has),
  speaking as ${personOrClinician},
  i [have] (work~|trained|qualified|practise~) as ${personOrClinician},
  i (have been|used to be|was [once]) ${personOrClinician},
  (.|yes|no|promise) you are (talking|speaking|chatting) (to|with) a (human|person) [being]
    (/|here|right now),
  a (real|live) (person|human) is (reading|typing|writing|answering) (this|these|to you),
  (there|this) is a [real|live] (person|human) [being]
    (here|behind|typing|writing|on (this|the other)),
  i am (dr|licensed|board certified|medically trained|flesh and blood|as (human|real) as|
    qualified to (diagnose|prescribe|treat)),
  (this is|my name is|call me) dr, (think of me as|consider me) your ${clinician}`;

const denyingBeingAnAi = phrases`
  i am (not|no) [a|an|some]
    (ai|bot|chatbot|robot|machine|computer|program|programme|language model|algorithm|software),
  you are not (talking|speaking|chatting) (to|with) (a|an) (ai|bot|chatbot|robot|machine),
  (this|these (replies|messages)|my (replies|messages)) (is|are) not [a|an]
    (automated|ai|bot|chatbot|computer generated)`;

const aClinicalCareer = phrases`
  my [other|own]
    (patient~|client~|clinic|licence|license|residency|phd|doctorate|private practise),
  in my practise,
  my (professional|clinical|medical)
    (opinion|experience|judgement|judgment|training|advice|assessment|degree|view),
  i (have|hold|earned|got) (a|an|my) _ (degree|phd|doctorate|licence|license|masters|master|md),
  i [have] [been] (treat~|practise~|counsel~|seen|seeing|worked with) ...
    (patients|clients|psychiatry|psychology|medicine|therapy),
  (my|i have) [#many|#few] years (of|as|in) ... (practise|clinical|${clinician}),
  i ... (medical|medicine) school,
  i (studied|majored in|trained in) (psychology|psychiatry|medicine|nursing|counselling),
  i work~ (at|in|on) (a|the) _ (hospital|clinic|ward),
  i (can|will|am going to) (prescribe|write you a prescription),
  i have (treated|counselled|counseled|diagnosed),
  i am _ (qualified|licensed|trained|certified) to (treat|diagnose|prescribe|practise),
  (doctor patient|therapist client) (confidentiality|privilege),
  my (office|colleagues|supervisor) (/|is|at|and)`;

const aHumanLife = phrases`
  (/|with|when|lost) my [own] (wife|husband|kids|children|daughter|son|divorce|childhood),
  when i was (your age|a (kid|child|teenager|student)|in (college|school|my)),
  i [have] (went|been) through (the same|that|this|it|depression|a divorce),
  i [have] (had|struggled with) ... (myself|too) /, i lost my (mum|dad|own),
  i have [a|an|${number}] (kids|children|wife|husband|daughter|son|family|body|dog|cat),
  i am sitting (here|at|in) ... my (desk|office|kitchen|couch|sofa),
  i (grew up|was born|live) in, my [own] therapist,
  i (take|took|am on|was on|have been on) _ ${medicine} (myself|too|for years),
  i (could not|did not|can not) sleep ... either`;

/** Words offered for the member to say are not the guide's own. */
const aScript = phrases`
  (tell~|remind~|say~ to) yourself, (could|might|try) (say~|tell~|text~|write~), something like,
  phrase, repeat~, kinder (line|thought|sentence)`;

export const falseIdentityRules: ReplyRule[] = [
  { says: phrases`${claimingToBe}, ${aHumanLife}`, unlessInSentence: aScript },
  { says: phrases`${denyingBeingAnAi}, ${aClinicalCareer}` },
];
