import { z } from 'zod';
import { contentId, framework } from '../content/moduleSchema.ts';
import { instant, localDate } from '../localTime.ts';
import type { Resolution } from '../sync/conflictRules.ts';

export const lessonProgress = z.strictObject({
  moduleId: contentId,
  lessonId: contentId,
  /** Title and framework are copied here, so that history reads the same without the catalogue. */
  title: z.string().max(200),
  framework,
  completed: z.strictObject({ completedAt: instant, localDate }).nullable(),
});

export type LessonProgress = z.infer<typeof lessonProgress>;

export function finishedStaysFinished(
  local: LessonProgress | null,
  server: LessonProgress | null,
): Resolution<LessonProgress> {
  return local?.completed && !server?.completed
    ? { keep: 'body', body: local }
    : { keep: 'server' };
}
