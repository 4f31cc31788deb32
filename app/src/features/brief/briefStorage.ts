import type { Database, Reader } from '../../db/database';
import { phoneState } from '../../db/phoneState';
import type { Spread } from '../report/moodChart';
import type { Part } from './choices';
import type { DayRange } from './dayRange';

const bringUp = phoneState<string>('bringUp');

export async function readBringUp(db: Reader): Promise<string> {
  return (await bringUp.read(db)) ?? '';
}

/** It stays on this phone, so there is no need to wake sync. */
export function saveBringUp(db: Database, text: string): Promise<void> {
  return db.transaction((tx) => bringUp.write(tx, text), 'background');
}

export function listSpreads(db: Reader, { from, to }: DayRange): Promise<Spread[]> {
  return db.all<Spread>(
    `SELECT local_date AS localDate, min(mood) AS lowest, max(mood) AS highest FROM mood_entries
     WHERE local_date BETWEEN ? AND ? GROUP BY local_date HAVING lowest < highest`,
    [from, to],
  );
}

export type PartCounts = Record<Part, number>;

/** How much each part would hold. */
export async function countParts(db: Reader, { from, to }: DayRange): Promise<PartCounts> {
  async function count(what: string, table: string, day = 'local_date'): Promise<number> {
    const sql = `SELECT count(${what}) AS total FROM ${table} WHERE ${day} BETWEEN ? AND ?`;
    const [row] = await db.all<{ total: number }>(sql, [from, to]);
    return row?.total ?? 0;
  }

  return {
    moodChart: await count('DISTINCT local_date', 'mood_entries'),
    moodNotes: await count(`nullif(body ->> 'note', '')`, 'mood_entries'),
    compass: await count('*', 'compass_snapshots'),
    lessons: await count('*', 'lesson_progress', 'completed_on'),
  };
}
