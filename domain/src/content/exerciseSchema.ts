import { z } from 'zod';

const words = z.string().trim().min(1);
const exercise = z.strictObject({ type: z.literal('exercise'), title: words, intro: words });

export const exerciseBlock = z.discriminatedUnion('kind', [
  exercise.extend({
    kind: z.literal('prompts'),
    questions: z.array(words).min(1).max(3),
    /** The answer is saved as an unsent letter. */
    letter: z.literal(true).optional(),
  }),
  exercise.extend({
    kind: z.literal('record'),
    fields: z
      .array(z.strictObject({ label: words, hint: words.optional() }))
      .min(2)
      .max(6),
  }),
  exercise.extend({
    kind: z.literal('choose'),
    question: words,
    options: z.array(words).min(2).max(12),
  }),
  exercise.extend({
    kind: z.literal('rate'),
    /** Asked from 0 (`low`) to 10 (`high`), before and after the task. */
    question: words,
    low: words,
    high: words,
    task: words,
  }),
  exercise.extend({ kind: z.literal('plan'), ifPrompt: words, thenPrompt: words }),
  exercise.extend({ kind: z.literal('steps'), question: words, hint: words.optional() }),
]);

export type Exercise = z.infer<typeof exerciseBlock>;
