import { shiftDay } from '../../dates';

export const LONGEST_STREAK_DAYS = 365;

const MILESTONES = [
  { days: 3, name: 'Three days in a row' },
  { days: 7, name: 'Seven days in a row' },
  { days: 14, name: 'Fourteen days in a row' },
  { days: 30, name: 'Thirty days in a row' },
  { days: 60, name: 'Sixty days in a row' },
  { days: 100, name: 'A hundred days in a row' },
  { days: 200, name: 'Two hundred days in a row' },
  { days: LONGEST_STREAK_DAYS, name: 'Every day for a year' },
];

/** Days in a row on which the member recorded something. */
export type Run = { firstDay: string; days: number };
export type Streak = { localDate: string; days: number; name: string };

/** A streak is spoken of only on the day that it reaches a milestone. Its end is never marked. */
export function streaksReached(runs: Run[], since: string): Streak[] {
  const reached = runs.flatMap((run) =>
    MILESTONES.filter(({ days }) => days <= run.days).map(({ days, name }) => ({
      localDate: shiftDay(run.firstDay, days - 1),
      days,
      name,
    })),
  );
  return reached.filter(({ localDate }) => localDate >= since);
}

/** Takes streaks oldest first. One no longer than an earlier one would point at the gap between. */
export function withoutRestarts(streaks: Streak[]): Streak[] {
  return streaks.filter(({ days }, index) =>
    streaks.slice(0, index).every((earlier) => earlier.days < days),
  );
}
