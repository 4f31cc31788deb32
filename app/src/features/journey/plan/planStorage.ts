import type { Concern } from '@self-care/domain/concerns';
import type { JourneyPlan } from '@self-care/domain/records/journeyPlan';
import type { Database, Reader, Transaction } from '../../../db/database';
import { hasCaughtUp } from '../../../db/hasCaughtUp';
import { findRecord } from '../../../db/readRecords';
import { readSettings, saveSetting } from '../../../db/settings';
import { saveRecord } from '../../../db/writeRecords';
import { hasCatalogue } from '../../library/store/catalogue';
import {
  countWalked,
  type PlannableModule,
  planJourney,
  type Situation,
  stillServes,
} from './planJourney';

/** A member has one plan. */
export const PLAN_ID = 'plan';

type JsonColumn = 'concerns' | 'lessonIds';
type ModuleRow = Omit<PlannableModule, JsonColumn> & Record<JsonColumn, string>;

export async function readSituation(db: Reader, concerns: Concern[]): Promise<Situation> {
  // Level 3 is for particular times, such as a bereavement, so members choose it for themselves.
  const modules = await db.all<ModuleRow>(
    `SELECT id, framework, level, concerns,
       (SELECT json_group_array(id ORDER BY position) FROM catalogue_lessons
        WHERE module_id = module.id) AS lessonIds
     FROM catalogue_modules AS module WHERE level <= 2 ORDER BY level, title_words, id`,
  );
  const finished = await db.all<{ id: string }>(
    'SELECT lesson_id AS id FROM lesson_progress WHERE completed_on IS NOT NULL',
  );
  return {
    modules: modules.map((row) => ({
      ...row,
      concerns: JSON.parse(row.concerns) as Concern[],
      lessonIds: JSON.parse(row.lessonIds) as string[],
    })),
    concerns,
    finished: new Set(finished.map(({ id }) => id)),
  };
}

/** The plan that should replace the stored one, or null where there is nothing to change. */
export async function draftPlan(
  db: Reader,
  now: Date,
  { mustRedraw = false } = {},
): Promise<JourneyPlan | null> {
  const { concerns } = await readSettings(db);
  // Until the first pull ends, another phone's plan or finished lessons may be on their way.
  if (!concerns || !(await hasCaughtUp.read(db)) || !(await hasCatalogue(db))) return null;

  const stored = (await findRecord(db, 'journey_plans', PLAN_ID))?.body;
  const situation = await readSituation(db, concerns);
  if (stored && !mustRedraw && stillServes(stored, situation)) return null;

  const oldPath = stored ? [...stored.earlierSteps, ...stored.steps] : [];
  const path = planJourney(oldPath, situation);
  const hadNothingToAdd =
    path.length === oldPath.length && path.every((step, at) => step === oldPath[at]);
  if (hadNothingToAdd) return null;

  // The map opens on the latest finished step.
  const earlierCount = Math.max(0, countWalked(path, situation.finished) - 1);
  return {
    concerns,
    earlierSteps: path.slice(0, earlierCount),
    steps: path.slice(earlierCount),
    generatedAt: now.toISOString(),
  };
}

/** Makes the first plan, grows a finished one, and mends one that no longer fits. */
export async function revisePlan(tx: Transaction, now: Date): Promise<void> {
  const plan = await draftPlan(tx, now);
  if (plan) await saveRecord(tx, 'journey_plans', PLAN_ID, plan);
}

/** Earlier steps count as finished without a check, so forgetting one needs a new plan. */
export async function reopenStepsOf(tx: Transaction, moduleId: string, now: Date): Promise<void> {
  const stored = await findRecord(tx, 'journey_plans', PLAN_ID);
  const mustRedraw = stored?.body.earlierSteps.some((step) => step.moduleId === moduleId);
  const plan = await draftPlan(tx, now, { mustRedraw });
  if (plan) await saveRecord(tx, 'journey_plans', PLAN_ID, plan);
}

export function changeConcerns(db: Database, concerns: Concern[], now: Date): Promise<void> {
  return db.transaction(async (tx) => {
    await saveSetting(tx, { name: 'concerns', value: concerns });
    await revisePlan(tx, now);
  });
}
