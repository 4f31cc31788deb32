import { weekStartOf } from '../compass/week';
import type { DailyMood } from '../mood/moodStorage';
import type { TimeAxis } from './timeAxis';

/** Over a longer range, a line through every day is a scribble. */
const MOST_DAYS_DRAWN_DAILY = 62;
/** A line across a longer gap would claim to know how the days in it went. */
const LONGEST_GAP_DAYS = { daily: 4, weekly: 14 };

type MoodPoint = { place: number; mean: number };
type MoodLine = { isWeekly: boolean; points: (MoodPoint & { followsGap: boolean })[] };

function meanOf(numbers: number[]): number {
  return numbers.reduce((sum, each) => sum + each, 0) / numbers.length;
}

function groupByWeek(days: DailyMood[]): DailyMood[][] {
  const weeks = new Map<string, DailyMood[]>();
  for (const day of days) {
    const weekStart = weekStartOf(day.localDate);
    weeks.set(weekStart, [...(weeks.get(weekStart) ?? []), day]);
  }
  return [...weeks.values()];
}

export function moodLine(days: DailyMood[], axis: TimeAxis): MoodLine {
  const isWeekly = axis.dayCount > MOST_DAYS_DRAWN_DAILY;
  const longestGap = isWeekly ? LONGEST_GAP_DAYS.weekly : LONGEST_GAP_DAYS.daily;
  const groups = isWeekly ? groupByWeek(days) : days.map((day) => [day]);

  const points: MoodLine['points'] = [];
  for (const group of groups) {
    const place = meanOf(group.map(({ localDate }) => axis.placeOf(localDate)));
    const lastPlace = points.at(-1)?.place ?? -Infinity;
    const followsGap = Math.round((place - lastPlace) * axis.dayCount) > longestGap;
    points.push({ place, mean: meanOf(group.map(({ mean }) => mean)), followsGap });
  }
  return { isWeekly, points };
}
