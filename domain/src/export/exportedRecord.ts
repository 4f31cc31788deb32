import { idInFile } from '../import/sourceIds.ts';
import type { PlainRecord } from './format.ts';

/** A record as an export holds it, or null for one that must never leave the app. */
export function exportedRecordOf(record: PlainRecord, idSecret: string): object | null {
  const { collection, id, body } = record;

  if (collection === 'settings' && body.name === 'idSecret') return null;
  if (collection === 'messages') return { id, ...body, aiGenerated: body.role === 'guide' };
  if (collection === 'mood_entries') return { id: idInFile(idSecret, id, body), ...body };
  return { id, ...body };
}
