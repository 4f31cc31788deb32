import { listInWords } from '../../../ui/inWords';
import { type Trail, trailsOf } from '../../compass/history/movement';
import { RING_NAMES, RINGS } from '../../compass/rings';
import type { CompassWeek } from '../../compass/snapshotStorage';

/** In characters. Every value is named on a later page. */
const ROOM_FOR_NAMES = 50;
const MOVES = ['Came closer', 'Moved further out', 'Ended where it began'] as const;

type Group = { heading: string; labels: string[] };

function moveOf({ stops: [first, ...later] }: Trail): (typeof MOVES)[number] | null {
  const last = later.at(-1);
  if (!last) return null;
  if (last.ring === first.ring) return 'Ended where it began';
  return last.ring < first.ring ? 'Came closer' : 'Moved further out';
}

function shortened(labels: string[]): string[] {
  let names = labels;
  for (let kept = labels.length - 1; kept > 0; kept--) {
    if (listInWords(names).length <= ROOM_FOR_NAMES) break;
    names = [...labels.slice(0, kept), `${labels.length - kept} more`];
  }
  return names;
}

function byMove(weeks: CompassWeek[]): Group[] {
  const trails = trailsOf(weeks);
  return MOVES.map((heading) => {
    const moved = trails.filter((trail) => moveOf(trail) === heading);
    return { heading, labels: shortened(moved.map(({ label }) => label)) };
  });
}

function byRing({ placed }: CompassWeek): Group[] {
  return RINGS.map((ring) => ({
    heading: RING_NAMES[ring],
    labels: placed.filter((value) => value.ring === ring).map(({ label }) => label),
  }));
}

/** How the values moved, or where they sat if there was only one check-in. */
export function valuesAtAGlance(weeks: CompassWeek[]): { heading: string; names: string }[] {
  const [first, second] = weeks;
  const groups = first && !second ? byRing(first) : byMove(weeks);
  return groups
    .filter(({ labels }) => labels.length > 0)
    .map(({ heading, labels }) => ({ heading, names: listInWords(labels) }));
}
