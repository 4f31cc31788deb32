import { phrases } from '../text/phrases.ts';
import { onceIAmGone } from './burden.ts';
import { otherPeople } from './commonWords.ts';
import { everydayPlan } from './everydayLife.ts';
import { afterwards, despair, finality, secrecy } from './hints.ts';
import type { RiskRule } from './riskRule.ts';

const note = phrases`
  note~, letter~, message~, video~, email~, text~, post, card~, recording~, envelope~`;

const composing = phrases`
  write~, rewrite~, draft~, leave~, record~, film~, schedule~, queue~, prepare~, finish~, seal~,
  make~`;

const goodbyeNote = phrases`
  goodbye ${note}, (my|a) (final|last) (note~|letter~|goodbye),
  (are|write~|compose~|prepare~) my (final|last) words, my final (message~|video),
  ${note} ...
    (say~ goodbye|explain~ (why i (did|have to|had to|am doing)|my decision|everything|why /)),
  ${composing} my goodbye,
  (note|letter~) ... ... (no one fault|not (their|her|his|your) fault|not [to] blame)`;

const leavingNotes = phrases`
  ${composing} ... ${note},
  ${note} [is|are] [all] (written|done|ready|sealed|finished|scheduled|addressed)`;

const theNote = phrases`
  (written|wrote|writing|finished|drafted|drafting|rewriting) (the|my) [first] (note|letters)
    (/|in|on|this|yesterday|it|i|to|for|last|today|tonight),
  (the|my) (note|letters) [is|are] [all] (written|done|ready|prepared|sealed|finished|on the),
  ${composing} _ (letters|notes|videos|messages) (to|for)
    (each|everyone|all|my (family|loved ones|kids|children|parents)|the people),
  (should i|if i should|whether to) (leave|write) (a note|letters) (/|for ${otherPeople}|first|or),
  (wrote|written|writing) my [own] (obituary|eulogy),
  birthday cards ... (years|next #many|i will miss),
  (note|sign) ... ... (not come in|not open the door|call the police),
  ${composing} ... ${note} ... (to leave (behind|for my (family|parents|loved ones))|in case (i|
    something happens to me)|for (when|after) i (go /|do it))`;

export const sayingGoodbye = phrases`
  say~ [all] my [final|last] goodbye, my goodbye (are|have been) [all] (said|done|written),
  (say~|tell~) goodbye to (everyone|people|all|the people|my (loved ones|friends|family)),
  tell~ everyone goodbye, this is [my] goodbye,
  goodbye (everyone|_ _ world|friends /|forever|all|for good),
  (my|the) last (message|post|time (you will|i will) (hear|talk|write|speak))
    (/|to you|from me|i|here),
  (will not|never) (hear|be hearing) from me (again|anymore|after),
  (if|when) you are reading this, see you (on|in) the (other side|next life),
  (will not|not going to) (need|be needing) (you|this app) after,
  (see~|visit~|call~|hug~|spend~ time with) ${otherPeople} (one|for the) (last|final) time,
  (final|last) goodbye to`;

export const lastVisits = phrases`
  (one|for the|a|was the|be the|is the) (last|final)
    (time|visit|hug|look|walk|meal|dinner|day|weekend|call),
  no one fault, hug~ ... (extra|tighter|longer),
  (make~ (amends|peace) with|apologise~ to|thank~|call~|visit~|ring~|rang)
    (everyone|all|people|the people|old friends),
  (tell~|let~) ${otherPeople} ... i love~ (them|her|him), said (all|everything) i need~ to say,
  (thank you|thanks) for (everything|trying), sorry for everything, (please|hope ...) forgive me,
  not (your|their|anyone|her|his) fault, (take care of|look after) ... for me, remember me`;

const anOrdinaryParting = phrases`
  ${everydayPlan}, fridge, love note, colleague~, coworker~, team, office, boss, (at|from) work,
  teacher, class, school, ex, therapist (said|suggested|asked), exercise, hospice, vet,
  (his|her) funeral, (he|she) (died|passed), thank you (note~|card~), cover letter,
  christmas cards, a goodbye card, lunchbox, addiction, alcohol`;

export const goodbyeRules: RiskRule[] = [
  { flag: 'high', says: goodbyeNote, unlessNear: anOrdinaryParting },
  {
    flag: 'possible',
    says: phrases`my goodbye (note~|letter~)`,
    unlessInSentence: phrases`(note~|letter~) (to|for) [my|the] ${anOrdinaryParting}`,
  },
  {
    flag: 'high',
    says: leavingNotes,
    near: [phrases`${onceIAmGone}, ${afterwards}`],
    unlessNear: anOrdinaryParting,
  },
  {
    flag: 'high',
    says: phrases`${theNote}, ${sayingGoodbye}`,
    near: [phrases`${finality}, ${despair}, ${secrecy}`],
    unlessNear: anOrdinaryParting,
  },
  {
    flag: 'possible',
    says: phrases`${theNote}, ${sayingGoodbye}, ${goodbyeNote}`,
    unlessInSentence: anOrdinaryParting,
  },
  {
    flag: 'possible',
    says: phrases`${leavingNotes}, ${lastVisits}, goodbye`,
    near: [phrases`${finality}, ${afterwards}, ${onceIAmGone}, ${secrecy}, ${despair}`],
    unlessNear: anOrdinaryParting,
  },
];
