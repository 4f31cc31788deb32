import { idInFile, linkedSourceIdOf } from '../import/sourceIds.ts';
import type { MoodEntry } from '../records/moodEntry.ts';
import type { PlainRecord } from './format.ts';

function exportedMoodOf(id: string, mood: MoodEntry, idSecret: string): object {
  const exported = { id: idInFile(idSecret, id, mood), ...mood };
  if (mood.sourceId && mood.vaultEntryId) exported.vaultEntryId = linkedSourceIdOf(mood.sourceId);
  return exported;
}

/** A record as an export holds it, or null for one that must never leave the app. */
export function exportedRecordOf(record: PlainRecord, idSecret: string): object | null {
  const { collection, id, body } = record;

  if (collection === 'settings' && body.name === 'idSecret') return null;
  if (collection === 'messages') return { id, ...body, aiGenerated: body.role === 'guide' };
  if (collection === 'mood_entries') return exportedMoodOf(id, body, idSecret);
  return { id, ...body };
}
