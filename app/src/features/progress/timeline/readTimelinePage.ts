import type { Reader } from '../../../db/database';
import { findWeekBefore } from '../../compass/snapshotStorage';
import { describeMonth } from '../describeMonth';
import { daysOf, monthOf } from '../../mood/year/month';
import { findActiveDayBefore } from '../progressStorage';
import { readMonth } from '../readMonth';
import { type Milestone, milestonesOf } from './milestones';

const END_OF_TIME = '9999-12-31';

type MonthHeading = { kind: 'month'; id: string; localDate: string; text: string | null };
export type TimelineRow = MonthHeading | Milestone;

/**
 * A page is the next month back that has anything in it, and is empty once none is left.
 * Paging by count would search years of imported moods for the first fifty milestones.
 */
export async function readTimelinePage(
  db: Reader,
  after: TimelineRow | null,
): Promise<TimelineRow[]> {
  const before = after ? daysOf(monthOf(after.localDate)).from : END_OF_TIME;
  const localDate = await findActiveDayBefore(db, before);
  if (localDate === null) return [];

  const records = await readMonth(db, monthOf(localDate));
  const [firstWeek] = records.weeks;
  const weekBefore = firstWeek ? await findWeekBefore(db, firstWeek.id) : null;
  return [
    { kind: 'month', id: records.month, localDate, text: describeMonth(records) },
    ...milestonesOf(records, weekBefore),
  ];
}
