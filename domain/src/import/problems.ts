import type { Problem, Report } from './imported.ts';

export const UNREADABLE_RECORD = 'It was left out, because it is damaged or incomplete.';
export const UNREADABLE_DATE = 'It was left out, because its date is missing or can’t be read.';
export const UNREADABLE_TIME = 'It was kept without a time of day, because its time can’t be read.';

/** The date is part of the place, since that is how a member finds an entry in the other app. */
export function entryReporter(problems: Problem[], entry: string, date: string | null): Report {
  const place = date === null ? entry : `${entry} (${date})`;
  return (reason) => problems.push({ place, reason });
}
