import { expect, test } from 'vitest';
import {
  createTestDatabase,
  openOwnDatabase,
  reserveDatabaseName,
} from '../../../test/server/openTestDatabase.ts';
import { startDeadService } from '../../../test/server/startDeadService.ts';
import { databaseUrlOf } from '../../../test/server/testDatabases.ts';
import { requireConnection, requireTables } from './requireDatabase.ts';

test('when nothing answers, the operator is told which setting to look at', async () => {
  const db = await openOwnDatabase(`postgresql://me@${await startDeadService()}/self_care`);

  await expect(requireConnection(db)).rejects.toThrow(
    'No PostgreSQL server answers at DATABASE_URL',
  );
});

test('when PostgreSQL refuses, its reason is passed on', async () => {
  const name = reserveDatabaseName();
  const db = await openOwnDatabase(databaseUrlOf(name));

  await expect(requireConnection(db)).rejects.toThrow(new RegExp(`^PostgreSQL refused .*${name}`));
});

test('a password that breaks the address is named as the cause', async () => {
  const db = await openOwnDatabase(`postgresql://me:se/cret@${await startDeadService()}/self_care`);

  await expect(requireConnection(db)).rejects.toThrow('with its password percent-encoded');
});

test('on a database that no server has set up, a command says what to do', async () => {
  const db = await openOwnDatabase(await createTestDatabase('template0'));

  await expect(requireTables(db)).rejects.toThrow('Start the server once first.');
});
