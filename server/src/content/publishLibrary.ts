import { hash } from 'node:crypto';
import type { ModuleSummary, PublishedModule } from '@self-care/domain/api/content';
import type { ContentModule } from '@self-care/domain/content/moduleSchema';
import type { Database } from '../db/database.ts';
import {
  type Catalogue,
  lockLibrary,
  readCatalogueJson,
  replaceLibrary,
} from './contentQueries.ts';

export type Changes = { newOrEditedModules: string[]; withdrawnLessons: string[] };

function revisionOf(content: unknown): string {
  return hash('sha256', JSON.stringify(content)).slice(0, 16);
}

function summaryOf(module: PublishedModule): ModuleSummary {
  const lessons = module.lessons.map(({ id, title, minutes }) => ({ id, title, minutes }));
  return { ...module, lessons };
}

function lessonIdsOf(modules: ModuleSummary[]): Set<string> {
  return new Set(modules.flatMap(({ lessons }) => lessons.map(({ id }) => id)));
}

function changesBetween(before: ModuleSummary[], after: ModuleSummary[]): Changes {
  const oldRevisions = new Set(before.map(({ revision }) => revision));
  const newOrEdited = after.filter(({ revision }) => !oldRevisions.has(revision));
  return {
    newOrEditedModules: newOrEdited.map(({ id }) => id),
    withdrawnLessons: [...lessonIdsOf(before).difference(lessonIdsOf(after))],
  };
}

/** Makes these modules the whole library, in one transaction. */
export function publishLibrary(db: Database, library: ContentModule[]): Promise<Changes> {
  const modules = library
    .map((module) => ({ ...module, revision: revisionOf(module) }))
    .sort((a, b) => (a.id < b.id ? -1 : 1));
  const summaries = modules.map(summaryOf);
  const catalogue: Catalogue = {
    status: 'ok',
    revision: revisionOf(summaries),
    modules: summaries,
  };

  return db.transaction().execute(async (tx) => {
    await lockLibrary(tx);
    const before: Catalogue | null = JSON.parse((await readCatalogueJson(tx)) ?? 'null');
    if (before?.revision !== catalogue.revision) await replaceLibrary(tx, catalogue, modules);
    return changesBetween(before?.modules ?? [], summaries);
  });
}
