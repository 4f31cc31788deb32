import type { Archive } from '@self-care/domain/export/archive';
import { moodLinesOf, type MoodRow, MOODS_HEADER } from '@self-care/domain/export/spreadsheet';
import type { Reader } from '../../../db/database';
import { type Advance, WORK } from '../../../longTask';
import { ENERGY_NAMES, MOODS } from '../../mood/moodScale';
import { listMoodPage, type StoredMood } from '../../mood/moodStorage';

function rowOf({ body }: StoredMood): MoodRow {
  return {
    Date: body.localDate,
    Time: body.localTime,
    Mood: MOODS[body.mood].name,
    'Mood level': body.mood,
    Energy: body.energy && ENERGY_NAMES[body.energy],
    'Energy level': body.energy,
    Tags: body.tags.join(' | '),
    Note: body.note,
    'More in the Vault': body.vaultEntryId ? 'Yes' : null,
  };
}

export async function writeMoods(db: Reader, archive: Archive, advance: Advance): Promise<void> {
  const file = archive.open('Moods.csv');
  await file.write(MOODS_HEADER);

  let page = await listMoodPage(db, null);
  while (page.length > 0) {
    await file.write(moodLinesOf(page.map(rowOf)));
    await advance(page.length * WORK.record);
    page = await listMoodPage(db, page.at(-1) ?? null);
  }
  await file.close();
}
