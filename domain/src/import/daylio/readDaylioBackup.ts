import { strToU8 } from 'fflate';
import type { z } from 'zod';
import { DAMAGED, type ImportFile } from '../files/importSource.ts';
import { createMediaFinder } from '../files/mediaFinder.ts';
import { decodeText, parseJson, readText } from '../files/readText.ts';
import type { Imported, Problem } from '../imported.ts';
import { ImportError } from '../importError.ts';
import { collectInTurns } from '../inTurns.ts';
import { readBackupMood } from './backupMood.ts';
import { asset, backup, customMood, tag } from './backupSchema.ts';
import { withIds } from './moodIds.ts';

const SEVERAL_BACKUPS = 'This zip holds more than one Daylio backup, so import them one at a time.';
const UNKNOWN_LAYOUT = 'This Daylio backup has an unfamiliar layout, so try Daylio’s CSV export.';

export async function readDaylioBackup(files: ImportFile[]): Promise<Imported | null> {
  const [file, another] = files.filter(({ name }) => name.toLowerCase() === 'backup.daylio');
  if (!file) return null;
  if (another) throw new ImportError(SEVERAL_BACKUPS);

  const json = await decodeText(decodeBase64(await readText(file)));
  const contents = backup.safeParse(await parseJson(json)).data;
  if (!contents) throw new ImportError(UNKNOWN_LAYOUT);

  const problems: Problem[] = [];
  const lookups = {
    moods: await indexById(contents.customMoods, customMood),
    tags: await indexById(contents.tags, tag),
    assets: await indexById(contents.assets, asset),
    findMedia: createMediaFinder(files),
    problems,
  };
  const moods = await collectInTurns(contents.dayEntries, (record, index) =>
    readBackupMood(record, index, lookups),
  );
  return {
    format: 'daylio-backup',
    moods: await withIds(moods),
    entries: [],
    questions: [],
    problems,
  };
}

function decodeBase64(text: string): Uint8Array {
  try {
    return strToU8(atob(text), true);
  } catch {
    throw new ImportError(DAMAGED);
  }
}

/** A record that does not parse is reported by whichever entry goes looking for it. */
async function indexById<Item extends { id: number }>(
  records: unknown[],
  schema: z.ZodType<Item>,
): Promise<Map<number, Item>> {
  const items = await collectInTurns(records, (record) => schema.safeParse(record).data ?? null);
  return new Map(items.map((item) => [item.id, item]));
}
