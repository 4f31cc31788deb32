import type { Ring } from '@self-care/domain/records/compassSnapshot';

export const RINGS: Ring[] = [1, 2, 3, 4, 5];
export const CENTRE_RING = 1;
export const MIDDLE_RING = 3;
export const OUTER_RING = 5;

export const RING_NAMES: Record<Ring, string> = {
  1: 'Living it fully',
  2: 'Close',
  3: 'Partly there',
  4: 'Some way off',
  5: 'Far away',
};

/** A value, and where it sits on the bullseye. */
export type PlacedValue = { valueId: string; label: string; ring: Ring };

export function nearestRing(position: number): Ring {
  return Math.min(Math.max(Math.round(position), CENTRE_RING), OUTER_RING) as Ring;
}

export function ringOf(valueId: string, placed: PlacedValue[]): Ring | undefined {
  return placed.find((each) => each.valueId === valueId)?.ring;
}
