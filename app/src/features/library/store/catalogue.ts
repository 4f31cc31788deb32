import type { ModuleSummary } from '@self-care/domain/api/content';
import { fetchCatalogue } from '../../../api/contentApi';
import type { Reader, Transaction } from '../../../db/database';
import { phoneState } from '../../../db/phoneState';
import type { OpenedMember } from '../../../member';
import { searchTextOf } from './searchWords';

const catalogueRevision = phoneState<string>('catalogueRevision');

/** One statement for all rows, since each statement is a trip to the phone's native side. */
async function replaceRows(tx: Transaction, table: string, rows: object[]): Promise<void> {
  await tx.run(`DELETE FROM ${table}`);
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  const values = columns.map((column) => `value ->> '${column}'`);
  await tx.run(
    `INSERT INTO ${table} (${columns.join()}) SELECT ${values.join()} FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

function moduleRowOf(module: ModuleSummary): object {
  const { id, revision, framework, level, title, concerns, topics, summary } = module;
  return {
    id,
    revision,
    framework,
    level,
    title,
    title_words: searchTextOf(title),
    subject_words: searchTextOf([framework, ...concerns, ...topics].join(' ')),
    concerns,
    topics,
    summary,
  };
}

function lessonRowsOf(module: ModuleSummary): object[] {
  return module.lessons.map(({ id, title, minutes }, position) => ({
    id,
    module_id: module.id,
    position,
    title,
    title_words: searchTextOf(title),
    minutes,
  }));
}

export async function replaceCatalogue(
  tx: Transaction,
  { revision, modules }: { revision: string; modules: ModuleSummary[] },
): Promise<void> {
  await replaceRows(tx, 'catalogue_modules', modules.map(moduleRowOf));
  await replaceRows(tx, 'catalogue_lessons', modules.flatMap(lessonRowsOf));
  await catalogueRevision.write(tx, revision);
}

export async function refreshCatalogue({ db, api }: OpenedMember): Promise<void> {
  const answer = await fetchCatalogue(api, await catalogueRevision.read(db));
  if (answer.status === 'unchanged') return;
  await db.transaction((tx) => replaceCatalogue(tx, answer), 'background');
}

export async function hasCatalogue(db: Reader): Promise<boolean> {
  return (await catalogueRevision.read(db)) !== null;
}

export type ModuleName = Pick<ModuleSummary, 'id' | 'title'>;

export function listOtherModules(db: Reader, moduleId: string): Promise<ModuleName[]> {
  return db.all('SELECT id, title FROM catalogue_modules WHERE id <> ?', [moduleId]);
}

export async function isWithdrawn(
  db: Reader,
  moduleId: string,
  lessonId: string,
): Promise<boolean> {
  const listed = await db.all('SELECT 1 FROM catalogue_lessons WHERE id = ? AND module_id = ?', [
    lessonId,
    moduleId,
  ]);
  return listed.length === 0 && hasCatalogue(db);
}
