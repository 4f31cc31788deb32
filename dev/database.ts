import { userInfo } from 'node:os';
import { DatabaseError, escapeIdentifier } from 'pg';
import { explainFailure, reasonRefused } from '../server/src/db/explainFailure.ts';
import { migrate } from '../server/src/db/migrate.ts';
import { devDatabaseUrl, queryOnce, siblingUrl } from './localPostgres.ts';
import { logErrors } from './logErrors.ts';

const NO_SUCH_DATABASE = '3D000';

/** One sentence that says what to do about a failure to reach or create the database. */
function adviceFor(error: unknown): string {
  if (process.env.DATABASE_URL) return explainFailure(error);

  const reason = reasonRefused(error);
  const createRole = `sudo -u postgres createuser --createdb ${userInfo().username}`;
  if (reason) return `PostgreSQL refused (${reason}): run \`${createRole}\`, or set DATABASE_URL.`;
  return 'No PostgreSQL server answers on this machine: start one, or set DATABASE_URL.';
}

function failWithAdvice(cause: unknown): never {
  throw new Error(adviceFor(cause), { cause });
}

export async function requirePostgres(): Promise<void> {
  try {
    await queryOnce(siblingUrl(devDatabaseUrl(), 'postgres'), 'select 1');
  } catch (error) {
    failWithAdvice(error);
  }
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
  await createIfMissing(url).catch(failWithAdvice);
  await migrate(url, logErrors);
}

export async function prepareDevDatabase(): Promise<string> {
  const url = devDatabaseUrl();
  await prepareDatabase(url);
  return url;
}
