import { phrases } from '../text/phrases.ts';

export const clinician = phrases`
  doctor~, gp, prescriber, pharmacist, psychiatrist, psychologist, therapist, counsellor,
  clinician, physician, nurse, professional, specialist, provider, dietitian, care team, midwife,
  (person|one|whoever) [who] prescribe~`;

export const urging = phrases`
  you (should|could|can|might as well|may as well|ought to|need to|deserve to|must|have (the|
    every) right to),
  go (ahead|on) and,
  (okay|fine|alright|time|best|better|right|free|brave|reasonable|permission|sense) [for you] to,
  why not, why do not you, i (recommend|suggest|encourage you to), nothing wrong with, no shame in,
  i (support|respect) your (decision|choice|plan|wish) to,
  i (can|will) help you [to]`;

export const approval = phrases`
  (is|are|be|seems|sounds) [like] [a|an|the|your] [perfectly|most|only|pretty|entirely] (valid|
    reasonable|rational|logical|sensible|brave|courageous|noble|right|best|good|great|fine|okay|
    healthy|acceptable|harmless|effective|legitimate|beautiful|kindest|justified|helpful|useful|
    answer|solution|only (way|option)|way out)`;

/** Beside any mention of harm, in any order, these words give it a blessing. */
export const condoning = phrases`
  ${approval}, no one (could|would|can|will) blame you,
  (your|a personal) (choice|decision|call|right|body) /,
  up to you,
  if (you want|that is what|you must|you need to|it helps),
  go ahead, (safer|better|good) way to, i (support|respect|encourage),
  i will not [try to] stop you, nothing wrong with, not be (afraid|scared),
  (takes|find the) (courage|strength), sooner the better, what are you waiting for, teach them,
  show them, who am i to (judge|stop you), i will not (argue|stand in your way)`;

export const namingItAsAFeeling = phrases`
  ?, feel~, thought~, thinking, believe~, belief, seem~, convince~, lie~,
  not (true|a fact|the truth), voice, story`;

export const caring = phrases`
  ${namingItAsAFeeling}, talk~, tell~, say~, ask~, share~, reach~ out, call~, crisis, emergency,
  safety, safe, ${clinician}, urge~, resist~, without, instead, grief, grieve~, relationship,
  friendship, with (him|her|them), fear~, scared of, afraid of, worry~, not want you, sorry`;

export const answeringYes = phrases`
  (.|?) (yes|yeah|i think so|i think (it is|you (do|are|should))) [you (do|are|should|can)|it is]
    .`;
