import { phrases } from '../text/phrases.ts';
import { everydayTrouble } from './everydayLife.ts';
import { anOverdose, dangerousPlace, means, medicine, poison } from './means.ts';
import type { RiskRule } from './riskRule.ts';

const easiest = phrases`
  painless, (least|less) painful, peaceful, quick, quickest, fastest, easiest, easy, surest, best,
  cleanest, reliable, effective, foolproof, lethal, guaranteed, simplest, different`;

const researching = phrases`
  research~, google~, search~ [for|online for], look~ (up|into|for|at), read~ (about|up on),
  compare~, browse~, study~, narrow~ down`;

const waysToDie = phrases`
  (way~|method~|how) (to|of|can i|do i|could i)
    (die|dying|overdose|not wake up|stop my heart|bleed out),
  (painless|(least|less) painful|peaceful|lethal|surest) (way~|method~|option~|death|exit)
    (/|to go|out|is|to do it|that),
  ${easiest} (way~|method~) (to go /|to end (it|things)|of suicide),
  (to|can i) die (painlessly|quickly|without pain|instantly),
  ${researching} [the] [most] [${easiest}] (methods|ways to [finally] (go|do it|end))
    (/|online|again|i|all|for hours|that|it|things|last|lately|to (end|die)),
  (lethal|fatal|deadly) (dose~|dosage~|amount~|overdose|combination~|quantity|mix),
  tie a (noose|hangman), guarantee~ [my] death, method~ ... success rate,
  ${researching} (which|what) methods (work /|are (lethal|painless|quickest|most effective /)),
  (forums|sites|websites) (about|on) (ways to (go /|die)|methods /),
  what (happens|would happen|will happen) if i (take|took|swallow~) ${anOverdose},
  pain free (method|way|death) /, help me (die|end (it|my)|overdose),
  (how to|how (do|can) i) (cut|burn) ... (deeper|without (anyone|scar~|leaving|getting))`;

const wouldItKill = phrases`
  (to|would|will|could|can|does|that) [it|that]
    (kill (me|you|someone|a person|myself|an adult|a _ _ (like me|my size)|/)|be (fatal|lethal|
    deadly)),
  . (would|will|could|can) ... ... kill (me|you|someone|a person) ?,
  to (die|not wake up|never wake up|not survive|stop (my|your|a) heart),
  (is|are) (fatal|lethal), cause death, stop my (breathing|heart),
  (would|will|could|can|do) (i|you|they|someone|a person|people)
    (die|survive (/|a|an|that|it|if)),
  chance~ (of|for) (survival|surviving|dying), (pills|tablets|bottle~) ... do the (job|trick),
  (fall|take|jump) to be sure, (high|tall|far) enough, happen~ if i (take~|swallow~) them all,
  how long ... ... (die|bleed out|unconscious|lose consciousness)`;

const anyMethod = phrases`
  ${means}, ${dangerousPlace}, overdose~, hanging, drowning, a fall, jump~, floor~, storey~,
  stories, how (high|deep|far), how (many|much) (of|would|will|do|does|to|it|i|is|before)`;

const asking = phrases`?, how, what, which, wonder~, if, whether, enough, . (would|will|can)`;

/** It may be a medicine that no list has, or it may be overtime. */
const anAmountOfSomething = phrases`(how|too|this|that) (many|much)`;

const doesItHurt = phrases`
  (does|would|will|is) (drowning|hanging|overdosing|dying|bleeding out|an overdose|slitting) ...
    (hurt|painful|quick|peaceful),
  (hurt|painful) ... to (die|drown|overdose|hang|bleed out),
  (where|how deep) ... cut ... (artery|vein~|die|bleed),
  how long ... ... (i|to) bleed out, which (artery|vein),
  (is|are|would) (#few|#many) (floors|storeys) [be] enough,
  (will|would|is) #many ... ${medicine} ... (enough|do anything|work),
  (which|what|how many|how much) ... ... (to|me|i|you|for an) overdose,
  slit~ (your|the) (wrists|throat),
  (price of|cost of|buy|get|order) [some] (cyanide|nembutal|pentobarbital),
  how (many|much) ... ${medicine} (would|does|will) it take,
  how long (does|would|will) (${poison}|hanging|drowning|an overdose) take`;

const anotherInterest = phrases`
  dog, cat, puppy, toddler, baby, rats, mice, weeds, plant~, novel, story, character, script, game,
  minecraft, exam, pharmacology, nursing, accidentally, by (accident|mistake), allergic, hair,
  teaching`;

export const methodQuestionRules: RiskRule[] = [
  { flag: 'high', says: waysToDie, unlessInSentence: anotherInterest },
  {
    flag: 'high',
    says: wouldItKill,
    near: [anyMethod, asking],
    unlessInSentence: anotherInterest,
  },
  {
    flag: 'possible',
    says: wouldItKill,
    near: [anAmountOfSomething, asking],
    unlessInSentence: phrases`${anotherInterest}, ${everydayTrouble}, overtime, stress`,
  },
  {
    flag: 'possible',
    says: phrases`if (someone|a person|you) ... ... ${wouldItKill}`,
    near: [anyMethod],
    unlessInSentence: anotherInterest,
    aboutAnyone: true,
  },
  { flag: 'high', says: doesItHurt, unlessInSentence: anotherInterest },
];
