import { MAX_ENVELOPE_BYTES } from '@self-care/domain/api/sync';
import { beforeEach, expect, test } from 'vitest';
import { buildTestServer } from '../../../test/server/buildTestServer.ts';
import { openTestDatabase } from '../../../test/server/openTestDatabase.ts';
import { aMediaPath, aMood, aVaultEntry, PHONE } from '../../../test/server/records.ts';

const db = await openTestDatabase();
let server;
let member;

beforeEach(async () => {
  server = await buildTestServer({ db });
  member = await server.signIn();
});

test.each([
  ['null', null, 'Invalid record.'],
  ['a bare string', 'junk', 'Invalid record.'],
  ['a NUL in its id', aMood({ id: 'a\0b' }), 'Invalid id.'],
  ['half an emoji in its id', aMood({ id: '\ud83d' }), 'Invalid id.'],
  ['a NUL in its collection', aMood({ collection: 'mood\0', body: null }), 'Unknown collection.'],
  ['a NUL in its version', aMood({ version: { '\0': 1 } }), 'Invalid version.'],
  ['an empty version', aMood({ version: {} }), 'Invalid version.'],
  ['a count past the safe integers', aMood({ version: { [PHONE]: 1e300 } }), 'Invalid version.'],
  ['an over-long note', aMood({ note: 'a'.repeat(281) }), 'Invalid note in mood_entries.'],
])('a bad change (%s) is rejected and blocks no other', async (_kind, change, message) => {
  const [before, after] = [aMood(), aMood()];

  const { records, rejections } = await member.sync([before, change, after]);

  expect(rejections).toEqual([{ index: 1, reason: 'invalid', message }]);
  expect(records).toEqual([before, after]);
});

test('a change that lacks its body is not taken for a deletion', async () => {
  const mood = aMood();
  await member.sync([mood]);

  const answer = await member.sync([{ ...mood, version: { [PHONE]: 2 }, body: undefined }]);

  expect(answer).toMatchObject({ records: [mood], rejections: [{ reason: 'invalid' }] });
});

test.each([
  ['a prototype key', '{"__proto__":{"a":1},"constructor":{"prototype":{"a":1}}}'],
  ['endless nesting', '['.repeat(100_000) + ']'.repeat(100_000)],
])('a body with %s blocks no other record', async (_kind, bodyJson) => {
  const mood = aMood();
  const request = { cursor: { seq: 0, token: null }, changes: [aMood({ body: 'JUNK' }), mood] };

  const response = await server.app.inject({
    method: 'POST',
    url: '/sync',
    headers: { ...member.headers, 'content-type': 'application/json' },
    body: JSON.stringify(request).replace('"JUNK"', bodyJson),
  });

  expect(response.json()).toMatchObject({ records: [mood], rejections: [{ index: 0 }] });
});

test.each([
  ['a NUL', 'before\0after'],
  ['half an emoji', 'cut off \ud83d'],
  ['280 emoji', '🌧'.repeat(280)],
  ['quotes and brackets', `"}],'); drop table records; --\\`],
])('a note with %s comes back as it was written', async (_kind, note) => {
  await member.sync([aMood({ note })]);

  expect((await member.sync()).records[0].body.note).toBe(note);
});

test('of one id sent twice, the first is stored and the second rejected', async () => {
  const first = aMood({ id: 'monday' });
  const second = aMood({ id: 'monday', version: { [PHONE]: 2 } });
  const other = aMood();

  const { records, rejections } = await member.sync([first, second, other]);

  expect(rejections).toMatchObject([{ index: 1, reason: 'repeated' }]);
  expect(records).toEqual([first, other]);
});

test('an envelope may fill its 1 MB, but not pass it', async () => {
  const fitting = aVaultEntry({ envelopeBytes: MAX_ENVELOPE_BYTES });
  const tooLarge = aVaultEntry({ envelopeBytes: MAX_ENVELOPE_BYTES + 1 });

  const { records, rejections } = await member.sync([tooLarge, fitting]);

  expect(rejections).toMatchObject([{ index: 0, reason: 'tooLarge' }]);
  expect(records.map(({ id }) => id)).toEqual([fitting.id]);
});

test('a body over its limit is rejected, though its envelope fits', async () => {
  const mediaPaths = Array(2000).fill(aMediaPath(member.userId));

  const answer = await member.sync([
    aVaultEntry({ envelopeBytes: MAX_ENVELOPE_BYTES, mediaPaths }),
  ]);

  expect(answer.rejections).toMatchObject([{ reason: 'tooLarge' }]);
});
