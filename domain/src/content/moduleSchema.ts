import { z } from 'zod';
import { concern } from '../concerns.ts';
import { exerciseBlock } from './exerciseSchema.ts';

const FRAMEWORKS = ['CBT', 'DBT', 'ACT', 'PSYCHODYNAMIC', 'IPT'] as const;

export const framework = z.enum(FRAMEWORKS);
export const contentId = z
  .string()
  .max(120)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Use lower-case words joined by hyphens');

const words = z.string().trim().min(1);

const textBlock = z.strictObject({
  type: z.literal('text'),
  /** An example is a made-up story and a caution is a safety note. The reader sets both apart. */
  kind: z.enum(['example', 'caution']).optional(),
  heading: words.optional(),
  /** Plain text. Each line is a paragraph, or a list item where it starts with "- ". */
  text: words,
});

const audioBlock = z.strictObject({
  type: z.literal('audio'),
  title: words,
  /** A recording of the script. Without one, the phone's voice reads it. */
  url: z.url({ protocol: /^https$/ }).optional(),
  script: z.array(z.strictObject({ say: words, pause: z.int().min(0).max(60) })).min(1),
});

const block = z.discriminatedUnion('type', [textBlock, audioBlock, exerciseBlock]);

const lesson = z.strictObject({
  id: contentId,
  title: words.max(200),
  minutes: z.int().min(1).max(30),
  // Answers are tagged with the lesson alone, which lets a new version move or reword its exercise.
  blocks: z
    .array(block)
    .refine(
      (blocks) => blocks.filter(({ type }) => type === 'exercise').length === 1,
      'A lesson has exactly one exercise',
    ),
});

export const contentModule = z.strictObject({
  id: contentId,
  framework,
  level: z.int().min(1).max(3),
  concerns: z.array(concern),
  topics: z.array(words).min(1),
  title: words,
  summary: words,
  version: z.int().min(1),
  authorship: words,
  lessons: z.array(lesson).min(1),
});

export type Framework = z.infer<typeof framework>;
export type Block = z.infer<typeof block>;
export type Lesson = z.infer<typeof lesson>;
export type ContentModule = z.infer<typeof contentModule>;
