import { FIRST_CURSOR } from '@self-care/domain/api/sync';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildTestServer } from '../../../test/server/buildTestServer.ts';
import { openTestDatabase } from '../../../test/server/openTestDatabase.ts';
import { aMood, moods, PHONE, TABLET } from '../../../test/server/records.ts';

const db = await openTestDatabase();
let member;

beforeEach(async () => {
  const server = await buildTestServer({ db });
  member = await server.signIn();
});

test('new records come back in the same answer, in the order they were pushed', async () => {
  const records = moods(20);

  expect((await member.sync(records)).records).toEqual(records);
});

test('a newer version takes the stored one’s place', async () => {
  const edit = aMood({ id: 'monday', version: { [PHONE]: 1, [TABLET]: 1 }, note: 'Better now' });
  const { cursor } = await member.sync([aMood({ id: 'monday' })]);

  expect((await member.sync([edit], cursor)).records).toEqual([edit]);
  expect((await member.sync()).records).toEqual([edit]);
});

test('a deletion is kept as a record with no body', async () => {
  const deletion = aMood({ id: 'monday', version: { [PHONE]: 2 }, body: null });
  await member.sync([aMood({ id: 'monday' })]);

  await member.sync([deletion]);

  expect((await member.sync()).records).toEqual([deletion]);
});

test('a late copy of a deleted record does not bring it back', async () => {
  const deletion = aMood({ id: 'monday', version: { [PHONE]: 2 }, body: null });
  await member.sync([deletion]);

  expect((await member.sync([aMood({ id: 'monday' })])).records).toEqual([deletion]);
});

test('a push that is repeated after a lost answer gets that same answer', async () => {
  const records = moods(3);

  const lostAnswer = await member.sync(records);

  expect(await member.sync(records)).toEqual(lostAnswer);
});

test('two collections can use the same id', async () => {
  const records = [aMood({ id: 'one' }), aMood({ id: 'one', collection: 'messages', body: null })];

  expect((await member.sync(records)).records).toEqual(records);
});

describe.each([
  ['the same', { [PHONE]: 2 }],
  ['an older', { [PHONE]: 1 }],
  ['a conflicting', { [PHONE]: 1, [TABLET]: 1 }],
])('a change with %s version', (_order, version) => {
  const stored = aMood({ id: 'monday', version: { [PHONE]: 2 }, note: 'Stored' });
  const change = aMood({ id: 'monday', version, note: 'Pushed' });

  test('is answered with the stored record, though the cursor has passed it', async () => {
    const { cursor } = await member.sync([stored]);

    expect((await member.sync([change], cursor)).records).toEqual([stored]);
  });

  test('troubles no other phone when the stored record is still to be pulled', async () => {
    const { cursor: otherCursor } = await member.sync([stored]);

    expect((await member.sync([change])).records).toEqual([stored]);
    expect((await member.sync([], otherCursor)).records).toEqual([]);
  });
});

test('a push of old and new records gets all of them back, and no others', async () => {
  const [first, untouched, third, added] = moods(4);
  const { cursor } = await member.sync([first, untouched, third]);

  const { records } = await member.sync([first, third, added], cursor);

  expect(records).toEqual([first, third, added]);
});

test('of many conflicting first saves at once, every phone hears of the same winner', async () => {
  const saves = [...'01234567'].map((digit) =>
    aMood({ id: 'monday', version: { [digit.repeat(16)]: 1 } }),
  );

  const answers = await Promise.all(saves.map((save) => member.sync([save])));

  const { records: winner } = await member.sync();
  expect(answers.map(({ records }) => records)).toEqual(saves.map(() => winner));
});

test('a phone that pulls while many others push misses nothing', async () => {
  const records = moods(60);
  const pulled = [];
  let cursor = FIRST_CURSOR;
  async function pull() {
    const page = await member.sync([], cursor);
    pulled.push(...page.records);
    cursor = page.cursor;
  }

  for (let start = 0; start < records.length; start += 6) {
    const pushes = records.slice(start, start + 6).map((record) => member.sync([record]));
    await Promise.all([...pushes, Promise.race(pushes).then(pull)]);
  }
  await pull();

  expect(pulled.map(({ id }) => id).sort()).toEqual(records.map(({ id }) => id).sort());
});
