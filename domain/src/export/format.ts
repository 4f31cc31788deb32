import { z } from 'zod';
import { instant } from '../localTime.ts';
import { type BodyOf, type CollectionName, collectionNames } from '../records/collections.ts';
import { recordId } from '../records/recordId.ts';
import { entryContent } from '../vault/entryContent.ts';

// What writing an export and reading one agree on. docs/import-and-export.md describes it.

export const FORMAT = 'self-care-export';
/** Raise it with any change to a record's schema, so that an older app refuses the file whole. */
export const FORMAT_VERSION = 1;

export const MANIFEST_NAME = 'self-care-export.json';
export const RECORDS_FOLDER = 'Records';

export const manifest = z.object({
  format: z.literal(FORMAT),
  version: z.literal(FORMAT_VERSION),
  exportedAt: instant,
  part: z.int().min(1),
  isLastPart: z.boolean(),
  leftOutCount: z.int().min(0),
});

/** Entries are opened first, and so have a layout of their own. Keys are never exported. */
export type PlainCollection = Exclude<CollectionName, 'vault_entries' | 'vault_keys'>;

export const plainCollections = collectionNames.filter(
  (name) => name !== 'vault_entries' && name !== 'vault_keys',
);

/** Each file of records is named for its table on the phone. */
export type TableName = PlainCollection | 'vault_entries' | 'phone_state' | 'reading_places';

export type PlainRecord = {
  [Name in PlainCollection]: { collection: Name; id: string; body: BodyOf<Name> };
}[PlainCollection];

const exportedPhoto = z.strictObject({
  file: z.string(),
  thumbnailFile: z.string().nullable(),
  width: z.number().positive(),
  height: z.number().positive(),
});

const exportedRecording = z.strictObject({ file: z.string(), seconds: z.number().nullable() });

/** A file is a path in the zip, from the folder that holds the manifest. */
export const exportedEntry = entryContent.extend({
  id: recordId,
  createdAt: instant,
  photos: z.array(exportedPhoto),
  recordings: z.array(exportedRecording),
});

export type Manifest = z.infer<typeof manifest>;
export type ExportedEntry = z.infer<typeof exportedEntry>;
