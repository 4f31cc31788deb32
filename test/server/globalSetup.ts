import { execFileSync } from 'node:child_process';
import type { TestProject } from 'vitest/node';
import { createMigratedDatabase, newDatabaseName } from './testDatabases.ts';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabase: string;
  }
}

/** Migrates one template for the run. The run's other databases have its name as their prefix. */
export async function setup(project: TestProject): Promise<void> {
  const template = newDatabaseName();
  await createMigratedDatabase(template);
  project.provide('templateDatabase', template);

  // Vitest skips its own teardown on Ctrl-C. Nothing can be awaited at exit, hence the process.
  process.once('exit', () => {
    execFileSync(process.execPath, [`${import.meta.dirname}/dropRunDatabases.ts`, template]);
  });
}
