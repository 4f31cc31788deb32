import type { PlainRecord } from '../export/format.ts';
import type { PhoneOnly } from '../export/phoneOnly.ts';
import type { Level } from '../records/moodEntry.ts';
import type { EntryContent } from '../vault/entryContent.ts';
import type { RichText } from '../vault/richText.ts';

export type When = {
  /** YYYY-MM-DD and HH:mm, as the member's calendar and clock showed them. */
  date: string;
  time: string | null;
  /** Null where the file holds no zone to work it out from. */
  instant: string | null;
};

export type ImportedMedia = {
  kind: 'photo' | 'recording';
  name: string;
  size: number;
  /** A recording's length, where the file gives it. */
  seconds: number | null;
  /** Reads the source, which must still be open. Throws an ImportError if this file is damaged. */
  read(): Promise<Uint8Array>;
  /** Only for a photo from our own export, which is kept byte for byte. */
  own?: { width: number; height: number; readThumbnail?(): Promise<Uint8Array> };
};

export type ImportedEntry = When & {
  /** Can be guessed from the content, so mix in a secret before it leaves the phone. */
  id: string;
  title: string;
  text: RichText;
  media: ImportedMedia[];
  /** Only for an entry from our own export. */
  own?: Pick<EntryContent, 'type' | 'lesson' | 'sourceId'>;
};

export type ImportedMood = Omit<ImportedEntry, 'text' | 'own'> & {
  /** Null until the member says where `moodName` belongs. */
  mood: Level | null;
  moodName: string;
  tags: string[];
  note: string;
  /** Daylio's sliders, in its own words: "Sleep Quality: 8/10 points". */
  scales: string;
};

export type DateOrder = 'dayFirst' | 'monthFirst';

/** While any `answer` is null, dates and levels are provisional and nothing may be saved. */
export type Question =
  | { kind: 'moodLevel'; moodName: string; count: number; answer: Level | null }
  | {
      kind: 'dateOrder';
      /** One date as the file writes it, and the two days that it could mean. */
      example: { written: string; dayFirst: string; monthFirst: string };
      answer: DateOrder | null;
    };

export type Answers = { moodLevels?: Record<string, Level>; dateOrder?: DateOrder };

/** A line of the report: a place such as "Row 12", and a sentence on what was left out and why. */
export type Problem = { place: string; reason: string };

/** Adds a line to the report about the record being read. */
export type Report = (reason: string) => void;

export type Imported = {
  format: 'daylio-csv' | 'daylio-backup' | 'dayone' | 'self-care';
  moods: ImportedMood[];
  /** From our own export: everything but the Vault's entries, its moods included. */
  records?: PlainRecord[];
  phoneOnly?: PhoneOnly;
  entries: ImportedEntry[];
  questions: Question[];
  problems: Problem[];
};
