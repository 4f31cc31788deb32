// Makes a folder of module files the whole library: npm run content:publish [-- folder]
import { prepareDevDatabase } from '../dev/database.ts';
import { logErrors } from '../dev/logErrors.ts';
import { publishLibrary } from '../server/src/content/publishLibrary.ts';
import { openDatabase } from '../server/src/db/database.ts';
import { requireTables } from '../server/src/db/requireDatabase.ts';
import { runCommand } from '../server/src/runCommand.ts';
import { LIBRARY_FOLDER, readLibrary } from './content/readLibrary.ts';

await runCommand(async () => {
  const { modules, faults } = readLibrary(process.argv[2] ?? LIBRARY_FOLDER);
  if (faults.length > 0) throw new Error([...faults, 'Nothing was published.'].join('\n'));

  const databaseUrl = process.env.DATABASE_URL?.trim() || (await prepareDevDatabase());
  await using db = openDatabase(databaseUrl, logErrors);
  await requireTables(db);
  const { newOrEditedModules, withdrawnLessons } = await publishLibrary(db, modules);

  const lessons = modules.flatMap((module) => module.lessons);
  console.log(
    `Published. Modules: ${modules.length} (${newOrEditedModules.length} new or edited). Lessons: ${lessons.length}.`,
  );
  if (withdrawnLessons.length > 0) console.log(`Withdrawn: ${withdrawnLessons.join(', ')}.`);
});
