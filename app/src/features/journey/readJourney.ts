import type { Step } from '@self-care/domain/records/journeyPlan';
import type { Reader } from '../../db/database';
import { findRecord, PAGE_SIZE } from '../../db/readRecords';
import { PLAN_ID } from './plan/planStorage';
import { reasonFor } from './plan/reasonFor';

export type ShownStep = Step & {
  id: string;
  /** Its place on the whole path, from 1. */
  number: number;
  status: 'done' | 'available' | 'locked';
  isStarted: boolean;
  title: string;
  moduleTitle: string;
  minutes: number;
  reason: string;
};

export type Journey = { steps: ShownStep[]; finishedCount: number; total: number };

type Details = Pick<ShownStep, 'title' | 'moduleTitle' | 'minutes'> & {
  step: string;
  position: number;
  lessonCount: number;
  isStarted: 0 | 1;
  isFinished: 0 | 1;
};

/** A withdrawn lesson that was finished keeps its title. One that was not is left out. */
async function describeSteps(db: Reader, steps: Step[], firstNumber: number): Promise<ShownStep[]> {
  const rows = await db.all<Details>(
    `SELECT step.value AS step, coalesce(lesson.title, progress.body ->> 'title') AS title,
       coalesce(module.title, 'No longer in the Library') AS moduleTitle,
       coalesce(minutes, 0) AS minutes, coalesce(position, 0) AS position,
       (SELECT count(*) FROM catalogue_lessons WHERE module_id = module.id) AS lessonCount,
       progress.id IS NOT NULL AS isStarted, max(completed_on) IS NOT NULL AS isFinished
     FROM json_each(?) AS step
       LEFT JOIN catalogue_lessons AS lesson ON lesson.id = step.value ->> 'lessonId'
       LEFT JOIN catalogue_modules AS module ON module.id = step.value ->> 'moduleId'
       LEFT JOIN lesson_progress AS progress ON lesson_id = step.value ->> 'lessonId'
     GROUP BY step.key HAVING lesson.id IS NOT NULL OR isFinished ORDER BY step.key`,
    [JSON.stringify(steps)],
  );

  const firstOpen = rows.findIndex(({ isFinished }) => !isFinished);
  return rows.map((row, index) => {
    const step = JSON.parse(row.step) as Step;
    const openStatus = index === firstOpen ? 'available' : 'locked';
    return {
      ...step,
      id: step.lessonId,
      number: firstNumber + index,
      status: row.isFinished ? 'done' : openStatus,
      isStarted: Boolean(row.isStarted),
      title: row.title,
      moduleTitle: row.moduleTitle,
      minutes: row.minutes,
      reason: reasonFor(step.concern, row.position, row.lessonCount),
    };
  });
}

/** The latest stretch of the path. Null until the phone has both a plan and the catalogue. */
export async function readJourney(db: Reader): Promise<Journey | null> {
  const [plan] = await db.all<{ steps: string; earlierCount: number }>(
    `SELECT steps, earlier_count AS earlierCount FROM journey_plans
     WHERE id = ? AND EXISTS (SELECT 1 FROM catalogue_modules)`,
    [PLAN_ID],
  );
  if (!plan) return null;

  const steps = await describeSteps(db, JSON.parse(plan.steps) as Step[], plan.earlierCount + 1);
  return {
    steps,
    finishedCount: plan.earlierCount + steps.filter(({ status }) => status === 'done').length,
    total: plan.earlierCount + steps.length,
  };
}

/** A page of the steps that come before the one with this number, latest first. */
export async function listStepsBefore(db: Reader, number: number): Promise<ShownStep[]> {
  const plan = await findRecord(db, 'journey_plans', PLAN_ID);
  const path = plan ? [...plan.body.earlierSteps, ...plan.body.steps] : [];
  const start = Math.max(0, number - 1 - PAGE_SIZE);
  const page = await describeSteps(db, path.slice(start, number - 1), start + 1);
  return page.reverse();
}
