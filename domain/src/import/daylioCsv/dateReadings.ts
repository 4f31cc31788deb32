import { millisecondsInDay } from 'date-fns/constants';
import type { DateOrder } from '../imported.ts';
import { monthsNamed } from './calendarWords.ts';
import { plainFigures } from './plainFigures.ts';

/** Null where the spelling leaves no doubt. */
export type Order = DateOrder | 'yearFirst' | null;

/** The year is as written: four digits, two, or none. */
export type DateReading = { order: Order; year: string; month: number; day: number };

const LONGEST_DATE = 80;
const SERIAL_NUMBER = /^(\d{5})([.,]\d+)?$/;
const SERIAL_DAY_ZERO = Date.UTC(1899, 11, 30);
const RUN_TOGETHER = /^(\d{4})(\d\d)(\d\d)$/;
const TRAILING_TIME = /[ t]\d\d?:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?$|t00:00:00(\.0+)?z$/;
/** Chinese, Japanese and Korean name a month by a number and a sign. */
const WORD_OR_NUMBER = /\d+[月월]?|[\p{L}\p{M}]+/gu;

/** Every way to read a date as Daylio or a spreadsheet spells it. Some may be no real day. */
export function dateReadingsOf(cell: string): DateReading[] {
  if (cell.length > LONGEST_DATE) return [];
  const text = plainFigures(cell).replace(TRAILING_TIME, '').replace(RUN_TOGETHER, '$1-$2-$3');

  const serial = SERIAL_NUMBER.exec(text);
  if (serial) return [readSerialNumber(Number(serial[1]))];

  const numbers: string[] = [];
  let months: number[] = [];
  for (const part of text.match(WORD_OR_NUMBER) ?? []) {
    if (/^\d+$/.test(part)) {
      numbers.push(part);
      continue;
    }
    // The last name counts, since a weekday in front can look like one: "mar., 30 ene. 2024".
    const named = monthsNamed(part.replace(/^0/, ''));
    if (named.length > 0) months = named;
  }

  if (months.length === 0) return readNumbers(numbers);
  return months.flatMap((month) => readAroundMonth(month, numbers));
}

function readSerialNumber(days: number): DateReading {
  const date = new Date(SERIAL_DAY_ZERO + days * millisecondsInDay);
  return reading(null, String(date.getUTCFullYear()), date.getUTCMonth() + 1, date.getUTCDate());
}

function readAroundMonth(month: number, numbers: string[]): DateReading[] {
  const [first, second = ''] = numbers;
  if (first === undefined || numbers.length > 2) return [];
  if (first.length === 4) return [reading(null, first, month, second)];
  return [reading(null, second, month, first), reading('yearFirst', first, month, second)];
}

function readNumbers(numbers: string[]): DateReading[] {
  const [first, second, third = ''] = numbers;
  if (first === undefined || second === undefined || numbers.length > 3) return [];
  if (first.length === 4) return [reading(null, first, second, third)];
  return [
    reading('dayFirst', third, second, first),
    reading('monthFirst', third, first, second),
    reading('yearFirst', first, second, third),
  ];
}

function reading(
  order: Order,
  year: string,
  month: string | number,
  day: string | number,
): DateReading {
  return { order, year, month: Number(month), day: Number(day) };
}
