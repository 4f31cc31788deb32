import type { Framework } from '@self-care/domain/content/moduleSchema';
import type { Reader } from '../../../db/database';
import { PAGE_SIZE } from '../../../db/readRecords';

export type Shelf = { framework?: Framework; topic?: string; isKept?: true };

export type ListedModule = {
  id: string;
  framework: Framework;
  level: number;
  title: string;
  titleWords: string;
  summary: string;
  lessonCount: number;
  finishedCount: number;
  minutes: number;
  isKept: 0 | 1;
};

export type ListedLesson = {
  id: string;
  title: string;
  minutes: number;
  isStarted: 0 | 1;
  isFinished: 0 | 1;
};

const IS_KEPT = 'EXISTS (SELECT 1 FROM kept_modules WHERE id = module.id)';
const IS_FINISHED = `EXISTS (
  SELECT 1 FROM lesson_progress WHERE lesson_id = lesson.id AND completed_on IS NOT NULL)`;
const ITS_LESSONS = 'FROM catalogue_lessons AS lesson WHERE module_id = module.id';

const LISTED_MODULES = `
  SELECT id, framework, level, title, title_words AS titleWords, summary, ${IS_KEPT} AS isKept,
    (SELECT count(*) ${ITS_LESSONS}) AS lessonCount,
    (SELECT count(*) ${ITS_LESSONS} AND ${IS_FINISHED}) AS finishedCount,
    (SELECT sum(minutes) ${ITS_LESSONS}) AS minutes
  FROM catalogue_modules AS module`;

const ON_SHELF = `(?1 IS NULL OR framework = ?1)
  AND (?2 IS NULL OR ?2 IN (SELECT value FROM json_each(topics)))
  AND (?3 IS NULL OR ${IS_KEPT})`;

function paramsOf({ framework, topic, isKept }: Shelf): (string | number | null)[] {
  return [framework ?? null, topic ?? null, isKept ? 1 : null];
}

export function listShelfPage(
  db: Reader,
  shelf: Shelf,
  after: ListedModule | null,
): Promise<ListedModule[]> {
  return db.all<ListedModule>(
    `${LISTED_MODULES} WHERE ${ON_SHELF} AND (level, title_words, id) > (?4, ?5, ?6)
     ORDER BY level, title_words, id LIMIT ${PAGE_SIZE}`,
    [...paramsOf(shelf), after?.level ?? 0, after?.titleWords ?? '', after?.id ?? ''],
  );
}

export type ShelfContents = {
  frameworks: { framework: Framework; moduleCount: number }[];
  topics: string[];
};

/** The frameworks and topics that a shelf can be narrowed by. */
export async function readShelfContents(db: Reader, shelf: Shelf): Promise<ShelfContents> {
  const frameworks = await db.all<ShelfContents['frameworks'][number]>(
    `SELECT framework, count(*) AS moduleCount FROM catalogue_modules AS module
     WHERE ${ON_SHELF} GROUP BY framework ORDER BY moduleCount DESC, framework`,
    paramsOf(shelf),
  );
  const topics = await db.all<{ name: string }>(
    `SELECT DISTINCT topic.value AS name FROM catalogue_modules AS module, json_each(topics) AS topic
     WHERE ${ON_SHELF} ORDER BY name`,
    paramsOf(shelf),
  );
  return { frameworks, topics: topics.map(({ name }) => name) };
}

export type ModuleOutline = ListedModule & { lessons: ListedLesson[] };

export async function findModuleOutline(db: Reader, id: string): Promise<ModuleOutline | null> {
  const [module] = await db.all<ListedModule>(`${LISTED_MODULES} WHERE id = ?`, [id]);
  if (!module) return null;
  const lessons = await db.all<ListedLesson>(
    `SELECT id, title, minutes, ${IS_FINISHED} AS isFinished,
       EXISTS (SELECT 1 FROM lesson_progress WHERE lesson_id = lesson.id) AS isStarted
     FROM catalogue_lessons AS lesson WHERE module_id = ? ORDER BY position`,
    [id],
  );
  return { ...module, lessons };
}
