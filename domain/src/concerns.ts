import { z } from 'zod';

export const MAX_CONCERNS = 3;

export const concern = z.enum([
  'stress',
  'low mood',
  'anxiety',
  'relationships',
  'self-worth',
  'sleep',
]);

export type Concern = z.infer<typeof concern>;
