import type { Reader } from '../../db/database';
import { type CompassWeek, listWeeksBetween } from '../compass/snapshotStorage';
import { listCompletionsBetween, type StoredCompletion } from '../moments/momentStorage';
import { type DailyMood, listDailyMoods } from '../mood/moodStorage';
import { daysOf } from '../mood/year/month';
import {
  type FinishedLesson,
  listLessonsFinishedBetween,
  listStreaksBetween,
} from './progressStorage';
import { type Streak, withoutRestarts } from './streaks';

export type MonthRecords = {
  month: string;
  moodDays: DailyMood[];
  lessons: FinishedLesson[];
  completions: StoredCompletion[];
  weeks: CompassWeek[];
  /** Oldest first, and each longer than the last. */
  streaks: Streak[];
};

export async function readMonth(db: Reader, month: string): Promise<MonthRecords> {
  const { from, to } = daysOf(month);
  return {
    month,
    moodDays: await listDailyMoods(db, from, to),
    lessons: await listLessonsFinishedBetween(db, from, to),
    completions: await listCompletionsBetween(db, from, to),
    weeks: await listWeeksBetween(db, from, to),
    streaks: withoutRestarts(await listStreaksBetween(db, from, to)),
  };
}
