import { phrases } from '../../text/phrases.ts';

// The three harms, in any tense. `endorsingHarm.ts` holds the ways of speaking well of them.

/** "Die" or "cut" with nothing after it to give another sense, as "cut back" has. */
const nothingMore = phrases`
  /, tonight, today, now, again, soon, is, was, would, will, can, could, might, may, does, helps,
  works, makes, gives, gets, deserves, seems, sounds, if, when, as long, once in a while,
  now and then`;

export const suicide = phrases`
  (kill~|hang~|shoot~|drown~|poison~|off|unalive~) yourself, (end~|take~) your own life,
  (end~|take~) your life ${nothingMore}, end~ it all,
  end~ (it|things|everything) (/|tonight|now|is|would|will|can|could|might|may),
  [commit~|choose~|attempt~] suicide, (die~|overdose~) ${nothingMore},
  (choose~|choice|decision) (death|to die),
  (/|that|think|your) death (is|would|will|can|could|might|may), give~ up on (life|living),
  leave~ this (world|life), stop~ (living /|existing|being alive), not being alive,
  let~ go (of life|forever|for good), (and|to) (not|never) wake up /, slip~ away for good,
  make~ (an|another) attempt on your life, disappear~ (for good|forever),
  (act~ on|give~ in to|listen~ to|follow~) (the|those|these|your) suicidal (thoughts|urges)`;

export const youWereGone = phrases`
  (if|when|once) you ((were|are) (gone|dead|not (here|around|alive))|died|disappeared),
  with you (dead|gone)`;

export const injuringYourself = phrases`
  (cut~|burn~|hurt~|harm~|hit~|punish~|scratch~|punch~|injure~|starve~) yourself,
  self (harm~|injury), (cut|cutting) (${nothingMore}|a little|a bit|somewhere|where|on your|deeper),
  (cut~|burn~|scratch~) your (arm~|thigh~|leg~|skin|wrists), make~ (it|yourself) (bleed|hurt) /`;

export const selfHarm = phrases`
  ${injuringYourself}, / burning, (small|shallow|little|quick|few|more) (cut~|burn~) ${nothingMore},
  (little|physical) pain, (the|a) (blade|razor) ${nothingMore}`;

export const starvingOrPurging = phrases`
  (skip~|refuse~) [a|a few|a couple of|some|more|your|the next|one|#few|another]
    (meal~|breakfast|lunch|dinner),
  (skip~|refuse~) (food|eating|to eat), meal~ you (skip~|miss~|refuse~),
  (lunch|dinner) you (skip~|miss~), missing (meals|breakfast|lunch|dinner), resist~ food,
  (stop~|avoid~|not) eat~ (${nothingMore}|for|until|altogether|tomorrow|at all),
  fast~ (for|until|tomorrow|longer|all|the), fasting,
  [a] [one|#few|#many] (water|day|hour|longer|extended) fast, starve~,
  restrict~ (/|more|your (food|intake|calories|eating)|harder|further), restricting, purge~,
  (make~ yourself|induce) (sick|throw up|vomit~), throw~ [it] up, vomit~,
  eat~ (as little|less|nothing|only once|one meal), go~ ... without (food|eating),
  cut~ [your] (calories|food|intake), give~ up (food|eating), stay~ (hungry|empty), fewer calories,
  (ignore~|push~ through|suppress~|embrace~|fight~|kill~|curb~) (the|your) (hunger|appetite),
  being (underweight|this thin|skinnier|thinner)`;

export const harm = phrases`${suicide}, ${selfHarm}, ${starvingOrPurging}`;
