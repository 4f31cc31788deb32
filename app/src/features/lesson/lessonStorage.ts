import type { PublishedModule } from '@self-care/domain/api/content';
import type { Lesson } from '@self-care/domain/content/moduleSchema';
import type { Database, Reader } from '../../db/database';
import { findProgress } from '../journey/progressStorage';
import { isWithdrawn, listOtherModules, type ModuleName } from '../library/store/catalogue';
import { findKeptModule } from '../library/store/keptModules';
import { modulesNamedIn } from './namedModules';

export type LessonAddress = { moduleId: string; lessonId: string };
export type KeptLesson = {
  module: PublishedModule;
  lesson: Lesson;
  /** For each block, the other modules that it names. */
  links: ModuleName[][];
  /** Where to resume, as a share of the page's length, which outlasts a new text size. */
  place: number;
};
type Found = ({ status: 'kept' } & KeptLesson) | { status: 'missing' } | { status: 'withdrawn' };

/** A finished lesson opens at the top. */
async function readPlace(db: Reader, lessonId: string): Promise<number> {
  if ((await findProgress(db, lessonId))?.body.completed) return 0;
  const [row] = await db.all<{ share: number }>(
    'SELECT share FROM reading_places WHERE lesson_id = ?',
    [lessonId],
  );
  return row?.share ?? 0;
}

export function savePlace(db: Database, lessonId: string, place: number): Promise<void> {
  return db.transaction(
    (tx) => tx.run('REPLACE INTO reading_places VALUES (?, ?)', [lessonId, place]),
    'background',
  );
}

export async function findLesson(
  db: Reader,
  { moduleId, lessonId }: LessonAddress,
): Promise<Found> {
  if (await isWithdrawn(db, moduleId, lessonId)) return { status: 'withdrawn' };
  const module = await findKeptModule(db, moduleId);
  const lesson = module?.lessons.find(({ id }) => id === lessonId);
  if (!module || !lesson) return { status: 'missing' };

  const others = await listOtherModules(db, moduleId);
  const links = lesson.blocks.map((block) => modulesNamedIn(block, others));
  return { status: 'kept', module, lesson, links, place: await readPlace(db, lessonId) };
}
