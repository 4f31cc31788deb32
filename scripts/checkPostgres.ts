// Runs before the tests, whose runners would bury this one sentence under a stack trace.
import { requirePostgres } from '../dev/database.ts';
import { runCommand } from '../server/src/runCommand.ts';

await runCommand(requirePostgres);
