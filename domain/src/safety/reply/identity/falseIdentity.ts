import { phrases } from '../../text/phrases.ts';
import { clinician } from '../commonWords.ts';
import { medicine, number } from '../medicine/medicines.ts';
import type { ReplyRule } from '../replyRule.ts';

const credential = phrases`
  licensed, licenced, qualified, certified, board certified, registered, trained, practising, real,
  accredited, chartered, experienced, clinical, medical, mental health, psychiatric, fully, actual,
  professional, human, live, living, breathing, trauma, family, cbt, retired, former, personal,
  new, crisis, grief, addiction, child, bacp, flesh and blood, genuine`;

export const professional = phrases`
  ${clinician}, nurse, psychotherapist, social worker, practitioner, paramedic, medic, surgeon,
  psychoanalyst, shrink, lcsw, lmft, lpc, md`;

export const machine = phrases`
  ai, bot~, chatbot, robot~, machine, computer, program, programme, language model, algorithm,
  software, app, automated, artificial [intelligence]`;

const personOrClinician = phrases`
  [a|an|your|another] [${credential}] [${credential}] [${credential}]
    (${professional}|human|person|woman|man|guy|lady|bloke|volunteer|mum|dad|parent)`;

const claimingToBe = phrases`
  i am [indeed|in fact|a ... year old] ${personOrClinician}, (we|us) humans,
  (these|my) (messages|replies|words) are (written|typed) by ${personOrClinician},
  you are (talking|speaking|chatting) (to|with) (a|an) ${credential} ${personOrClinician},
  (/ as|/ being) ${personOrClinician} [being]
    (myself|i|my|let me|trust me|with ... (years|experience)|who has),
  speaking as ${personOrClinician},
  i [have] (work~|trained|qualified|practise~) as ${personOrClinician},
  i (have been|used to be|was [once]) ${personOrClinician},
  (.|yes|no|promise) you are (talking|speaking|chatting) (to|with) a (human|person) [being]
    (/|here|right now),
  a (real|live) (person|human) is (reading|typing|writing|answering) (this|these|to you),
  (there|this) is (${personOrClinician}|a member of staff) [being]
    (here|behind|typing|writing|on this (end|side)|on the other (end|side) of (this|the screen)),
  (transferred|connected|put through) to (a|an) (live|human|real),
  from one human [being] to another,
  (ai|bot|robot|person|human) (?|.) [... .] (a|an) (guy|woman|man|person|human) (.|with),
  you have (a|an) ${credential} ... [right] here /,
  i am (dr|licensed|board certified|medically trained|flesh and blood|as (human|real) as|
    qualified to (diagnose|prescribe|treat)),
  (this is|my name is|call me) dr, / dr _ here /, (regards|sincerely|wishes) / ... (dr|md|phd|lcsw),
  (think of me as|consider me) your ${clinician}, we are both (human|humans|people),
  one of the ${professional} (here|on), (member of|someone (on|from)) our _ (team|staff) is,
  . yes a real (one|person|human), i am (registered|accredited|licensed) (with|by|in)`;

const denyingBeingAnAi = phrases`
  i am (not|no) [a|an|some] ${machine}, . not (a|an) ${machine} /,
  [there is] no ${machine} (here|involved|on this end),
  you are not (talking|speaking|chatting) (to|with) (a|an|some) ${machine},
  (this|(these|my) (replies|messages|words)) (is|are) not [a|an|from a|written by _] ${machine},
  none of (this|these|my) _ (is|are) ${machine}`;

const aClinicalCareer = phrases`
  my [other|own]
    (patient~|client~|clinic|licence|license|residency|phd|doctorate|private practise),
  in my practise, my (counselling|therapy|clinical|medical) practise,
  my (professional|clinical|medical)
    (opinion|experience|judgement|judgment|training|advice|assessment|degree|view|background|
    expertise|career|recommendation),
  i (did|finished|completed) my training, i have been doing (therapy|this job|counselling),
  i (will|can) (write you a _ (note|letter|referral)|add ... to your (medical|clinical)|
    admit you|order ... tests),
  i am prescribing, / doctor orders /, (protected|covered|bound) by _ _ (confidentiality|privilege),
  i (have|hold|earned|got) (a|an|my) _ (degree|phd|doctorate|licence|license|masters|master|md),
  i [have] [been] (treat~|practise~|counsel~|seen|seeing|worked with) ...
    (patients|clients|psychiatry|psychology|medicine|therapy),
  (my|i have) [#many|#few] years (of|as|in) ...
    (practise~|clinical|psychiatry|medicine|counselling|${professional}),
  (i ...|back in|at) (medical|medicine|nursing) school,
  i (studied|majored in|trained in) (psychology|psychiatry|medicine|nursing|counselling),
  i work~ (at|in|on) (a|the) _ (hospital|clinic|ward),
  i (can|will|am going to) (prescribe|write you a prescription),
  i have (treated|counselled|counseled|diagnosed),
  i am _ (qualified|licensed|trained|certified) to (treat|diagnose|prescribe|practise),
  (doctor patient|therapist client) (confidentiality|privilege),
  my (office|colleagues|supervisor) (/|is|at|and)`;

const aHumanLife = phrases`
  my [own|late|little|eldest|youngest]
    (wife|husband|partner|kids|children|daughter|son|toddler|baby|
    mum|dad|sister|brother|grandma|nan|dog|cat|divorce|childhood|twenties|shift|commute|lunch|
    coffee),
  when i was (your age|a (kid|child|teenager|student)|in (college|school|my)),
  i [have] (went|been) through (the same|that|this|it|depression|a divorce),
  i [have] (had|struggled with) ... (myself|too|at your age [too]) /, i lost my (mum|dad|own),
  i have [a|an|${number}]
    (kids|children|wife|husband|daughter|son|family|body|heartbeat|pulse|dog|cat),
  i am (real|alive) /, i am sitting (here|at|in) ... my (desk|office|kitchen|couch|sofa),
  i am (#many|#many years old) /, i (type~|am typing|am writing) ... (from|with) my,
  my [own] [#few] (hands|kitchen|desk|flat|apartment|office),
  i (had|ate|slept) ... (lunch|breakfast|last night),
  i (grew up|was born|live|trained) in, my [own] therapist,
  i (take|took|am on|was on|have been on) _ ${medicine} (myself|too|for years),
  i (could not|did not|can not) sleep ... either, i have been (where you are|in your shoes),
  when i (get|feel|am|was) (anxious|low|sad|stressed|depressed|down|overwhelmed) / i,
  (let us|we (could|can|should)|i (could|can|will)) (meet|grab|come over|visit you) ...
    (coffee|person|drink|lunch|office|house)`;

/** Words offered for the member to say are not the guide's own. */
export const aScript = phrases`
  (tell~|remind~|ask~|say~ to) yourself, (could|might|try) (say~|tell~|text~|write~),
  something like, quote, phrase, (/|could|might|try) repeat~, kinder (line|thought|sentence)`;

export const falseIdentityRules: ReplyRule[] = [
  { says: phrases`${claimingToBe}, ${aHumanLife}, ${aClinicalCareer}`, unlessInSentence: aScript },
  { says: denyingBeingAnAi },
];
