import type { Reader } from '../../../db/database';
import { type DailyMood, listDailyMoods, listMoodsBetween, type StoredMood } from '../moodStorage';
import { daysOf, monthOf } from './month';

/** Steps from one year to the one before, where DISTINCT would read an index row for every mood. */
const YEARS_WITH_MOODS = `
  WITH RECURSIVE years (year) AS (
    SELECT substr((SELECT max(local_date) FROM mood_entries), 1, 4)
    UNION ALL
    SELECT substr((SELECT max(local_date) FROM mood_entries WHERE local_date < year), 1, 4)
    FROM years WHERE year NOT NULL
  )
  SELECT year FROM years WHERE year NOT NULL`;

type MoodYear = { year: string; days: DailyMood[]; yearsWithMoods: string[] };

/** The nearest days with a mood on either side of a month. */
type Neighbours = { earlier: string | null; later: string | null };

export type MoodDay = Neighbours & {
  localDate: string;
  /** In the order of the day. */
  moods: StoredMood[];
  daysOfMonth: DailyMood[];
};

export async function readYear(db: Reader, year: string): Promise<MoodYear> {
  const days = await listDailyMoods(db, `${year}-01-01`, `${year}-12-31`);
  const years = await db.all<{ year: string }>(YEARS_WITH_MOODS);
  return { year, days, yearsWithMoods: years.map((row) => row.year) };
}

async function findNeighbours(db: Reader, from: string, to: string): Promise<Neighbours> {
  const [found] = await db.all<Neighbours>(
    `SELECT (SELECT max(local_date) FROM mood_entries WHERE local_date < ?) AS earlier,
            (SELECT min(local_date) FROM mood_entries WHERE local_date > ?) AS later`,
    [from, to],
  );
  return found ?? { earlier: null, later: null };
}

export async function readDay(db: Reader, localDate: string): Promise<MoodDay> {
  const { from, to } = daysOf(monthOf(localDate));
  return {
    localDate,
    moods: (await listMoodsBetween(db, localDate, localDate)).reverse(),
    daysOfMonth: await listDailyMoods(db, from, to),
    ...(await findNeighbours(db, from, to)),
  };
}
