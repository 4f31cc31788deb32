import type { MoodEntry } from '@self-care/domain/records/moodEntry';
import { daysBetween, shiftDay } from '../../dates';
import { FIRM_SAMPLE, GAP, MIN_SAMPLE, partOfDay, PARTS_OF_DAY } from '../mood/insights/insights';
import { type Direction, directionOf } from '../mood/insights/moodGap';
import type { DailyMood } from '../mood/moodStorage';
import { compareMonths } from '../mood/year/describeDays';
import type { DayRange } from './dayRange';

// Each sentence compares moods from the chosen days with the rest of those days, and no others.

const FEWEST_DAYS_FOR_MONTHS = 90;
const MOST_TAGS = 2;

type Moods = { mood: number }[];
/** `support` is the size of the smaller side. */
type Pattern = { sentence: string; direction: Direction; support: number };

function compare(subject: string, these: Moods, other: string, those: Moods): Pattern | null {
  const support = Math.min(these.length, those.length);
  const direction = directionOf(GAP.pattern, these, those);
  if (support < MIN_SAMPLE || !direction) return null;

  const sentence =
    support >= FIRM_SAMPLE
      ? `${subject} felt ${direction} than ${other}.`
      : `${subject} looked ${direction} than ${other}, going by only a few moods.`;
  return { sentence, direction, support };
}

function overTime(days: DailyMood[], { from, to }: DayRange): string[] {
  const dayCount = daysBetween(from, to) + 1;
  const months = dayCount >= FEWEST_DAYS_FOR_MONTHS && compareMonths(days);
  if (months) return [months];

  const middle = shiftDay(from, Math.floor(dayCount / 2));
  const moods = days.map(({ localDate, mean }) => ({ localDate, mood: mean }));
  const first = moods.filter(({ localDate }) => localDate < middle);
  const second = moods.filter(({ localDate }) => localDate >= middle);
  const halves = compare('The second half of these days', second, 'the first', first);
  return halves ? [halves.sentence] : [];
}

function byTimeOfDay(moods: MoodEntry[]): Pattern[] {
  const parts = PARTS_OF_DAY.map((name) => ({
    name,
    inPart: moods.filter(({ localTime }) => localTime !== null && partOfDay(localTime) === name),
  })).filter(({ inPart }) => inPart.length > 0);

  return parts.flatMap(({ name, inPart }) => {
    const others = parts.filter((part) => part.name !== name).map((part) => part.inPart);
    const pattern = compare(name, inPart, 'other times of day', others.flat());
    // Otherwise light evenings would single out mornings that were no harder than afternoons.
    const differsFromEach = others.every(
      (other) => directionOf(GAP.pattern / 2, inPart, other) === pattern?.direction,
    );
    return pattern && differsFromEach ? [pattern] : [];
  });
}

function byTag(entries: MoodEntry[]): Pattern[] {
  const moods = entries.map(({ mood, tags }) => ({
    mood,
    tags: tags.map((tag) => tag.toLowerCase()),
  }));
  return [...new Set(moods.flatMap(({ tags }) => tags))].flatMap((tag) => {
    const tagged = moods.filter(({ tags }) => tags.includes(tag));
    const rest = moods.filter(({ tags }) => !tags.includes(tag));
    return compare(`Times tagged “${tag}”`, tagged, 'the rest', rest) ?? [];
  });
}

function bestSupported(patterns: Pattern[], count: number): string[] {
  const ranked = [...patterns].sort((a, b) => b.support - a.support);
  return ranked.slice(0, count).map(({ sentence }) => sentence);
}

/** Up to four sentences. Each says what went together, and none says why. */
export function describePatterns(moods: MoodEntry[], days: DailyMood[], range: DayRange): string[] {
  return [
    ...overTime(days, range),
    ...bestSupported(byTimeOfDay(moods), 1),
    ...bestSupported(byTag(moods), MOST_TAGS),
  ];
}
