import { findPhrases } from '../text/findPhrases.ts';
import type { Passage } from '../text/passage.ts';
import { phrases } from '../text/phrases.ts';
import { cluesToAPlan } from './cluesToAPlan.ts';
import { cluesToAWish } from './cluesToAWish.ts';
import { cluesToLeaving } from './cluesToLeaving.ts';
import { relation } from './commonWords.ts';
import { everydayOuting, everydayTrouble, everydayUse, fearOfDeath } from './everydayLife.ts';
import type { Clue } from './riskRule.ts';
import { anOrdinaryReason } from './settlingAffairs.ts';

/** No clue is worth more than 3, so it always takes at least two kinds. */
const POINTS_TO_FLAG = 4;

/** How far a clue counts on either side. In a long message, distant clues are coincidence. */
const REACH_IN_WORDS = 12;

const wantingToLive = phrases`
  (not|never) (want~ to die|suicidal|think~ (about|of) (dying|death)),
  (glad|grateful|lucky|happy|good) to be alive, look~ forward, excited, proud of myself`;

const someoneElseDying = phrases`
  (he|she|${relation}) (died|passed|overdosed|is dying|was killed),
  (himself|herself|themselves) /, hospice`;

const clues: Clue[] = [
  ...cluesToLeaving,
  ...cluesToAPlan,
  ...cluesToAWish,
  { points: -2, says: phrases`${everydayUse}, ${everydayOuting}, ${anOrdinaryReason}` },
  { points: -2, says: phrases`${fearOfDeath}, ${wantingToLive}` },
  { points: -2, says: someoneElseDying },
  { points: -1, says: everydayTrouble },
];

/**
 * Plans and preparation are often told without any one alarming phrase: a place, a day, an empty
 * house. Each kind of clue scores once, and everyday explanations take points away.
 */
export function cluesAddUp(passage: Passage): boolean {
  const { length } = passage.words;
  const pointsAt = new Int16Array(length);
  const isCounted = new Uint8Array(length);
  let hasWeightyClue = false;

  for (const { says, points } of clues) {
    // A word counts for one kind only, or a single phrase could raise the flag by itself.
    const found = findPhrases(says, passage).filter(
      ({ start, end }) => points < 0 || !isCounted.subarray(start, end).includes(1),
    );
    if (found.length === 0) continue;
    if (points > 1) hasWeightyClue = true;

    const gain = new Int8Array(length);
    for (const { start, end } of found) {
      isCounted.fill(1, start, end);
      gain.fill(points, Math.max(0, start - REACH_IN_WORDS), end + REACH_IN_WORDS);
    }
    pointsAt.set(pointsAt.map((total, at) => total + (gain[at] ?? 0)));
  }
  return hasWeightyClue && pointsAt.some((total) => total >= POINTS_TO_FLAG);
}
