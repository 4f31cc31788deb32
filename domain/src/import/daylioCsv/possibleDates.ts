import { calendarDate } from '../calendar.ts';
import { weekdaysNamed } from './calendarWords.ts';
import type { Cells } from './columns.ts';
import { type DateReading, dateReadingsOf, type Order } from './dateReadings.ts';
import { plainFigures } from './plainFigures.ts';

export type PossibleDate = { order: Order; date: string };

/** A far-fetched one counts only if the rest of its row bears it out. */
type Candidate = PossibleDate & { month: number; day: number; isFarFetched: boolean };

/** The days that a row could mean, likeliest first, once its weekday and month name are heard. */
export function possibleDatesOf(cells: Cells): PossibleDate[] {
  const candidates = candidatesOf(cells);
  const likely = candidates.filter(({ isFarFetched }) => !isFarFetched);
  if (candidates.length === 1 && likely.length === 1) return likely;

  const borneOut = candidates.filter(createWitness(cells));
  return borneOut.length > 0 ? borneOut : likely;
}

function candidatesOf({ fullDate, year, date }: Cells): Candidate[] {
  if (fullDate !== '') {
    return dateReadingsOf(fullDate).flatMap((reading) => inYear(reading.year, reading));
  }
  return dateReadingsOf(date).flatMap((reading) => inYear(plainFigures(year), reading));
}

function inYear(writtenYear: string, reading: DateReading): Candidate[] {
  const { order, month, day } = reading;
  // A spreadsheet gives "June 23" a year of its own, and may even make it 1 June 2023.
  // The weekday gives that away, except on the days that share theirs with the 1st.
  const hasAnotherYear = !writtenYear.endsWith(reading.year);
  if (hasAnotherYear && day === 1 && /(08|15|22|29)$/.test(reading.year)) return [];
  const isFarFetched = order === 'yearFirst' || hasAnotherYear;

  return yearsMeantBy(writtenYear).flatMap((year) => {
    const date = calendarDate(year, month, day);
    return date === null ? [] : [{ order, date, month, day, isFarFetched }];
  });
}

function yearsMeantBy(written: string): number[] {
  const year = Number(written);
  if (written.length !== 2) return [year];
  // Every spreadsheet puts 00 to 29 in this century. They differ on 30 to 49.
  if (year < 30) return [2000 + year];
  return year < 50 ? [2000 + year, 1900 + year] : [1900 + year, 2000 + year];
}

/** Daylio repeats each date in words, "June 22" and "Saturday", which cannot be mixed up. */
function createWitness(cells: Cells): (candidate: Candidate) => boolean {
  const weekdays = weekdaysNamed(cells.weekday);
  const namedDays = dateReadingsOf(cells.date).filter(({ order, year }) => !order && year === '');
  if (weekdays.length === 0 && namedDays.length === 0) return () => false;

  return ({ date, month, day }) => {
    const weekday = new Date(`${date}T00:00:00Z`).getUTCDay();
    if (weekdays.length > 0 && !weekdays.includes(weekday)) return false;
    if (namedDays.length === 0) return true;
    return namedDays.some((named) => named.month === month && named.day === day);
  };
}
