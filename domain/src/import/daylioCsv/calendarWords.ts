import type { Day, Locale, Month } from 'date-fns';
import { LOCALES } from './locales.ts';

const MONTHS: Month[] = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11];
const WEEKDAYS: Day[] = [0, 1, 2, 3, 4, 5, 6];
const FORMS = [
  { width: 'wide', context: 'formatting' },
  { width: 'wide', context: 'standalone' },
  { width: 'abbreviated', context: 'formatting' },
  { width: 'abbreviated', context: 'standalone' },
] as const;

type Form = (typeof FORMS)[number];

/** Spellings that phones and spreadsheets use and date-fns does not. */
const ALIASES = new Map([
  ['mrz', 'märz'],
  ['jänner', 'januar'],
  ['agu', 'agustus'],
  ['studenoga', 'studeni'],
  ['февр', 'февраль'],
]);

// Built on first use, so that opening the app does not pay for them.
let monthsByName: Map<string, Month[]> | undefined;
let weekdaysByName: Map<string, Day[]> | undefined;

/** January is 1. A word can name two: "listopada" is November in Poland, October in Croatia. */
export function monthsNamed(word: string): number[] {
  monthsByName ??= indexByName(MONTHS, ({ localize }, month, form) => localize.month(month, form));
  const key = keyOf(word);
  const months = monthsByName.get(ALIASES.get(key) ?? key) ?? [];
  return months.map((month) => month + 1);
}

/** Sunday is 0. */
export function weekdaysNamed(word: string): number[] {
  weekdaysByName ??= indexByName(WEEKDAYS, ({ localize }, day, form) => localize.day(day, form));
  return weekdaysByName.get(keyOf(word)) ?? [];
}

function indexByName<Value>(
  values: Value[],
  nameOf: (locale: Locale, value: Value, form: Form) => string,
): Map<string, Value[]> {
  const index = new Map<string, Value[]>();
  for (const locale of LOCALES) {
    for (const value of values) {
      for (const form of FORMS) {
        const key = keyOf(nameOf(locale, value, form));
        const known = index.get(key) ?? [];
        if (!known.includes(value)) index.set(key, [...known, value]);
      }
    }
  }
  return index;
}

function keyOf(word: string): string {
  return word.normalize('NFKC').toLowerCase().replaceAll('.', '');
}
