import { z } from 'zod';
import { concern, MAX_CONCERNS } from '../concerns.ts';
import { contentId, framework } from '../content/moduleSchema.ts';
import { listUpTo } from '../listUpTo.ts';
import { instant } from '../localTime.ts';

/** A step's status is not stored: it follows from lesson progress. */
const step = z.strictObject({
  moduleId: contentId,
  lessonId: contentId,
  framework,
  /** Why the step is there. Null where it is there for balance. */
  concern: concern.nullable(),
});

/** The whole path is `earlierSteps`, then `steps`. */
export const journeyPlan = z.strictObject({
  concerns: z.array(concern).max(MAX_CONCERNS),
  /** All finished. They are held apart, so that the map and Today never have to read them. */
  earlierSteps: listUpTo(5000, step),
  steps: listUpTo(5000, step),
  generatedAt: instant,
});

export type Step = z.infer<typeof step>;
export type JourneyPlan = z.infer<typeof journeyPlan>;
