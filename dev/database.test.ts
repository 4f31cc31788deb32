import { userInfo } from 'node:os';
import { Client } from 'pg';
import { expect, test, vi } from 'vitest';
import { reserveDatabaseName } from '../test/server/openTestDatabase.ts';
import { databaseUrlOf } from '../test/server/testDatabases.ts';
import { prepareDevDatabase } from './database.ts';
import { devDatabaseUrl, queryOnce } from './localPostgres.ts';

test('with no settings, not even USER, it is self_care_dev as the current user', () => {
  vi.stubEnv('DATABASE_URL', undefined);
  vi.stubEnv('USER', undefined);

  const { user, database } = new Client(devDatabaseUrl());

  expect([user, database]).toEqual([userInfo().username, 'self_care_dev']);
});

test('a missing database is created and migrated', async () => {
  vi.stubEnv('DATABASE_URL', databaseUrlOf(reserveDatabaseName()));

  const url = await prepareDevDatabase();

  expect(url).toBe(process.env.DATABASE_URL);
  expect(await queryOnce(url, 'select * from records')).toEqual([]);
});

test('an existing database keeps what it holds', async () => {
  vi.stubEnv('DATABASE_URL', databaseUrlOf(reserveDatabaseName()));
  await queryOnce(await prepareDevDatabase(), 'create table kept as select 1 as value');

  const url = await prepareDevDatabase();

  expect(await queryOnce(url, 'select * from kept')).toEqual([{ value: 1 }]);
});

test('when PostgreSQL refuses, it passes on the reason', async () => {
  const name = reserveDatabaseName();
  await queryOnce(databaseUrlOf('postgres'), `create database ${name} allow_connections false`);
  vi.stubEnv('DATABASE_URL', databaseUrlOf(name));

  await expect(prepareDevDatabase()).rejects.toThrow(new RegExp(`^PostgreSQL refused .*${name}`));
});
