import { getISOWeek } from 'date-fns/getISOWeek';
import { parseISO } from 'date-fns/parseISO';
import { shiftDay } from '../../../dates';
import type { PlacedValue } from '../rings';
import { ideasForAnyValue, THEMES } from './stepIdeas';

const IDEAS_SHOWN = 3;
const DAYS_ON_TODAY = 7;

function weekNumberOf(weekStart: string): number {
  return getISOWeek(parseISO(weekStart));
}

/** Values that are equally far out take turns, week by week. */
export function furthestOut(placed: PlacedValue[], weekStart: string): PlacedValue {
  const outermost = Math.max(...placed.map(({ ring }) => ring));
  const furthest = placed.filter(({ ring }) => ring === outermost);
  const value = furthest[weekNumberOf(weekStart) % furthest.length];
  if (!value) throw new Error('A small step needs a value to be for.');
  return value;
}

/** A few ideas, which differ from last week's. */
export function suggestSteps(label: string, weekStart: string): string[] {
  const labelWords = label.toLowerCase().split(/[^\p{L}-]+/u);
  const theme = THEMES.find(({ words }) => words.some((word) => labelWords.includes(word)));
  const ideas = theme?.ideas ?? ideasForAnyValue(label);
  const start = ((weekNumberOf(weekStart) - 1) * IDEAS_SHOWN) % ideas.length;
  return ideas.slice(start, start + IDEAS_SHOWN);
}

/** Counted from the check-in, so that a step chosen on Sunday night is not gone by morning. */
export function isStepCurrent(checkInDate: string, today: string): boolean {
  return today < shiftDay(checkInDate, DAYS_ON_TODAY);
}
