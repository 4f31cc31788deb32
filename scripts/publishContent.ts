// Makes a folder of module files the whole library: npm run content:publish [-- folder]
import type { ContentModule } from '@self-care/domain/content/moduleSchema';
import { DatabaseError } from 'pg';
import { prepareDevDatabase } from '../dev/database.ts';
import { logErrors } from '../dev/logErrors.ts';
import { type Changes, publishLibrary } from '../server/src/content/publishLibrary.ts';
import { openDatabase } from '../server/src/db/database.ts';
import { runCommand } from '../server/src/runCommand.ts';
import { LIBRARY_FOLDER, readLibrary } from './content/readLibrary.ts';

const NO_SUCH_TABLE = '42P01';

async function publishTo(databaseUrl: string, modules: ContentModule[]): Promise<Changes> {
  await using db = openDatabase(databaseUrl, logErrors);
  try {
    return await publishLibrary(db, modules);
  } catch (error) {
    const isNotMigrated = error instanceof DatabaseError && error.code === NO_SUCH_TABLE;
    if (!isNotMigrated) throw error;
    // Only the server migrates its database, since an editor's checkout may be ahead of it.
    throw new Error('The database at DATABASE_URL has no tables yet. Start the server once first.');
  }
}

await runCommand(async () => {
  const { modules, faults } = readLibrary(process.argv[2] ?? LIBRARY_FOLDER);
  if (faults.length > 0) throw new Error([...faults, 'Nothing was published.'].join('\n'));

  const databaseUrl = process.env.DATABASE_URL?.trim() || (await prepareDevDatabase());
  const { newOrEditedModules, withdrawnLessons } = await publishTo(databaseUrl, modules);

  const lessons = modules.flatMap((module) => module.lessons);
  console.log(
    `Published. Modules: ${modules.length} (${newOrEditedModules.length} new or edited). Lessons: ${lessons.length}.`,
  );
  if (withdrawnLessons.length > 0) console.log(`Withdrawn: ${withdrawnLessons.join(', ')}.`);
});
