import { z } from 'zod';
import { textUpTo } from '../text.ts';

export const safetyContact = z.strictObject({
  name: textUpTo(60).min(1, 'Add their name.'),
  // Deliberately loose: validators reject real short numbers.
  phone: z
    .string()
    .max(40, 'Keep this to 40 characters or fewer.')
    .regex(/^[+\d\s()./*#-]*$/, 'Use one number, without letters or an extension.')
    .regex(/\d\D*\d\D*\d/, 'Add a number with at least three digits.'),
});

export type SafetyContact = z.infer<typeof safetyContact>;
