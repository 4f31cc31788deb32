import type { Reader } from '../../db/database';
import { listRecords, type Stored } from '../../db/readRecords';
import { shiftDay } from '../../dates';
import { LONGEST_STREAK_DAYS, type Run, type Streak, streaksReached } from './streaks';

/** What makes a day count. Each column leads an index. */
const ACTIVITY = [
  { table: 'mood_entries', day: 'local_date' },
  { table: 'lesson_progress', day: 'completed_on' },
  { table: 'moment_completions', day: 'local_date' },
  { table: 'compass_snapshots', day: 'local_date' },
];

const ACTIVE_DAYS = ACTIVITY.map(
  ({ table, day }) => `SELECT DISTINCT ${day} AS day FROM ${table} WHERE ${day} BETWEEN ? AND ?`,
).join(' UNION ');

const LAST_ACTIVE_DAYS = ACTIVITY.map(
  ({ table, day }) => `SELECT max(${day}) AS day FROM ${table} WHERE ${day} < ?`,
).join(' UNION ALL ');

export type FinishedLesson = Stored<'lesson_progress'> & { localDate: string; completedAt: string };

export async function findActiveDayBefore(db: Reader, day: string): Promise<string | null> {
  const [row] = await db.all<{ day: string | null }>(
    `SELECT max(day) AS day FROM (${LAST_ACTIVE_DAYS})`,
    ACTIVITY.map(() => day),
  );
  return row?.day ?? null;
}

export async function listStreaksBetween(db: Reader, from: string, to: string): Promise<Streak[]> {
  // A run that began before this had passed every milestone by `from`, so it can be cut short.
  const lookBackTo = shiftDay(from, -LONGEST_STREAK_DAYS);
  // Along a run, the date and the row number rise together, so their difference names the run.
  const runs = await db.all<Run>(
    `SELECT min(day) AS firstDay, count(*) AS days
     FROM (SELECT day, julianday(day) - row_number() OVER (ORDER BY day) AS run FROM (${ACTIVE_DAYS}))
     GROUP BY run HAVING max(day) >= ? ORDER BY firstDay`,
    [...ACTIVITY.flatMap(() => [lookBackTo, to]), from],
  );
  return streaksReached(runs, from);
}

export async function listLessonsFinishedBetween(
  db: Reader,
  from: string,
  to: string,
): Promise<FinishedLesson[]> {
  const clauses = 'WHERE completed_on BETWEEN ? AND ? ORDER BY completed_on';
  const lessons = await listRecords(db, 'lesson_progress', clauses, [from, to]);
  return lessons.flatMap((lesson) =>
    lesson.body.completed ? [{ ...lesson, ...lesson.body.completed }] : [],
  );
}

/** Up to three tags that came up more than once. */
export async function listCommonTags(db: Reader, from: string, to: string): Promise<string[]> {
  const rows = await db.all<{ tag: string }>(
    `SELECT tag.value AS tag FROM mood_entries, json_each(body, '$.tags') AS tag
     WHERE local_date BETWEEN ? AND ?
     GROUP BY lower(tag.value) HAVING count(*) > 1 ORDER BY count(*) DESC, tag.value LIMIT 3`,
    [from, to],
  );
  return rows.map(({ tag }) => tag);
}
