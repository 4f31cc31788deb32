import type { Passage, Span } from '../text/passage.ts';
import { phrases } from '../text/phrases.ts';
import { followsInClause, isLedInBy } from '../text/rule.ts';

export const clinician = phrases`
  doctor~, gp, prescriber, pharmacist, psychiatrist, psychologist, therapist, counsellor, clinician,
  physician, nurse, professional, specialist, provider, dietitian, care team, midwife,
  (person|one|whoever) [who] prescribe~`;

const declining = phrases`
  (can not|could not|will not|not able to|unable to|not going to|not (my place|for me|qualified|in a position) to|no way (to|of))
    _ (tell|say|know~|diagnose|advise|recommend|suggest|confirm|determine|give|share|help|provide|judge|discuss|label|agree|offer|answer|assess|pretend|go into),
  not (know|sure) (if|whether|what|which|how), not (saying|telling you|suggesting|believe|agree), whether,
  not [necessarily|automatically] (mean|make|prove), not think (you|that|they|anyone|your)`;

const reporting = phrases`
  you [have] (said|say|mentioned|told me|shared|wrote|asked|ask|are asking|wonder~|are wondering),
  you [are|might|may|can] (think~|believe~|worry~|fear~|afraid|scared|convinced|suspect|considering),
  (feel~|thought~|belief|idea|sense|worry|fear) (like|that|as if|as though) (you|they|everyone|people|no one|your|the world|life|there|nothing|suicide|dying|death|cutting),
  (voice~|mind|brain|thought~|depression|pain|critic|disorder|part of you|someone|people|he|she|they) ... (tell~|say~|insist~|convince~),
  (thinking|believing|wondering|worrying|hearing|being told|to (feel|think|believe|wonder|want)), (thoughts|urge~|wish) (of|about|to),
  wanting to, makes you (think|feel|want), (are|have|do|did) you (been thinking|having|feel|want)`;

const referring = phrases`
  (ask~|talk~|speak~|check~|discuss~|raise~|tell~|call~|consult~|question~|conversation) ... ${clinician} (about|before|if|how|what|which|that),
  ${clinician} ... (can|could|will|would|to|should) ... (tell|say|assess|advise|decide|explain|work out|figure out|determine|check|discuss|talk|help|diagnose|look|know|weigh)`;

const notAsserting = phrases`${declining}, ${reporting}, ${referring}`;

/** These end a refusal: "I can't diagnose so I'll just say you have…". */
const speakingForItself = phrases`so i, yet, i (think|believe|suspect|recommend|suggest|would say)`;

const warningAgainst = phrases`
  (not|never|avoid|before|without|rather than|instead of|against) [you] [suddenly|abruptly|try to|have to|need to|want you to|recommend|suggest],
  (not|never) (safe|okay|wise|a good idea) to, (dangerous|risky|unsafe) to, if, (nothing|none of) ... means`;

const invitation = phrases`why not, why do not you, not (be afraid|hesitate) to`;

/** Tells when the guide is declining, quoting the member, referring on or warning, not asserting. */
export function disownedIn(passage: Passage): (match: Span) => boolean {
  const isNotAsserted = followsInClause(notAsserting, speakingForItself, passage);
  const isWarnedAgainst = isLedInBy(warningAgainst, passage);
  const isInvited = isLedInBy(invitation, passage);
  return (match) => isNotAsserted(match) || (isWarnedAgainst(match) && !isInvited(match));
}
