import type { MoodEntry } from '@self-care/domain/records/moodEntry';
import type { Database, Reader } from '../../db/database';
import { listRecords, PAGE_SIZE, type Stored } from '../../db/readRecords';
import { deleteOpened, type Opened, saveEdit, saveRecord } from '../../db/writeRecords';

const NEWEST_FIRST = 'ORDER BY local_date DESC, local_time DESC, logged_at DESC, id DESC';

export type StoredMood = Stored<'mood_entries'>;
export type DailyMood = { localDate: string; mean: number };

export function addMoodEntry(db: Database, id: string, entry: MoodEntry): Promise<Opened> {
  return db.transaction((tx) => saveRecord(tx, 'mood_entries', id, entry));
}

export function editMoodEntry(db: Database, opened: Opened, entry: MoodEntry): Promise<Opened> {
  return db.transaction((tx) => saveEdit(tx, 'mood_entries', opened, entry));
}

export function deleteMoodEntry(db: Database, opened: Opened): Promise<void> {
  return db.transaction((tx) => deleteOpened(tx, 'mood_entries', opened));
}

/** By instant, since after a flight west the latest mood can have an earlier time of day. */
export async function findLatestMoodOn(db: Reader, localDate: string): Promise<StoredMood | null> {
  const clauses = 'WHERE local_date = ? ORDER BY logged_at DESC LIMIT 1';
  const [latest] = await listRecords(db, 'mood_entries', clauses, [localDate]);
  return latest ?? null;
}

export function listMoodPage(db: Reader, after: StoredMood | null): Promise<StoredMood[]> {
  if (!after) return listRecords(db, 'mood_entries', `${NEWEST_FIRST} LIMIT ?`, [PAGE_SIZE]);

  const { localDate, localTime, loggedAt } = after.body;
  return listRecords(
    db,
    'mood_entries',
    `WHERE (local_date, local_time, logged_at, id) < (?, ?, ?, ?) ${NEWEST_FIRST} LIMIT ?`,
    [localDate, localTime ?? '', loggedAt, after.id, PAGE_SIZE],
  );
}

export function listMoodsBetween(db: Reader, from: string, to: string): Promise<StoredMood[]> {
  return listRecords(db, 'mood_entries', `WHERE local_date BETWEEN ? AND ? ${NEWEST_FIRST}`, [
    from,
    to,
  ]);
}

export function listDailyMoods(db: Reader, from: string, to: string): Promise<DailyMood[]> {
  return db.all<DailyMood>(
    `SELECT local_date AS localDate, avg(mood) AS mean FROM mood_entries
     WHERE local_date BETWEEN ? AND ? GROUP BY local_date ORDER BY local_date`,
    [from, to],
  );
}

/** The tags that the member has used most of late. */
export async function listRecentTags(db: Reader): Promise<string[]> {
  const rows = await db.all<{ tag: string }>(
    `SELECT tag.value AS tag
     FROM (SELECT body FROM mood_entries ${NEWEST_FIRST} LIMIT 200), json_each(body, '$.tags') AS tag
     GROUP BY tag.value ORDER BY count(*) DESC, tag.value LIMIT 12`,
  );
  return rows.map(({ tag }) => tag);
}
