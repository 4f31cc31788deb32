import { z } from 'zod';
import { instant, localDate } from '../localTime.ts';
import { recordId } from './recordId.ts';

export const momentCompletion = z.strictObject({
  momentId: recordId,
  completedAt: instant,
  localDate,
});
