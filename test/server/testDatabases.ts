import { randomBytes } from 'node:crypto';
import { prepareDatabase } from '../../dev/database.ts';
import { devDatabaseUrl, queryOnce, siblingUrl } from '../../dev/localPostgres.ts';

/** Several runs can share one PostgreSQL server, so every name is random. */
export function newDatabaseName(prefix = 'self_care_test'): string {
  return `${prefix}_${randomBytes(5).toString('hex')}`;
}

export function databaseUrlOf(name: string): string {
  return siblingUrl(devDatabaseUrl(), name);
}

function administer<Row extends object>(statement: string): Promise<Row[]> {
  return queryOnce<Row>(databaseUrlOf('postgres'), statement);
}

export async function createMigratedDatabase(name: string): Promise<void> {
  try {
    await prepareDatabase(databaseUrlOf(name));
  } catch (error) {
    // A broken migration leaves a database behind. With no server, the first error says more.
    await Promise.allSettled([dropDatabase(name)]);
    throw error;
  }
}

export async function cloneDatabase(template: string, name: string): Promise<void> {
  await administer(`create database ${name} template ${template}`);
}

export async function dropDatabase(name: string): Promise<void> {
  await administer(`drop database if exists ${name} with (force)`);
}

export async function listDatabases(prefix: string): Promise<string[]> {
  const rows = await administer<{ datname: string }>('select datname from pg_database');
  return rows.map((row) => row.datname).filter((name) => name.startsWith(prefix));
}
