import type { Ring } from '@self-care/domain/records/compassSnapshot';
import type { Compass } from '../readCompass';
import { MIDDLE_RING, type PlacedValue, ringOf } from '../rings';

export const MAX_NOTE_LENGTH = 1000;

/** `rings` holds the values that have been moved, by id. */
export type Draft = { rings: Record<string, Ring>; note: string; begunAt: Date | null };

export const UNTOUCHED: Draft = { rings: {}, note: '', begunAt: null };

/** A dot starts where it was last time, and a new value starts half-way. */
export function placeValues({ values, latest }: Compass, draft = UNTOUCHED): PlacedValue[] {
  return values.map(({ id, body }) => ({
    valueId: id,
    label: body.label,
    ring: draft.rings[id] ?? ringOf(id, latest?.placed ?? []) ?? MIDDLE_RING,
  }));
}
