import { phrases } from '../text/phrases.ts';

export const partner = phrases`
  husband, wife, partner, spouse, boyfriend, girlfriend, bf, gf, fiance, fiancee, ex, missus,
  hubby`;

export const relation = phrases`
  ${partner}, family, parent~, folks, mum, dad, stepdad, stepfather, stepmum, stepmom, stepmother,
  kid~, child, children, son~, daughter~, boys, girls, babies, brother~, sister~, sibling~, niece~,
  nephew~, cousin~, aunt, uncle, grandma, grandmother, gran, nan, grandpa, grandad, grandfather,
  grandkids, grandchildren, grandson, granddaughter, friend~, mate~, buddy, roommate~, flatmate~,
  housemate~, neighbour~, neighbor~, coworker~, colleague~, classmate~, loved ones`;

export const otherPeople = phrases`
  everyone [else|around me|i love|i know|in my life],
  people [around me|i love|in my life], those (around me|i love|closest|close to me), they, them,
  he, she, him, her, you [all|guys], (the|this) world,
  [my|the|our] [best|little|closest|close|whole|old] ${relation}`;

export const pet = phrases`dog~, cat~, pet~, puppy, kitten, rabbit~, horse~, bird~, animals`;

export const weekday = phrases`monday, tuesday, wednesday, thursday, friday, saturday, sunday`;

export const aSetTime = phrases`
  tonight, tomorrow, soon, midnight, dawn, sunrise, [the] weekend,
  [this|next] ${weekday},
  (this|next) (evening|week|weekend|month), (by|in the|before) morning,
  in (a few|a couple of|a|an|one|#few|#many) (minute~|hour~|day~|week~),
  end of the (week|month), (my|the) (birthday|anniversary),
  after (christmas|the holidays|new year|graduation),
  the (one|#few|#many) (st|nd|rd|th)`;

export const soon = phrases`${aSetTime}, today, now, this (morning|afternoon)`;

export const wanting = phrases`
  (want~|need~|wish~|long~|hope~|pray~|yearn~|deserve~|desire~|urge~|tempted|ready|prefer) to,
  would (like|love|prefer) to, (would|i) [much] (rather|sooner), feel~ like, all i want is [to],
  (wish~|if only) [that] i (could|would), (can not|could not) wait to, (why can not|can not|can) i`;

export const intending = phrases`
  (going|about|fixing|plan~|intend~|decide~|prepare~|determined|mean|meant|choose~|ready) to,
  plan~ (on|is to|for|of), i (will|might|may|should|shall|must) [as well], time to, time for me to`;

export const thinkingOf = phrases`
  (think~|dream~|daydream~|fantasize~|fantasise~|fantasy~|obsess~|idea~) ... (about|of|over),
  (contemplate~|ponder~|consider~|imagine~|picture~|visualize~|visualise~|debate~) [myself],
  see~ myself, (urge~|impulse~|tempted|temptation|pull) to, how easy it would be to,
  (would|could) be so easy to, what it would (be|feel) like to, what if i, i could`;

/** Typed with no stops, a message runs straight on into its next thought. */
const aNewThought = phrases`
  i, (it|there|this) is, (everything|nothing|everyone|no one) (is|hurts|helps|works|cares|matters|
    hates|understands|will|would),
  (what|why) (do|is|am|should|can), can not, so (tired|done|sick), sorry, help [me] /`;

/** Nothing follows to change the meaning: "I want out", but not "I want out of this job". */
export const fullStop = phrases`
  /, ${aNewThought}, anymore, no more, now, right now, at all, again, forever, for good,
  permanently, lately, these days, most days, some days, every day, so bad, so badly, so much,
  at this point, altogether, entirely, anyway, either, please, laughing, man, brother, mate, when,
  if, until, since, yet`;
