import { Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';
import { errorLine, type Log } from '../log.ts';
import type { Tables } from './tables.ts';

/** The pool, or one transaction on it. */
export type Database = Kysely<Tables>;

const CONNECT_TIMEOUT_MS = 10_000;

// Left alone, pg gives a bigint as a string, and a date as midnight in the server's zone.
const parsers = new TypeOverrides();
parsers.setTypeParser(types.builtins.INT8, Number);
parsers.setTypeParser(types.builtins.DATE, String);

export function openPool(url: string, log: Log, ownParsers?: TypeOverrides): Pool {
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    types: ownParsers,
  });

  // An 'error' event with no listener ends the process. A lost connection always emits one, and
  // if it was idle the pool repeats it. The pool replaces the connection by itself.
  pool.on('connect', (connection) => {
    connection.on('error', (error) => log(errorLine('database connection', error)));
  });
  pool.on('error', () => {});
  return pool;
}

export function openDatabase(url: string, log: Log): Database {
  const pool = openPool(url, log, parsers);
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}
