import type { Archive } from '@self-care/domain/export/archive';
import { phoneValue, type ReadingPlace } from '@self-care/domain/export/phoneOnly';
import type { Reader } from '../../../db/database';

/** Drafts, places in lessons and the like, which are the member's though they never sync. */
export async function writePhoneOnly(db: Reader, archive: Archive): Promise<void> {
  const rows = await db.all<{ name: string; value: string }>('SELECT name, value FROM phone_state');
  for (const { name, value } of rows) {
    const own = phoneValue.safeParse({ name, value: JSON.parse(value) }).data;
    if (!own) continue;
    await archive.addRecord('phone_state', own);
    if (own.name === 'bringUp') await archive.add('What I want to bring up.txt', `${own.value}\n`);
  }

  const places = await db.all<ReadingPlace>(
    'SELECT lesson_id AS lessonId, share FROM reading_places',
  );
  for (const place of places) await archive.addRecord('reading_places', place);
}
