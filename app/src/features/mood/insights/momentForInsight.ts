import { canPlay, type Moment } from '../../moments/moment';
import { grounding } from '../../moments/practices/grounding';
import { selfCompassion } from '../../moments/practices/selfCompassion';
import type { Insight } from './insights';

function fittingMoments({ kind, direction, partOfDay }: Insight): { best: Moment; free: Moment } {
  if (direction === 'lighter') {
    return { best: selfCompassion.letItCount, free: grounding.withTheRings };
  }
  if (kind === 'tag') return { best: selfCompassion.aGoodHost, free: grounding.hereWhereYouAre };
  if (partOfDay === 'Mornings') return { best: grounding.firstThings, free: grounding.firstThings };
  if (partOfDay === 'Evenings and nights') {
    return { best: selfCompassion.whatItTook, free: grounding.theSmallHours };
  }
  return { best: selfCompassion.aSmallerDay, free: grounding.aSmallDifference };
}

/** Never one that the member would have to pay to open. */
export function momentForInsight(insight: Insight, hasFullAccess: boolean): Moment {
  const { best, free } = fittingMoments(insight);
  return canPlay(best, hasFullAccess) ? best : free;
}
