import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { Problem, Report } from './imported.ts';

export const UNREADABLE_RECORD = 'It was left out, because it is damaged or incomplete.';
export const UNREADABLE_DATE = 'It was left out, because its date is missing or can’t be read.';
export const UNREADABLE_TIME = 'It was kept without a time of day, because its time can’t be read.';

/** The date is part of the place, since that is how a member finds an entry in the other app. */
export function entryReporter(problems: Problem[], entry: string, date: string | null): Report {
  return (reason) => {
    const place = date === null ? entry : `${entry} from ${format(parseISO(date), 'd MMMM yyyy')}`;
    problems.push({ place, reason });
  };
}

/** Other apps name a file by its checksum, whose start is enough to find it by. */
export function shortName(fileName: string): string {
  return fileName.replace(/^([0-9a-f]{8})[0-9a-f]{24}\b\.?/i, '$1…');
}
