import type { MoodEntry } from '@self-care/domain/records/moodEntry';
import { shiftDay } from '../../../dates';
import { type Direction, directionOf, isAboveBy } from './moodGap';

export const MIN_ENTRIES = 5;
export const LONGEST_WINDOW_DAYS = 30;
const FORTNIGHT_DAYS = 14;
export const MIN_SAMPLE = 3;
export const FIRM_SAMPLE = 5;
/** Gaps between means, in hundredths of a mood step. */
export const GAP = { pattern: 100, trend: 80, firmTrend: 125 };
const TOO_EARLY = 'It is too early to call it a pattern.';
export const PARTS_OF_DAY = ['Mornings', 'Afternoons', 'Evenings and nights'] as const;

type PartOfDay = (typeof PARTS_OF_DAY)[number];
type Entry = Pick<MoodEntry, 'localDate' | 'localTime' | 'mood' | 'tags'>;

export type Insight = {
  key: string;
  kind: 'timeOfDay' | 'tag' | 'trend';
  direction: Direction;
  partOfDay?: PartOfDay;
  text: string;
  /** A threshold decides whether a card shows. How much evidence it has decides its wording. */
  isFirm: boolean;
};

export function partOfDay(localTime: string): PartOfDay {
  if (localTime < '05:00' || localTime >= '17:00') return 'Evenings and nights';
  return localTime < '12:00' ? 'Mornings' : 'Afternoons';
}

function hasFirmSamples(a: Entry[], b: Entry[]): boolean {
  return a.length >= FIRM_SAMPLE && b.length >= FIRM_SAMPLE;
}

function timeOfDayInsights(fortnight: Entry[]): Insight[] {
  const timed = fortnight.flatMap((entry) =>
    entry.localTime === null ? [] : [{ ...entry, part: partOfDay(entry.localTime) }],
  );
  if (timed.length < MIN_ENTRIES) return [];

  return PARTS_OF_DAY.flatMap((part) => {
    const inPart = timed.filter((entry) => entry.part === part);
    const others = timed.filter((entry) => entry.part !== part);
    if (inPart.length < MIN_SAMPLE || !isAboveBy(GAP.pattern, others, inPart)) return [];

    const isFirm = hasFirmSamples(inPart, others);
    const text = isFirm
      ? `${part} have been harder lately.`
      : `A few ${part.toLowerCase()} looked harder. ${TOO_EARLY}`;
    const key = `timeOfDay ${part}`;
    return [{ key, kind: 'timeOfDay', direction: 'harder', partOfDay: part, text, isFirm }];
  });
}

function tagInsights(month: Entry[]): Insight[] {
  if (month.length < MIN_ENTRIES) return [];
  const entries = month.map((entry) => ({
    ...entry,
    tags: entry.tags.map((tag) => tag.toLowerCase()),
  }));
  const tags = [...new Set(entries.flatMap((entry) => entry.tags))].sort();

  return tags.flatMap((tag) => {
    const tagged = entries.filter((entry) => entry.tags.includes(tag));
    const direction = tagged.length >= MIN_SAMPLE && directionOf(GAP.pattern, tagged, entries);
    if (!direction) return [];

    const isFirm = hasFirmSamples(
      tagged,
      entries.filter((entry) => !entry.tags.includes(tag)),
    );
    const text = isFirm
      ? `Times tagged “${tag}” have been ${direction} than usual.`
      : `A few times tagged “${tag}” looked ${direction}. ${TOO_EARLY}`;
    return [{ key: `tag ${direction} ${tag}`, kind: 'tag', direction, text, isFirm }];
  });
}

function trendInsights(fortnight: Entry[], today: string): Insight[] {
  const weekAgo = shiftDay(today, -7);
  const thisWeek = fortnight.filter((entry) => entry.localDate > weekAgo);
  const weekBefore = fortnight.filter((entry) => entry.localDate <= weekAgo);
  const direction = fortnight.length >= MIN_ENTRIES && directionOf(GAP.trend, thisWeek, weekBefore);
  if (!direction) return [];

  const isFirm =
    hasFirmSamples(thisWeek, weekBefore) &&
    directionOf(GAP.firmTrend, thisWeek, weekBefore) !== null;
  const text = isFirm
    ? `This past week has been ${direction} than the one before.`
    : `This past week looked ${direction} than the one before. ${TOO_EARLY}`;
  return [{ key: `trend ${direction}`, kind: 'trend', direction, text, isFirm }];
}

function lastDays(entries: Entry[], days: number, today: string): Entry[] {
  const dayBefore = shiftDay(today, -days);
  return entries.filter(({ localDate }) => localDate > dayBefore && localDate <= today);
}

/** Firm insights come first. */
export function findInsights(entries: Entry[], today: string): Insight[] {
  const fortnight = lastDays(entries, FORTNIGHT_DAYS, today);
  const insights = [
    ...timeOfDayInsights(fortnight),
    ...trendInsights(fortnight, today),
    ...tagInsights(lastDays(entries, LONGEST_WINDOW_DAYS, today)),
  ];
  return [...insights.filter(({ isFirm }) => isFirm), ...insights.filter(({ isFirm }) => !isFirm)];
}
