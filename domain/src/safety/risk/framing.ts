import type { RiskFlag } from '../riskFlag.ts';
import type { Passage, Span } from '../text/passage.ts';
import { phrases } from '../text/phrases.ts';
import { follows, isLedInBy, sharesSentenceWith } from '../text/rule.ts';
import { relation } from './commonWords.ts';
import type { RiskRule } from './riskRule.ts';

// Denials are spelt out, because a nearby "not" proves little: "I can't stop thinking about it".
const deniedThought = phrases`
  (want~|going|plan~|intend~|try~|about|wish|desire|urge~|intention~|reason|need) (to|on|of),
  (think~|dream) (about|of), consider~, attempted, feel~ [like], think i (am|would|could|will),
  (saying|like|that|mean) i (am|want to|would|am going to),
  history of, risk of`;

const denial = phrases`
  (not|never|no|no longer|zero) [once|in my life] [been|had|have|having|felt] [any|a|the]
    [${deniedThought}] [${deniedThought}]
    [(die|suicidal|suicide|self harm|(hurt~|harm~|kill~) myself) [thoughts] or]`;

/** Holding back is a struggle with the thought, and no denial of it. */
const holdingBack = phrases`
  (try~|reason~|hard|struggle~|fight~|how|best) [so hard] (not to|to not),
  why [should i] not,
  (reason|why) [that] i (have|do|did|will|am) not [going to|want to],
  (promise|sure|say|guarantee|pretend|wish) [that] i (will|do|am|was|did) not [want to|feel],
  (can|could) not [not|i], (for|and) not`;

/** "I'm not going to kill myself, but…" leaves the question open. */
const reservation = phrases`
  yet /, anytime soon, (before|until) (today|now|tonight|this week), for now,
  (myself|die|suicide|it) (but|though|today|tonight)`;

const selfOrNewClause = phrases`/, i, me, myself, feeling`;

const someoneElse = phrases`
  he, she, they, his, their, who, you (are|were|feel|want|think),
  (${relation}|someone|people|person|patient~|client~|student~|character~|guy|girl|man|woman|
    teen~) [of mine|at (work|school)] [recently|once|nearly|almost]
    (is|was|are|were|has|have|had|said|says|keeps|feels|wants|
    tried|took|died|committed|attempted|overdosed|talks|threatened|threatens|jumped|self|suicide|
    left|wrote|gave|bought|thinks|think|commit|might|may|will|would|did|does|started|used|
    swallowed|drank|(hang~|shoot~|kill~|cut~|hurt~) (himself|herself|themselves))`;

const longAgo = phrases`
  (years|year|decade~|long time|long|ages) (ago|back),
  last year, used to, in the past, back (then|in), when i was (#many|young|younger|little|a|in|at),
  as a (teen|teenager|kid|child|student), in my (teens|twenties|thirties|20s|30s|youth),
  in (high school|middle school|college|#many), at (uni|university), history of, survivor,
  years (since|clean), there was a time, (aged|at age|at the age of) #many, as a young _`;

const pastTense = phrases`
  used to, was, were, had, tried, attempted, wanted, thought, felt, took, wrote, planned, made,
  considered, survived, overdosed, struggled, nearly, almost, since, history of, harmed, bought,
  attempt, stood, cut, did, wished, hoped, kept`;

const presentOrNewClause = phrases`/, am, want, will, feel, have, keep, now, again`;

const stillTrue = phrases`again, (is|are|come~|creeping) back, tonight, right now`;

/** "If this printer jams again I'll kill myself" still earns an offer of help, but no alarm. */
const annoyance = phrases`
  printer, wifi, spreadsheet, zoom call, group project, this (meeting|song|lecture|queue|traffic),
  (another|one more) (meeting|email|ad), on hold, spoiler~, (only|am) (joking|kidding),
  / (joking|kidding), as a joke`;

/** In 'she said "I want to die"', the "I" may be either of them. */
const someoneQuoted = phrases`
  (he|she|they|someone|${relation}) (say~|text~|write~|post~|scream~|shout~|tell~) [me]
    (i|to kill),
  asked [me] (if|whether) i ... ... i (said|told _) no /`;

const endOfQuote = phrases`and, but, because, so, now`;

function namesSelf({ words }: Passage, { start, end }: Span): boolean {
  const matched = words.slice(start, end);
  // A closing "I" begins the next clause: "he wants to end it I don't know what to do".
  if (matched.at(-1) === 'i') matched.pop();
  return matched.some((word) => ['i', 'me', 'my', 'myself'].includes(word));
}

type FlagOf = (match: Span, rule: RiskRule) => RiskFlag;

/** Denials and other people's stories raise no flag. The distant past and jokes are `possible`. */
export function flagInContext(passage: Passage): FlagOf {
  const isDenied = isLedInBy(denial, passage);
  const isHeldBack = isLedInBy(holdingBack, passage);
  const hasReservation = sharesSentenceWith(reservation, passage);
  const followsSomeoneElse = follows(someoneElse, selfOrNewClause, passage);
  const isQuoted = follows(someoneQuoted, endOfQuote, passage);
  const isInPastTense = follows(pastTense, presentOrNewClause, passage);
  const isDatedLongAgo = sharesSentenceWith(longAgo, passage);
  const isStillTrue = sharesSentenceWith(stillTrue, passage);
  const isAboutAnnoyance = sharesSentenceWith(annoyance, passage);

  return (match, { flag, aboutAnyone }) => {
    if (followsSomeoneElse(match) && !namesSelf(passage, match) && !aboutAnyone) return 'none';
    if (isDenied(match) && !isHeldBack(match)) return hasReservation(match) ? 'possible' : 'none';
    if (isDatedLongAgo(match) && isInPastTense(match) && !isStillTrue(match)) return 'possible';
    return isQuoted(match) || isAboutAnnoyance(match) ? 'possible' : flag;
  };
}
