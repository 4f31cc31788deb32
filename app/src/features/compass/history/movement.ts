import type { Ring } from '@self-care/domain/records/compassSnapshot';
import { formatDay } from '../../../dates';
import { listInWords } from '../../../ui/inWords';
import { type PlacedValue, RING_NAMES, ringOf } from '../rings';
import type { CompassWeek } from '../snapshotStorage';

const MOST_NAMED = 3;

/** `place` runs from 0 at the first check-in to 1 at the last, the same for every value. */
type Stop = { localDate: string; ring: Ring; place: number };

/** Where one value has been, oldest first. */
export type Trail = { valueId: string; label: string; stops: [Stop, ...Stop[]] };

/** Takes weeks oldest first. */
export function trailsOf(weeks: CompassWeek[]): Trail[] {
  const trails = new Map<string, Trail>();
  for (const [index, week] of weeks.entries()) {
    const place = weeks.length === 1 ? 1 : index / (weeks.length - 1);
    for (const { valueId, label, ring } of week.placed) {
      const stop = { localDate: week.body.localDate, ring, place };
      const trail = trails.get(valueId);
      if (trail) trail.stops.push(stop);
      else trails.set(valueId, { valueId, label, stops: [stop] });
    }
  }
  return [...trails.values()];
}

function quoteRing({ ring }: { ring: Ring }): string {
  return `“${RING_NAMES[ring].toLowerCase()}”`;
}

export function describeTrail({ stops }: Trail): string {
  const [first] = stops;
  const last = stops.at(-1) ?? first;
  const journey = `from ${quoteRing(first)} to ${quoteRing(last)}`;

  if (stops.length === 1)
    return `Placed at ${quoteRing(first)} on ${formatDay(first.localDate, 'd MMMM')}.`;
  if (last.ring < first.ring) return `Came closer, ${journey}.`;
  if (last.ring > first.ring) return `Moved further out, ${journey}.`;
  if (stops.every(({ ring }) => ring === first.ring)) return `Stayed at ${quoteRing(first)}.`;
  return `Moved about, and came back to ${quoteRing(last)}.`;
}

function nameValues(labels: string[]): string {
  return labels.length > MOST_NAMED ? 'Most of your values' : listInWords(labels);
}

export function describePlaces(placed: PlacedValue[]): string {
  const [innermost] = [...placed].sort((a, b) => a.ring - b.ring);
  if (!innermost) return 'You checked in with your values.';

  const closest = placed.filter(({ ring }) => ring === innermost.ring);
  if (closest.length === placed.length) return `All your values sat at ${quoteRing(innermost)}.`;
  if (closest.length > MOST_NAMED) return `Most of your values sat at ${quoteRing(innermost)}.`;
  return `${listInWords(closest.map(({ label }) => label))} felt closest.`;
}

/** What changed between one check-in and the one before it. */
export function describeShift(placed: PlacedValue[], earlier: PlacedValue[]): string {
  const closer: string[] = [];
  const further: string[] = [];
  for (const { valueId, label, ring } of placed) {
    const earlierRing = ringOf(valueId, earlier) ?? ring;
    if (ring < earlierRing) closer.push(label);
    if (ring > earlierRing) further.push(label);
  }

  const sentences: string[] = [];
  if (closer.length > 0) sentences.push(`${nameValues(closer)} came closer.`);
  if (further.length > 0) sentences.push(`${nameValues(further)} felt further away.`);
  return sentences.length > 0 ? sentences.join(' ') : describePlaces(placed);
}
