import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client } from 'pg';

/** Debian's, then Homebrew's. A stock install lets a user in by its socket, not by its port. */
const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];
const PORT = 5432;
const CONNECT_TIMEOUT_MS = 5000;

/** DATABASE_URL, or else a database on this machine's PostgreSQL, as the current user. */
export function devDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;

  const socketFolder = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${PORT}`));
  const host = encodeURIComponent(socketFolder ?? '127.0.0.1');
  const user = encodeURIComponent(userInfo().username);
  return `postgresql://${user}@${host}:${PORT}/self_care_dev`;
}

/** The address of another database on the same server. */
export function siblingUrl(url: string, databaseName: string): string {
  const sibling = new URL(url);
  sibling.pathname = databaseName;
  return sibling.href;
}

/** Runs one statement on a connection of its own. */
export async function queryOnce<Row extends object>(url: string, text: string): Promise<Row[]> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  try {
    await client.connect();
    return (await client.query<Row>(text)).rows;
  } finally {
    await client.end();
  }
}
