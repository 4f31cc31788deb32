import { z } from 'zod';
import { optionalList, optionalText } from '../optionalFields.ts';

/** Each entry is parsed alone, so that one bad record costs no other. */
export const journal = z.object({ entries: z.array(z.unknown()) });

/** Other apps' exports have `entries` too. This field tells Day One's apart. */
export const recognisableEntry = z.object({ creationDate: z.string() });

const attachment = z.object({
  identifier: optionalText,
  md5: optionalText,
  /** In seconds. */
  duration: z.coerce.number().positive().nullable().catch(null),
  pdfName: optionalText,
});

export const journalEntry = z.object({
  uuid: optionalText,
  creationDate: optionalText,
  timeZone: optionalText,
  isAllDay: z.union([z.boolean(), z.stringbool(), z.number()]).nullish(),
  text: optionalText,
  /** JSON inside a string. */
  richText: z.string().catch(''),
  tags: optionalList(optionalText),
  photos: optionalList(attachment),
  audios: optionalList(attachment),
  videos: optionalList(attachment),
  pdfAttachments: optionalList(attachment),
  location: z.unknown().optional(),
  weather: z.unknown().optional(),
});

export const richTextRuns = z.object({
  contents: z.array(
    z.object({
      text: z.string().optional(),
      attributes: z
        .object({ line: z.object({ header: z.number() }) })
        .nullable()
        .catch(null),
      embeddedObjects: optionalList(z.object({ contents: z.string().catch('') })),
    }),
  ),
});

export type Attachment = z.infer<typeof attachment>;
export type JournalEntry = z.infer<typeof journalEntry>;
