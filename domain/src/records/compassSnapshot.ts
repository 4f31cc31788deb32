import { z } from 'zod';
import { listUpTo } from '../listUpTo.ts';
import { instant, localDate } from '../localTime.ts';
import type { Resolution } from '../sync/conflictRules.ts';
import { textUpTo } from '../text.ts';
import { recordId } from './recordId.ts';

export const MAX_STEP_LENGTH = 140;

/** Ring 1 is the centre. */
const ring = z.literal([1, 2, 3, 4, 5]);

export const smallStep = z.strictObject({
  valueId: recordId,
  text: textUpTo(MAX_STEP_LENGTH).min(1),
  isDone: z.boolean(),
});

/** Its id is its Monday, which is what keeps a week to one snapshot. */
export const compassSnapshot = z.strictObject({
  createdAt: instant,
  localDate,
  /** An angle is in degrees, clockwise from the top. */
  placements: listUpTo(100, z.strictObject({ valueId: recordId, ring, angle: z.number() })),
  /** It has no limit here, since a conflict joins two notes. */
  note: z.string(),
  step: smallStep.optional(),
});

export type Ring = z.infer<typeof ring>;
export type SmallStep = z.infer<typeof smallStep>;
export type CompassSnapshot = z.infer<typeof compassSnapshot>;

/** By whole paragraphs, so that "unhappy" is not taken to hold "happy". */
function holds(note: string, part: string): boolean {
  return part === '' || `\n\n${note}\n\n`.includes(`\n\n${part}\n\n`);
}

function joinNotes(first: string, second: string): string {
  if (holds(first, second)) return first;
  return holds(second, first) ? second : `${first}\n\n${second}`;
}

/** One snapshot from two of the same week: the first one's placements, and the words of both. */
export function mergeSnapshots(kept: CompassSnapshot, other: CompassSnapshot): CompassSnapshot {
  const note = joinNotes(kept.note, other.note);
  if (!other.step) return { ...kept, note };
  if (!kept.step) return { ...kept, note, step: other.step };
  if (kept.step.text !== other.step.text) {
    return { ...kept, note: joinNotes(note, `Another small step: ${other.step.text}`) };
  }
  return { ...kept, note, step: { ...kept.step, isDone: kept.step.isDone || other.step.isDone } };
}

export function keepBothNotes(
  local: CompassSnapshot | null,
  server: CompassSnapshot | null,
): Resolution<CompassSnapshot> {
  if (local === null) return { keep: 'server' };
  if (server === null) return { keep: 'body', body: local };
  const merged = mergeSnapshots(server, local);
  const addsNothing = JSON.stringify(merged) === JSON.stringify(server);
  return addsNothing ? { keep: 'server' } : { keep: 'body', body: merged };
}
