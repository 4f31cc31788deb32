import { localDateOf } from '@self-care/domain/localTime';
import type { LessonProgress } from '@self-care/domain/records/lessonProgress';
import { derivedId } from '@self-care/domain/sync/derivedId';
import type { Database, Reader, Transaction } from '../../db/database';
import { readIdSecret } from '../../db/idSecret';
import { listRecords, type Stored } from '../../db/readRecords';
import { saveRecord } from '../../db/writeRecords';
import { revisePlan } from './plan/planStorage';

export type LessonFacts = Omit<LessonProgress, 'completed'>;

export async function findProgress(
  db: Reader,
  lessonId: string,
): Promise<Stored<'lesson_progress'> | null> {
  const clauses = 'WHERE lesson_id = ? ORDER BY completed_on DESC LIMIT 1';
  const [progress] = await listRecords(db, 'lesson_progress', clauses, [lessonId]);
  return progress ?? null;
}

/** Without the secret, anyone could undo an id by trying each lesson in the library. */
export function progressIdOf(idSecret: string, lessonId: string): string {
  return derivedId(idSecret, 'lesson_progress', lessonId);
}

async function saveProgress(tx: Transaction, progress: LessonProgress): Promise<void> {
  const idSecret = await readIdSecret(tx);
  await saveRecord(tx, 'lesson_progress', progressIdOf(idSecret, progress.lessonId), progress);
}

export function startLesson(db: Database, lesson: LessonFacts): Promise<void> {
  return db.transaction(async (tx) => {
    if (await findProgress(tx, lesson.lessonId)) return;
    await saveProgress(tx, { ...lesson, completed: null });
  });
}

/** A lesson keeps the day on which it was first finished. */
export function completeLesson(db: Database, lesson: LessonFacts, now: Date): Promise<void> {
  return db.transaction(async (tx) => {
    if ((await findProgress(tx, lesson.lessonId))?.body.completed) return;
    const completed = { completedAt: now.toISOString(), localDate: localDateOf(now) };
    await saveProgress(tx, { ...lesson, completed });
    await revisePlan(tx, now);
  });
}
