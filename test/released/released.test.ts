// Each folder beside this file holds what one release stored for the member that `livedInPhone`
// makes: the phone's database, keychain and files, a `pg_dump --inserts` of the server's public
// schema, an export, and in `expected.json` what all of those must read as. The keys and the
// phrase protect nothing else.
import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { describe, expect, onTestFinished, test } from 'vitest';
import { queryOnce } from '../../dev/localPostgres';
import { logErrors } from '../../dev/logErrors';
import { findRecord } from '../../app/src/db/readRecords';
import { readBringUp } from '../../app/src/features/brief/briefStorage';
import { enterPhrase } from '../../app/src/features/vault/keys/recovery';
import { vaultOf } from '../../app/src/features/vault/vault';
import { openDatabase as openServerDatabase } from '../../server/src/db/database';
import { migrate } from '../../server/src/db/migrate';
import { buildTestServer } from '../server/buildTestServer';
import {
  cloneDatabase,
  databaseUrlOf,
  dropDatabase,
  newDatabaseName,
} from '../server/testDatabases';
import { createPhone } from '../support/createPhone';
import { phoneWithJourney } from '../support/livedInPhone';
import { openDatabase } from '../support/openDatabase';
import { entriesOn, importInto } from '../support/transfer';
import { bodiesOn } from '../support/twoPhones';
import { temporaryFolder } from '../server/temporaryFolder';
import { readRecord } from '@self-care/domain/sync/readRecord';

describe.each(['1.0.0'])('what release %s stored', (release) => {
  const pathOf = (name) => join(import.meta.dirname, release, name);
  const readJson = (name) => JSON.parse(readFileSync(pathOf(name), 'utf8'));
  const { email, userId, phrase, keychain, files } = readJson('phone.json');
  const expected = readJson('expected.json');

  async function upgradedPhone() {
    const copy = join(temporaryFolder(), 'phone.db');
    copyFileSync(pathOf('phone.db'), copy);
    const { db } = await openDatabase(new DatabaseSync(copy));

    const phone = createPhone();
    for (const [name, value] of Object.entries(keychain))
      await phone.secureStore.write(name, value);
    for (const [path, base64] of Object.entries(files))
      await phone.files.write(path, Buffer.from(base64, 'base64'));
    return { ...phone, db, vault: vaultOf(phone, { id: userId, db }) };
  }

  async function upgradedServer() {
    const name = newDatabaseName();
    await cloneDatabase('template0', name);
    const db = openServerDatabase(databaseUrlOf(name), logErrors);
    onTestFinished(() => db.destroy().then(() => dropDatabase(name)));
    await queryOnce(databaseUrlOf(name), readFileSync(pathOf('server.sql'), 'utf8'));
    await migrate(databaseUrlOf(name), logErrors);
    return buildTestServer({ db });
  }

  async function phoneFromExport() {
    const phone = await phoneWithJourney();
    await importInto(phone, new Uint8Array(readFileSync(pathOf('export.zip'))));
    return phone;
  }

  test('the phone’s database opens with every record', async () => {
    const { db } = await upgradedPhone();

    const found = await Promise.all(
      expected.records.map(({ collection, id }) => findRecord(db, collection, id)),
    );

    expect(found.map((stored) => readRecord(stored).record)).toMatchObject(expected.records);
  });

  test('the Vault’s envelopes open with the key on the phone', async () => {
    expect(await entriesOn(await upgradedPhone())).toMatchObject(expected.entries);
  });

  test('the Vault’s envelopes open with the recovery phrase alone', async () => {
    const phone = await upgradedPhone();
    phone.secureStore.values.clear();

    await enterPhrase(phone.vault, phrase);

    expect(await entriesOn(phone)).toMatchObject(expected.entries);
  });

  test('the server’s dump gives its member every record', async () => {
    const member = await (await upgradedServer()).signIn(email);

    const { records } = await member.sync();

    expect(records).toEqual(
      expect.arrayContaining(expected.records.map((record) => expect.objectContaining(record))),
    );
  });

  test('the export imports with every Vault entry and file', async () => {
    expect(await entriesOn(await phoneFromExport())).toMatchObject(expected.entries);
  });

  test('the export imports with what never syncs', async () => {
    const phone = await phoneFromExport();

    expect(await readBringUp(phone.db)).toBe(expected.bringUp);
    expect(await phone.db.all('SELECT * FROM reading_places')).toEqual(expected.readingPlaces);
  });

  test.each(['mood_entries', 'messages', 'memory_items', 'safety_contacts', 'safety_plan_items'])(
    'the export imports with its %s',
    async (name) => {
      const phone = await phoneFromExport();

      const bodies = expected.records
        .filter(({ collection }) => collection === name)
        .map(({ body }) => body);
      expect(new Set(await bodiesOn(phone, name))).toEqual(new Set(bodies));
    },
  );
});
