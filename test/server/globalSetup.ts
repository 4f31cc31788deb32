import type { TestProject } from 'vitest/node';
import {
  createMigratedDatabase,
  dropDatabase,
  listDatabases,
  newDatabaseName,
} from './testDatabases.ts';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabase: string;
  }
}

/** Migrates one template for the run. The run's other databases have its name as their prefix. */
export async function setup(project: TestProject): Promise<() => Promise<void>> {
  const template = newDatabaseName();
  await createMigratedDatabase(template);
  project.provide('templateDatabase', template);

  return async () => {
    for (const name of await listDatabases(template)) await dropDatabase(name);
  };
}
