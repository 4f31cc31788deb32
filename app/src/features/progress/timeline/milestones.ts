import { describeShift } from '../../compass/history/movement';
import type { CompassWeek } from '../../compass/snapshotStorage';
import type { StoredCompletion } from '../../moments/momentStorage';
import { findMoment } from '../../moments/practices/allMoments';
import type { FinishedLesson } from '../progressStorage';
import type { MonthRecords } from '../readMonth';
import type { Streak } from '../streaks';

/** `instant` orders the milestones of one day. */
export type Milestone = { id: string; localDate: string; instant: string; text: string } & (
  | { kind: 'lesson'; record: FinishedLesson }
  | { kind: 'moment'; record: StoredCompletion }
  | { kind: 'compass'; record: CompassWeek }
  | { kind: 'streak' }
);

function ofLesson(record: FinishedLesson): Milestone {
  const { id, localDate, completedAt, body } = record;
  return { kind: 'lesson', id, localDate, instant: completedAt, text: body.title, record };
}

function ofCompletion(record: StoredCompletion): Milestone {
  const { momentId, localDate, completedAt } = record.body;
  const text = findMoment(momentId)?.title ?? 'A short practice';
  return { kind: 'moment', id: record.id, localDate, instant: completedAt, text, record };
}

function ofWeek(record: CompassWeek, before: CompassWeek | null): Milestone {
  const { localDate, createdAt } = record.body;
  const text = describeShift(record.placed, before?.placed ?? []);
  return { kind: 'compass', id: record.id, localDate, instant: createdAt, text, record };
}

function ofStreak({ localDate, name }: Streak): Milestone {
  return { kind: 'streak', id: `streak ${localDate}`, localDate, instant: '', text: name };
}

function isEarlier(a: Milestone, b: Milestone): boolean {
  return a.localDate + a.instant < b.localDate + b.instant;
}

/** Newest first. `weekBefore` is the last check-in before this month's. */
export function milestonesOf(records: MonthRecords, weekBefore: CompassWeek | null): Milestone[] {
  const { lessons, completions, weeks, streaks } = records;
  return [
    ...lessons.map(ofLesson),
    ...completions.map(ofCompletion),
    ...weeks.map((week, index) => ofWeek(week, weeks[index - 1] ?? weekBefore)),
    ...streaks.map(ofStreak),
  ].sort((a, b) => (isEarlier(a, b) ? 1 : -1));
}
