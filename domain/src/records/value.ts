import { z } from 'zod';
import { textUpTo } from '../text.ts';

export const MIN_VALUES = 3;
export const MAX_VALUES = 7;
export const MAX_VALUE_LENGTH = 30;

export const valueLabel = textUpTo(MAX_VALUE_LENGTH).min(1, 'Give this value a name.');

export const value = z.strictObject({
  label: valueLabel,
  position: z.int().min(0),
  archived: z.boolean(),
});
