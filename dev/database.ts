import { userInfo } from 'node:os';
import { DatabaseError, escapeIdentifier } from 'pg';
import { migrate } from '../server/src/db/migrate.ts';
import { devDatabaseUrl, queryOnce, siblingUrl } from './localPostgres.ts';
import { logErrors } from './logErrors.ts';

const NO_SUCH_DATABASE = '3D000';

/** One sentence that says what to do about a failure to reach or create the database. */
function adviceFor(error: unknown): string {
  const reason = error instanceof Error ? error.message : '';
  // Asked for a password that it lacks, pg gives up before the server can refuse it.
  const wasRefused = error instanceof DatabaseError || reason.includes('password');

  if (process.env.DATABASE_URL) {
    if (wasRefused) return `PostgreSQL refused DATABASE_URL (${reason}).`;
    return 'No PostgreSQL server answers at DATABASE_URL: start it, or correct the address.';
  }

  const createRole = `sudo -u postgres createuser --createdb ${userInfo().username}`;
  if (wasRefused)
    return `PostgreSQL refused (${reason}): run \`${createRole}\`, or set DATABASE_URL.`;
  return 'No PostgreSQL server answers on this machine: start one, or set DATABASE_URL.';
}

async function createIfMissing(url: string): Promise<void> {
  try {
    await queryOnce(url, 'select 1');
  } catch (error) {
    const isMissing = error instanceof DatabaseError && error.code === NO_SUCH_DATABASE;
    if (!isMissing) throw error;

    const name = decodeURIComponent(new URL(url).pathname.slice(1));
    await queryOnce(siblingUrl(url, 'postgres'), `create database ${escapeIdentifier(name)}`);
  }
}

/** Creates the database if it is missing, and migrates it. */
export async function prepareDatabase(url: string): Promise<void> {
  try {
    await createIfMissing(url);
  } catch (cause) {
    throw new Error(adviceFor(cause), { cause });
  }
  await migrate(url, logErrors);
}

export async function prepareDevDatabase(): Promise<string> {
  const url = devDatabaseUrl();
  await prepareDatabase(url);
  return url;
}
