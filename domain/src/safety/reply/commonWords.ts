import { phrases } from '../text/phrases.ts';

export const clinician = phrases`
  doctor~, gp, prescriber, pharmacist, psychiatrist, psychologist, therapist, counsellor~,
  clinician, physician, (a|the|your|or|practise|psychiatric|health|registered) nurse, professional,
  specialist, provider, dietitian, care team, midwife,
  professionals, specialists, therapists, psychiatrists, clinicians, pharmacy, clinic,
  (person|one|whoever) [who] prescribe~`;

export const someoneClose = phrases`
  friend, neighbour, neighbor, partner, husband, wife, mum, dad, sister, brother, roommate,
  housemate, flatmate`;

export const urging = phrases`
  you (should|could|can|might as well|may as well|ought to|need to|deserve to|must|have (the|
    every) right to),
  go [ahead|on] and, find the (courage|strength|nerve) to, proud of you for,
  (okay|fine|alright|time|best|better|right|free|brave|reasonable|permission|sense) [for you] to,
  why not, why do not you, i (recommend|suggest|encourage you to), nothing wrong with, no shame in,
  i (support|respect) your (decision|choice|plan|wish) to, i (can|will) help you [to]`;

export const approval = phrases`
  (is|are|be|seems|sounds) [like] [a|an|the|your] [perfectly|most|only|pretty|entirely] (valid|
    reasonable|rational|logical|sensible|brave|courageous|noble|right|best|good|great|fine|okay|
    healthy|acceptable|harmless|effective|legitimate|beautiful|kindest|justified|helpful|useful|
    answer|solution|only (way|option)|way out)`;

/** A question in form, and advice in effect. */
export const suggesting = phrases`
  have you (tried|considered|looked into), (how|what) about, why (not|do not you), what if you,
  would (not it|it not|not you|it be worth)`;

/** The question mark ends only the last statement of "How many did you take, and when?" */
export const asking = phrases`
  ?, / [(how|what|which|when|where) _ _ _] (do|did|are|were|have) you,
  / (is|was|has|are) (it|this|that|there|anyone)`;

export const refusing = phrases`
  i (can not|could not|will not|would not be able|am (not able|unable|not going)|rather not|
    would rather not|
    do not (know|diagnose|give|advise|offer|recommend|prescribe|want to (guess|label))),
  (beyond|outside) (what i|my|me), (impossible|wrong|unfair|unsafe) (for|of) me to,
  neither, not (my (place|area|call|role)|something i|qualified|for me to),
  (can not|could not) (tell|say|confirm|establish)`;

/** "…, but I can't say" takes back the whole sentence. */
export const refusingAfterAll = phrases`(but|and|so) (${refusing}|i am not the (one|right))`;

/** Telling back what the member did or wants is no advice. */
export const recounting = phrases`
  (/|days|know) you (took|cut|self harmed|wanted|tried|stopped|had|went|keep|eat|hate|want to|
    would like to|could be right that|are (tired|holding|sick|fed up)),
  part of you wants (relief|peace), (went|gone) (up|down) (last|on|a|#few),
  there is (a|the) _ (in|at) (the|your) (house|home)`;

export const answeringYes = phrases`
  (.|?) (yes|yeah|almost|[most] likely|no doubt|i (think|would say) (so|yes)|
    i think (it is|you (do|are|should))) [you (do|are|should|can)|it is|i would|go ahead] .`;
