import { daysBetween, weekStartOf } from '../../../dates';
import type { DailyMood } from '../moodStorage';

/** Over a longer range, a line through every day is a scribble. */
const MOST_DAYS_DRAWN_DAILY = 62;
/** A line across a longer gap would claim to know how the days in it went. */
const LONGEST_GAP_DAYS = { daily: 4, weekly: 14 };

/** `day` counts from the first of the range. A week's point can fall between two. */
type MoodPoint = { day: number; mean: number };
type MoodLine = { isWeekly: boolean; stretches: MoodPoint[][] };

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

/** The line through a chart of moods, on screen or on paper. */
export function moodLine(days: DailyMood[], from: string, dayCount: number): MoodLine {
  const isWeekly = dayCount > MOST_DAYS_DRAWN_DAILY;
  const longestGap = isWeekly ? LONGEST_GAP_DAYS.weekly : LONGEST_GAP_DAYS.daily;
  const groups = isWeekly ? groupByWeek(days) : days.map((day) => [day]);

  const stretches: MoodPoint[][] = [];
  let lastDay = -Infinity;
  for (const group of groups) {
    const day = meanOf(group.map(({ localDate }) => daysBetween(from, localDate)));
    if (day - lastDay > longestGap) stretches.push([]);
    stretches.at(-1)?.push({ day, mean: meanOf(group.map(({ mean }) => mean)) });
    lastDay = day;
  }
  return { isWeekly, stretches };
}
