import { catalogueResponse, publishedModule } from '@self-care/domain/api/content';
import { beforeEach, expect, test } from 'vitest';
import { buildTestServer } from '../../../test/server/buildTestServer.ts';
import { aModule } from '../../../test/server/modules.ts';
import { openTestDatabase } from '../../../test/server/openTestDatabase.ts';
import { publishLibrary } from './publishLibrary.ts';

const db = await openTestDatabase();
let member;

beforeEach(async () => {
  await publishLibrary(db, [aModule('rest'), aModule('nap')]);
  const server = await buildTestServer({ db });
  member = await server.signIn();
});

async function catalogueAfter(revision) {
  const query = revision ? `?revision=${revision}` : '';
  return catalogueResponse.parse((await member.get(`/content/catalogue${query}`)).json());
}

function rewordedRest() {
  const module = aModule('rest');
  module.lessons[0].blocks[0].text = 'Turn two lamps off.';
  return module;
}

test('the catalogue lists modules and lessons, but no lesson’s text, to any member', async () => {
  const { modules } = (await member.get('/content/catalogue')).json();

  expect(modules[1]).toEqual({
    ...aModule('rest'),
    revision: expect.any(String),
    lessons: [{ id: 'rest-lamp', title: 'One lamp', minutes: 3 }],
  });
});

test('a phone that is up to date is told only that', async () => {
  const { revision } = await catalogueAfter();

  expect(await catalogueAfter(revision)).toEqual({ status: 'unchanged' });
});

test('publishing the same modules in another order troubles no phone', async () => {
  const { revision } = await catalogueAfter();

  await publishLibrary(db, [aModule('nap'), aModule('rest')]);

  expect(await catalogueAfter(revision)).toEqual({ status: 'unchanged' });
});

test('an edit with the same version gives that module, and no other, a new revision', async () => {
  const before = await catalogueAfter();

  await publishLibrary(db, [rewordedRest(), aModule('nap')]);

  const [nap, rest] = (await catalogueAfter(before.revision)).modules;
  expect(nap.revision).toBe(before.modules[0].revision);
  expect(rest.revision).not.toBe(before.modules[1].revision);
});

test('a subscriber gets the newest text, under the catalogue’s revision', async () => {
  await member.buy('trial');
  await publishLibrary(db, [rewordedRest()]);
  const [{ revision }] = (await catalogueAfter()).modules;

  const response = await member.get('/content/modules/rest');

  expect(publishedModule.parse(response.json())).toEqual({ ...rewordedRest(), revision });
});

test('a module with the longest id allowed can be fetched', async () => {
  const id = 'a'.repeat(120);
  await member.buy('trial');
  await publishLibrary(db, [aModule('rest', { id })]);

  expect((await member.get(`/content/modules/${id}`)).statusCode).toBe(200);
});

test('a member who never subscribed is refused a module', async () => {
  expect((await member.get('/content/modules/rest')).statusCode).toBe(402);
});

test('an expired member is refused a module', async () => {
  await member.buy('expired');

  expect((await member.get('/content/modules/rest')).json().code).toBe('subscriptionNeeded');
});

test('a module that is left out is no longer served', async () => {
  await member.buy('trial');

  await publishLibrary(db, [aModule('nap')]);

  expect((await member.get('/content/modules/rest')).statusCode).toBe(404);
});

test('the publisher hears what was edited and what was withdrawn', async () => {
  expect(await publishLibrary(db, [rewordedRest()])).toEqual({
    newOrEditedModules: ['rest'],
    withdrawnLessons: ['nap-lamp'],
  });
});

test('publishing that fails half-way leaves the old library whole', async () => {
  await member.buy('trial');

  await expect(publishLibrary(db, [aModule('walk'), aModule('walk')])).rejects.toThrow('duplicate');

  expect((await member.get('/content/modules/rest')).statusCode).toBe(200);
});

test('two editors who publish at once leave one library, not a mixture', async () => {
  await Promise.all(['walk', 'wash'].map((id) => publishLibrary(db, [aModule(id)])));

  const [{ id }] = (await catalogueAfter()).modules;
  expect(await db.selectFrom('modules').select('id').execute()).toEqual([{ id }]);
});

test('before anything is published, the catalogue is unavailable rather than empty', async () => {
  await db.deleteFrom('catalogue').execute();

  expect((await member.get('/content/catalogue')).statusCode).toBe(503);
});
