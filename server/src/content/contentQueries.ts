import type { CatalogueResponse, PublishedModule } from '@self-care/domain/api/content';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';

export type Catalogue = Extract<CatalogueResponse, { status: 'ok' }>;

const UNCHANGED: CatalogueResponse = { status: 'unchanged' };

/** Makes publishers take turns. Members go on reading the old library meanwhile. */
export async function lockLibrary(tx: Database): Promise<void> {
  await sql`lock table catalogue in exclusive mode`.execute(tx);
}

export async function replaceLibrary(
  tx: Database,
  catalogue: Catalogue,
  modules: PublishedModule[],
): Promise<void> {
  await tx.deleteFrom('modules').execute();
  await tx
    .insertInto('modules')
    .values(modules.map((module) => ({ id: module.id, json: JSON.stringify(module) })))
    .execute();

  await tx.deleteFrom('catalogue').execute();
  await tx
    .insertInto('catalogue')
    .values({ revision: catalogue.revision, json: JSON.stringify(catalogue) })
    .execute();
}

/** For a phone that is up to date, PostgreSQL never reads the catalogue itself. */
export async function readCatalogueJson(
  db: Database,
  knownRevision = '',
): Promise<string | undefined> {
  const { rows } = await sql<{ json: string }>`
    select
      case revision when ${knownRevision} then ${JSON.stringify(UNCHANGED)} else json end as json
    from catalogue
  `.execute(db);
  return rows[0]?.json;
}

export async function readModuleJson(db: Database, id: string): Promise<string | undefined> {
  const row = await db.selectFrom('modules').select('json').where('id', '=', id).executeTakeFirst();
  return row?.json;
}
