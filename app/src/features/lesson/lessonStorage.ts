import type { PublishedModule } from '@self-care/domain/api/content';
import type { Lesson } from '@self-care/domain/content/moduleSchema';
import type { Reader } from '../../db/database';
import { isWithdrawn } from '../library/store/catalogue';
import { findKeptModule } from '../library/store/keptModules';

export type LessonAddress = { moduleId: string; lessonId: string };
export type KeptLesson = { module: PublishedModule; lesson: Lesson };
type Found = ({ status: 'kept' } & KeptLesson) | { status: 'missing' } | { status: 'withdrawn' };

export async function findLesson(
  db: Reader,
  { moduleId, lessonId }: LessonAddress,
): Promise<Found> {
  if (await isWithdrawn(db, moduleId, lessonId)) return { status: 'withdrawn' };
  const module = await findKeptModule(db, moduleId);
  const lesson = module?.lessons.find(({ id }) => id === lessonId);
  return module && lesson ? { status: 'kept', module, lesson } : { status: 'missing' };
}
