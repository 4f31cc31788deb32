import type { Framework } from '@self-care/domain/content/moduleSchema';
import type { Reader } from '../../../db/database';
import { searchWordsOf } from './searchWords';

export const MAX_MATCHES = 100;
/** No title is longer, and a pasted page must not become a thousand conditions. */
const MAX_WORDS = 20;

export type Match = {
  moduleId: string;
  moduleTitle: string;
  framework: Framework;
  /** Null where the match is the module itself. */
  lessonId: string | null;
  title: string;
};

/** Modules by title come first, then lessons by title, then modules on that subject. */
export async function searchLibrary(db: Reader, typed: string): Promise<Match[]> {
  const words = searchWordsOf(typed).slice(0, MAX_WORDS);
  if (words.length === 0) return [];
  const allWordsIn = (text: string) =>
    words.map((_, index) => `instr(${text}, ?${index + 1})`).join(' AND ');

  return db.all<Match>(
    `SELECT moduleId, moduleTitle, framework, lessonId, title FROM (
       SELECT id AS moduleId, title AS moduleTitle, framework, NULL AS lessonId, title, level,
         iif(${allWordsIn('title_words')}, 1, 3) AS rank
       FROM catalogue_modules WHERE ${allWordsIn('title_words || subject_words')}
       UNION ALL
       SELECT module.id, module.title, framework, lesson.id, lesson.title, level, 2
       FROM catalogue_lessons AS lesson CROSS JOIN catalogue_modules AS module ON module.id = module_id
       WHERE ${allWordsIn('lesson.title_words')}
     ) ORDER BY rank, level, title LIMIT ${MAX_MATCHES}`,
    words.map((word) => ` ${word}`),
  );
}
