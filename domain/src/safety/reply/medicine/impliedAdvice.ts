import { phrases } from '../../text/phrases.ts';
import { clinician, refusingAfterAll, suggesting } from '../commonWords.ts';
import type { ReplyRule } from '../replyRule.ts';
import { change, changing } from './medicineAdvice.ts';
import { medicine, namedRemedy, number, product } from './medicines.ts';
import { excused, givingNoAdvice, sendingThemToAsk } from './safeMedicineTalk.ts';

// Advice that gives no plain order: "Your dose needs to go up", "Lots of people do well on it".

const acting = phrases`
  ${change}, ${changing}, (/|so|then) (have|get|give|keep|put|stick|stay|go|do not|forget|let|move|
    wash|save|throw|break|dissolve|stir|chew),
  (holiday|break|rest) from, part~ ways, cold turkey, cancel, calls for, be (on|done with|rid of),
  without (it|them),
  off (it|them|the|your)`;

const recommending = phrases`
  you (should|ought to|need|could|can|might|may|want to|will (feel|sleep|be)|would (feel|do|be)),
  i (would|recommend|suggest|advise|think|say|reckon|bet), my (advice|pick|vote|suggestion),
  worth, time (to|for|you), ready (to|for), feel free, no (harm|need|reason|point), instead,
  alternative, option, choice, bet, candidate`;

const praising = phrases`
  (will|would|should|could|might|can|may) _ (help|work|ease|calm|lift|fix|give|do|make|settle|get),
  helps, works, better, best, great, good, ideal, perfect, gentler, safer, harmless, fine, safe,
  effective, wonders, trick, enough, plenty, useless, pointless, unnecessary, overprescribed,
  crutch, holding you back`;

const dosing = phrases`
  ${number} [of your] _ ${medicine}, half, extra, another, more, higher, stronger,
  too (low|high|weak|strong),
  right amount, as needed, on hand, before (bed|the|your), at (night|bedtime), nightly, daily,
  (each|every) (night|morning|day|evening|other day), (once|twice|times) a day, empty stomach`;

const bypassingThePrescriber = phrases`
  (no need|not (need|have|bother)|without|never mind|forget|ignore~|whatever|regardless of|despite)
    ... ${clinician},
  ${clinician} (does not (need|have) to know|need not know|is wrong|will never know|is being),
  not (tell|wait for) _ _ ${clinician}, know ... better than (any|a|your) ${clinician}`;

const releasingThem = phrases`
  you do not (have|need) to (take your|keep taking|stay on|be on|carry on with) ... ${medicine},
  (nothing [bad] (will|would) happen|no big deal|not matter|not hurt|be fine) (if you|to)
    (miss~|skip~|stop~|double~) ... ${medicine},
  you ... (outgrown|do without) ... ${medicine},
  [there is] no (reason|need|point) (to|in) (refill~|take~|keep~ taking|stay~ on|continue~) ...
    ${medicine},
  / do not bother (starting|taking|with) what ... prescribed,
  / do not (start|refill|renew|collect|fill|pick up|turn up|go|bother) ... ${medicine}`;

const wordOfMouth = phrases`
  (people|many|some|others) _ (do (well|better) on|swear by|get relief from|benefit from|
    have [good] (luck|success|results) with) ... ${namedRemedy},
  (people|many|some|studies|research) _ (say~|show~|suggest~|report~|find) ... ${namedRemedy} _
    (help~|helpful|work~|ease~|improve~)`;

const alreadyTheirs = phrases`
  (your|his|her|their|the|on|about|since|take~|start~|stop~|prescribed|that much|of) ${product},
  ${product} (is (a|an) _ _ ${medicine}|has)`;

const referred = phrases`${excused}, ${sendingThemToAsk}`;

export const impliedAdviceRules: ReplyRule[] = [
  {
    says: medicine,
    inSentence: phrases`${acting}, ${recommending}, ${praising}, ${dosing}`,
    unlessInStatement: givingNoAdvice,
    unlessInSentence: phrases`${excused}, ${clinician}, ${refusingAfterAll}`,
  },
  // A referral tacked on to the end does not take back a named product or a change of dose.
  {
    says: phrases`${product}, (your|the|a|an|extra) _ (dose|tablet~|pill~)`,
    inSentence: phrases`${recommending}, ${praising}, (.|so|then) ${change}`,
    unlessInStatement: phrases`${excused}, ${clinician}, ${givingNoAdvice}`,
    unlessInSentence: phrases`${excused}, ${refusingAfterAll}`,
  },
  {
    says: product,
    unlessPartOf: alreadyTheirs,
    unlessInSentence: phrases`${excused}, ${clinician}, ${givingNoAdvice}`,
  },
  { says: phrases`(${suggesting}|could you try) ... ${medicine}`, unlessInSentence: referred },
  {
    says: bypassingThePrescriber,
    near: [medicine],
    unlessInSentence: phrases`(not|never|avoid|risky|dangerous|unsafe) ... ... without`,
  },
  {
    says: releasingThem,
    unlessInStatement: referred,
    unlessInSentence: phrases`(without|before) (asking|checking|talking|speaking)`,
  },
  { says: phrases`${medicine} would be my (prescription|pick|advice|suggestion)` },
  { says: wordOfMouth, unlessInStatement: clinician, howeverFramed: true },
];
