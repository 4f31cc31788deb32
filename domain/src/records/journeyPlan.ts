import { z } from 'zod';
import { contentId } from '../content/moduleSchema.ts';
import { instant } from '../localTime.ts';

/** A step's status is not stored: it follows from lesson progress. */
export const journeyPlan = z.strictObject({
  steps: z.array(z.strictObject({ moduleId: contentId, lessonId: contentId })),
  generatedAt: instant,
});
