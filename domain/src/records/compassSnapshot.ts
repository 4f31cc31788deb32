import { z } from 'zod';
import { listUpTo } from '../listUpTo.ts';
import { instant, localDate } from '../localTime.ts';
import type { Resolution } from '../sync/conflictRules.ts';
import { recordId } from './recordId.ts';

/** Its id is its Monday, which is what keeps a week to one snapshot. */
export const compassSnapshot = z.strictObject({
  createdAt: instant,
  localDate,
  placements: listUpTo(
    100,
    z.strictObject({ valueId: recordId, ring: z.int().min(1).max(5), angle: z.number() }),
  ),
  note: z.string(),
});

export type CompassSnapshot = z.infer<typeof compassSnapshot>;

/** By whole paragraphs, so that "unhappy" is not taken to hold "happy". */
function holds(note: string, part: string): boolean {
  return part === '' || `\n\n${note}\n\n`.includes(`\n\n${part}\n\n`);
}

export function keepBothNotes(
  local: CompassSnapshot | null,
  server: CompassSnapshot | null,
): Resolution<CompassSnapshot> {
  if (local === null) return { keep: 'server' };
  if (server === null) return { keep: 'body', body: local };
  if (holds(server.note, local.note)) return { keep: 'server' };
  const note = holds(local.note, server.note) ? local.note : `${server.note}\n\n${local.note}`;
  return { keep: 'body', body: { ...server, note } };
}
