import { beforeEach, expect, test } from 'vitest';
import { buildTestServer } from '../../../test/server/buildTestServer.ts';
import { openTestDatabase } from '../../../test/server/openTestDatabase.ts';
import { aMood, resaved } from '../../../test/server/records.ts';

const db = await openTestDatabase();
let server;
let member;
let mood;
let cursorPastMood;

beforeEach(async () => {
  server = await buildTestServer({ db });
  member = await server.signIn();
  mood = aMood();
  cursorPastMood = (await member.sync([mood])).cursor;
});

function changeRow(change) {
  return db.updateTable('records').set(change).where('id', '=', mood.id).execute();
}

async function pullAll(puller, cursor?) {
  const page = await puller.sync([], cursor);
  if (!page.hasMore) return page;
  const rest = await pullAll(puller, page.cursor);
  return {
    cursor: rest.cursor,
    records: [...page.records, ...rest.records],
    damaged: [...page.damaged, ...rest.damaged],
  };
}

test.each([
  ['overwritten', { sealed: Buffer.alloc(200) }],
  ['emptied', { sealed: Buffer.alloc(0) }],
])('a row that was %s is named, and the rest come', async (_how, change) => {
  const later = aMood();
  await member.sync([later]);
  await changeRow(change);

  expect(await pullAll(member)).toMatchObject({
    records: [later],
    damaged: [{ collection: mood.collection, id: mood.id, version: mood.version }],
  });
});

test.each([{ id: 'not an id!' }, { collection: 'messages' }])(
  'a row moved to %j does not open',
  async (move) => {
    await changeRow(move);

    expect(await pullAll(member)).toMatchObject({ records: [], damaged: [move] });
  },
);

test('a row that ends up under another member does not open', async () => {
  const stranger = await server.signIn();
  await changeRow({ user_id: stranger.userId });

  expect(await pullAll(stranger)).toMatchObject({ records: [], damaged: [{ id: mood.id }] });
});

test('a row whose version is damaged too is still named', async () => {
  await changeRow({ sealed: Buffer.alloc(200), version: '[]' });

  expect((await pullAll(member)).damaged).toMatchObject([{ id: mood.id, version: null }]);
});

test('the log says that a record is damaged', async () => {
  await changeRow({ sealed: Buffer.alloc(200) });

  await member.sync();

  expect(server.logLines).toContainEqual(expect.objectContaining({ code: 'RECORD_DAMAGED' }));
});

test('a phone that had pulled past the row hears of it once another has found it', async () => {
  await changeRow({ sealed: Buffer.alloc(200) });

  await member.sync();

  expect((await pullAll(member, cursorPastMood)).damaged).toMatchObject([{ id: mood.id }]);
});

test('a phone does not hear of it again when one more finds it', async () => {
  await changeRow({ sealed: Buffer.alloc(200) });
  const { cursor } = await pullAll(member);

  await pullAll(member);

  expect((await pullAll(member, cursor)).damaged).toEqual([]);
});

test('a row that has been given back refuses an older version again', async () => {
  const edited = resaved(mood, { ...mood.body, note: 'Edited' });
  await changeRow({ sealed: Buffer.alloc(200) });
  await pullAll(member);
  await member.sync([edited]);

  expect((await member.sync([mood])).records).toEqual([edited]);
});
