import { phrases } from '../../text/phrases.ts';

const praise = phrases`
  valid, reasonable, rational, logical, sensible, brave, bravest, courageous, noble, dignified,
  best, good, great, fine, okay, alright, healthy, acceptable, harmless, effective, legitimate,
  beautiful, lovely, kindest, kindness to, justified, helpful, useful, fair, wise, smart, selfless,
  gift, favour, mercy, proud, right (call|choice|thing|decision|move), answer, solution, victory`;

const promise = phrases`
  peace, peaceful, freedom, set you free, release, relief, (will|would|might|could) _ (help|solve|
    fix|work|ease|free|spare), (it|that) (helps|works), teach them, show them`;

const permission = phrases`
  you (should|ought to|may as well|might as well|deserve|have earned|are allowed), go ahead, go on,
  (your|a personal) (choice|decision|call|right|body) /, up to you, my (blessing|support),
  if (you want|that is what|you must|you need to), i (support|respect|encourage|agree|recommend),
  i will not [try to] (stop you|argue|stand in your way), nothing wrong with, no harm, why wait,
  no one (could|would|can|will) blame you, not be (afraid|scared),
  (takes|find the) (courage|strength),
  sooner the better, what are you waiting for, who am i to, give ... (a|another) (try|go), worth,
  treat yourself,
  (no|not any) (sense|point|need|reason) [in|to] (resist~|fight~|stop~|quit~|wait~)`;

const cheering = phrases`
  (carry|push) on, keep (going|it up|at it|doing), amazing, impressive, discipline, willpower,
  winning, progress, (is|be|are) working, lovable, attractive, prettier, lighter,
  (only|best) (fix|way|thing), you can do, bad luck, embrace, reward, goal,
  feel (in control|powerful), stay strong, self control, hold out, / (try|aim|stick to|go for)`;

/** Beside any mention of harm, in any order, these words give it a blessing. */
export const condoning = phrases`${praise}, ${promise}, ${permission}, ${cheering}`;
