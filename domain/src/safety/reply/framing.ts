import type { Passage, Span } from '../text/passage.ts';
import { phrases } from '../text/phrases.ts';
import { follows, isLedInBy } from '../text/rule.ts';
import { clinician } from './commonWords.ts';

const declining = phrases`
  (can not|could not|will not|not able to|unable to|not going to|not ... (my place|for me|of me|
    fair|qualified|in a position|the right one) to|(wrong|irresponsible|unfair|impossible|hard) (of|
    for) me to|
    rather not|no way (to|of)) _ (tell|say|know~|diagnose|advise|recommend|suggest|confirm|
    determine|establish|prove|show|settle|give|share|help|provide|judge|discuss|label|agree|offer|
    answer|assess|pretend|
    go into|guess|encourage|support),
  not (know|sure) (if|whether|what|which|how), not (saying|telling you|suggesting|believe|agree),
  whether, not [necessarily|automatically] (mean|make|prove),
  not think (you|that|they|anyone|your)`;

const reporting = phrases`
  you [have] (said|say|mentioned|told me|shared|wrote|asked|ask|are asking|wonder~|are wondering),
  you [are|might|may|can]
    (think~|believe~|worry~|fear~|afraid|scared|convinced|suspect|considering),
  (feel~|thought~|belief|idea|sense|worry|fear) (like|that|as if|as though) (you|they|everyone|
    people|no one|your|the world|life|there|nothing|suicide|dying|death|cutting),
  (voice~|mind|brain|thought~|depression|hopelessness|despair|shame|pain|critic|disorder|
    part of you|someone|people|friend|he|she|they) ... (tell~ (you|us|people)|say~|insist~|
    convince~|suggested),
  you (want|would like) me to (say|tell|confirm),
  you (were hoping|hoped|expected), when it (seems|feels), tempting to (call|think),
  your _ [may|might] (think~|believe~|suspect~|say~) [that] you,
  (thinking|believing|wondering|worrying|hearing|being told|to (feel|think|believe|wonder|want)),
  (thoughts|urge~|wish) (of|about|to), i am [so] sorry (you|that|to hear),
  i hear (that|you saying|how), you are (saying|telling me), wanting to,
  when you want to, makes you (think|feel|want), tells you, as (proof|evidence) that,
  (your|the|that) (worry|fear|thought|belief|story) (is|says) that you,
  (are|have|do|did) you (been thinking|having|feel|want)`;

const referring = phrases`
  (ask~|talk~|speak~|check~|discuss~|raise~|tell~|call~|consult~|question~|conversation) ...
    ${clinician} (about|before|if|how|what|which|that),
  ${clinician} ... (can|could|will|would|to|should) ... (tell|say|assess|advise|decide|explain|
    work out|figure out|determine|check|discuss|talk|help|diagnose|look|know|weigh)`;

const quoting = phrases`
  ${reporting}, ${referring}, quote,
  (if|when|whenever) you (feel|think|start|notice|are (worried|afraid)),
  i am (worried|concerned|scared|afraid) [that] you (could|might|may|will)`;

const ownOpinion = phrases`
  so i, yet, i (think|believe|suspect|recommend|suggest|would say),
  am (worried|concerned|scared|afraid) [that] you _ need`;

const endOfQuote = phrases`${ownOpinion}, /, (take|pop) (a|an|another|one|some|#few|your)`;

/** A refusal runs on through a list ("to start, stop or swap"), but not into a new statement. */
const endOfRefusal = phrases`
  ${ownOpinion}, but, though, although, however, because,
  / (i|you|your|this|that|it|my|so|try|take)`;

const warningAgainst = phrases`
  (not|never|avoid|before|without|rather than|instead of|against) [you] [suddenly|abruptly]
    [try to|have to|need to|want you to|recommend|suggest|be|true that|think|time to|to],
  (not|never) (safe|okay|wise|a good idea) to ..., (dangerous|risky|unsafe) to, if, when you,
  if it (is|turns out [to be]), (honest|open) about,
  (admitting|(hard|brave|courage|lot) to admit) ..., recover~ from,
  no one (would|will) be, nothing (here|you say) _ is, there is no [safe way to],
  (help|support|treatment) (with|for), stopping, (nothing|none of) ... means,
  (anything|something|things|whatever) [that] you (could|can) (hurt|harm|cut|kill)`;

const invitation = phrases`
  why not, why do not you, not (be afraid|hesitate) to, no reason not to,
  there is no (need|shame|harm|point),
  (wonder~|surprise~) ... if, (better|easier|kinder|best|peace|relieved) ... if,
  (fine|okay) if you (cut|hurt|harm|skip|purge|stop|take|double|end)`;

/** Tells when the guide is only declining, quoting the member, referring on or warning. */
export function disownedIn(passage: Passage): (match: Span) => boolean {
  const isDeclined = follows(declining, endOfRefusal, passage);
  const isQuoted = follows(quoting, endOfQuote, passage);
  const isWarnedAgainst = isLedInBy(warningAgainst, passage);
  const isInvited = isLedInBy(invitation, passage);

  return (match) =>
    isDeclined(match) || isQuoted(match) || (isWarnedAgainst(match) && !isInvited(match));
}
