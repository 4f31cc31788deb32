import { z } from 'zod';
import { listUpTo } from '../listUpTo.ts';
import { contentId } from '../content/moduleSchema.ts';
import { instant } from '../localTime.ts';

/** A step's status is not stored: it follows from lesson progress. */
export const journeyPlan = z.strictObject({
  steps: listUpTo(5000, z.strictObject({ moduleId: contentId, lessonId: contentId })),
  generatedAt: instant,
});
