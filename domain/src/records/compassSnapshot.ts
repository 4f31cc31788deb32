import { z } from 'zod';
import { instant, localDate } from '../localTime.ts';
import type { Resolution } from '../sync/conflictRules.ts';
import { recordId } from './recordId.ts';

/** Its id is its Monday, which is what keeps a week to one snapshot. */
export const compassSnapshot = z.strictObject({
  createdAt: instant,
  localDate,
  placements: z.array(
    z.strictObject({ valueId: recordId, ring: z.int().min(1).max(5), angle: z.number() }),
  ),
  note: z.string(),
});

export type CompassSnapshot = z.infer<typeof compassSnapshot>;

export function keepBothNotes(
  local: CompassSnapshot | null,
  server: CompassSnapshot | null,
): Resolution<CompassSnapshot> {
  if (local === null) return { keep: 'server' };
  if (server === null) return { keep: 'body', body: local };
  if (server.note.includes(local.note)) return { keep: 'server' };
  const note = local.note.includes(server.note) ? local.note : `${server.note}\n\n${local.note}`;
  return { keep: 'body', body: { ...server, note } };
}
