import { deleteRecord } from '../../db/writeRecords';
import type { Files } from '../../device/files/files';
import type { OpenedMember } from '../../member';
import { removeModule } from '../library/store/keptModules';
import { reopenStepsOf } from './plan/planStorage';

/** A new version may have withdrawn a lesson from the module, or moved one into it. */
const ITS_PROGRESS = `SELECT id, lesson_id AS lessonId FROM lesson_progress
  WHERE body ->> 'moduleId' = ?1
     OR lesson_id IN (SELECT id FROM catalogue_lessons WHERE module_id = ?1)`;

/** Leaves a module as if it had never been opened, but for any answers in the Vault. */
export async function forgetModule(
  member: OpenedMember,
  files: Files,
  moduleId: string,
  now: Date,
): Promise<void> {
  await removeModule(member, files, moduleId);
  await member.db.transaction(async (tx) => {
    const progress = await tx.all<{ id: string; lessonId: string }>(ITS_PROGRESS, [moduleId]);
    for (const { id, lessonId } of progress) {
      await deleteRecord(tx, 'lesson_progress', id);
      await tx.run('DELETE FROM reading_places WHERE lesson_id = ?', [lessonId]);
    }
    await reopenStepsOf(tx, moduleId, now);
  });
}
