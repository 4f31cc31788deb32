import { z } from 'zod';
import { textUpTo } from '../text.ts';

export const MIN_VALUES = 3;
export const MAX_VALUES = 7;
export const MAX_VALUE_LENGTH = 30;

export const value = z.strictObject({
  label: textUpTo(MAX_VALUE_LENGTH).min(1),
  position: z.int().min(0),
  archived: z.boolean(),
});
