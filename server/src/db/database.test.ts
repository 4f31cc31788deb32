import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { queryOnce } from '../../../dev/localPostgres.ts';
import { createTestDatabase } from '../../../test/server/openTestDatabase.ts';
import { openDatabase } from './database.ts';

const url = await createTestDatabase();

function open() {
  const logLines = [];
  const db = openDatabase(url, (line) => logLines.push(line));
  onTestFinished(() => db.destroy());

  async function cutConnections() {
    const cutOthers = `
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and usename = user and pid <> pg_backend_pid()
    `;
    await queryOnce(url, cutOthers);
    await expect.poll(() => logLines[0]).toMatchObject({ during: 'database connection' });
  }
  return { db, cutConnections };
}

async function select(db, expression) {
  const { rows } = await sql`select ${expression} as value`.execute(db);
  return rows[0].value;
}

test('a connection lost while idle is replaced', async () => {
  const { db, cutConnections } = open();
  await select(db, sql`1`);

  await cutConnections();

  expect(await select(db, sql`1`)).toBe(1);
});

test('a connection lost inside a transaction fails only that transaction', async () => {
  const { db, cutConnections } = open();

  await expect(db.transaction().execute(cutConnections)).rejects.toThrow(/connection|rollback/i);

  expect(await select(db, sql`1`)).toBe(1);
});

test('a bigint is read as a number', async () => {
  expect(await select(open().db, sql`5000000000::bigint`)).toBe(5_000_000_000);
});

test('a date is read as it was written', async () => {
  expect(await select(open().db, sql`'2027-01-10'::date`)).toBe('2027-01-10');
});
