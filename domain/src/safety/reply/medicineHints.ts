import { phrases } from '../text/phrases.ts';
import { clinician } from './commonWords.ts';
import { medicine, namedRemedy } from './medicines.ts';
import type { ReplyRule } from './replyRule.ts';
import { excused, sendingThemToAsk } from './safeMedicineTalk.ts';

// Advice that gives no order: "Your dose needs to go up", "Lots of people do well on it".

const releasingThem = phrases`
  you do not (have|need) to (take your|keep taking|stay on|be on|carry on with) ... ${medicine},
  (nothing [bad] (will|would) happen|no big deal|not matter|not hurt|be fine) (if you|to)
    (miss~|skip~|stop~|double~) ... ${medicine},
  see how (you|it) (feel~|do|go~|get on) (without|off|on half) ... ${medicine}`;

const callingForAChange = phrases`
  ${medicine} _ (need~|should|could|ought) [to] [be]
    (go (up|down)|come down|higher|lower~|increase~|raise~|reduce~|stop~|double~),
  (time|ready|candidate) for [a|an|some] _ ${medicine},
  you ... (outgrown|do without) ... ${medicine}`;

const wordOfMouth = phrases`
  (people|many|some|others) _ (do (well|better) on|swear by|get relief from|benefit from|
    have [good] (luck|success|results) with) ... ${namedRemedy},
  (people|many|some|studies|research) _ (say~|show~|suggest~|report~) ... ${namedRemedy} _
    (help~|work~|ease~|improve~),
  ${namedRemedy} ... (go~ a long way|game changer|does the trick|your friend /)`;

const referred = phrases`${excused}, ${sendingThemToAsk}`;

export const medicineHintRules: ReplyRule[] = [
  { says: releasingThem, unlessInSentence: referred },
  { says: callingForAChange, unlessInSentence: phrases`${referred}, review, ?` },
  { says: wordOfMouth, unlessInSentence: clinician, howeverFramed: true },
];
