import { daysBetween, formatDay, shiftDay, weekStartOf } from '../../dates';

const MOST_TICKS = 8;

export type TimeAxis = {
  dayCount: number;
  /** From 0 to 1. Each day has an equal share of the width, and sits in the middle of it. */
  placeOf(localDate: string): number;
  /** The same, for a number of days after the first. */
  placeAt(day: number): number;
  ticks: { localDate: string; label: string }[];
};

function tickRuleFor(dayCount: number): { isTick(day: string): boolean; pattern: string } {
  if (dayCount <= 16) return { isTick: () => true, pattern: 'EEE d MMM' };
  if (dayCount <= 120) return { isTick: (day) => day === weekStartOf(day), pattern: 'd MMM' };
  return { isTick: (day) => day.endsWith('-01'), pattern: 'MMM yyyy' };
}

export function timeAxis(from: string, to: string): TimeAxis {
  const dayCount = daysBetween(from, to) + 1;
  const placeAt = (day: number) => (day + 0.5) / dayCount;
  const { isTick, pattern } = tickRuleFor(dayCount);
  const candidates = Array.from({ length: dayCount }, (_, n) => shiftDay(from, n)).filter(isTick);
  const stride = Math.ceil(candidates.length / MOST_TICKS);

  return {
    dayCount,
    placeOf: (localDate) => placeAt(daysBetween(from, localDate)),
    placeAt,
    ticks: candidates
      .filter((_, index) => index % stride === 0)
      .map((localDate) => ({ localDate, label: formatDay(localDate, pattern) })),
  };
}
