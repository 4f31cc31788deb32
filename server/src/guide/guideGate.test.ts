import { beforeEach, describe, expect, test } from 'vitest';
import { aGuideRequest } from '../../../test/model/conversation.ts';
import { scriptedModel } from '../../../test/model/scriptedModel.ts';
import { buildTestServer } from '../../../test/server/buildTestServer.ts';
import { openGuideTo } from '../../../test/server/openGuideTo.ts';
import { openTestDatabase } from '../../../test/server/openTestDatabase.ts';
import { aGuideConsent, PHONE } from '../../../test/server/records.ts';

const db = await openTestDatabase();
const guideProvider = 'Example AI';
let guideModel;
let server;
let member;

beforeEach(async () => {
  guideModel = scriptedModel();
  server = await buildTestServer({ db, guideModel, guideProvider });
  member = await openGuideTo(await server.signIn());
});

function send(sender = member) {
  return sender.post('/guide/replies', aGuideRequest());
}

async function expectKeptFromModel(sender, statusCode, code) {
  const response = await send(sender);

  expect([response.statusCode, response.json().code]).toEqual([statusCode, code]);
  expect(guideModel).toMatchObject({ replyCalls: [], assessCalls: [] });
}

describe('a message is kept from the model', () => {
  test('without a subscription', async () => {
    const unpaid = await server.signIn();
    await unpaid.sync([aGuideConsent(guideProvider)]);

    await expectKeptFromModel(unpaid, 402, 'subscriptionNeeded');
  });

  test('once the trial has ended', async () => {
    server.passTime({ days: 7 });

    await expectKeptFromModel(member, 402, 'subscriptionNeeded');
  });

  test('when only other members have agreed', async () => {
    const undecided = await server.signIn();
    await undecided.post('/billing/purchases', { store: 'apple', token: 'active' });

    await expectKeptFromModel(undecided, 403, 'consentNeeded');
  });

  test.each([
    ['was withdrawn', aGuideConsent(null)],
    ['was deleted', aGuideConsent(guideProvider, { body: null })],
    ['names another provider', aGuideConsent('Earlier AI')],
    ['holds another setting', aGuideConsent(null, { body: { name: 'theme', value: 'dark' } })],
  ])('when the consent %s', async (_change, record) => {
    await member.sync([{ ...record, version: { [PHONE]: 2 } }]);

    await expectKeptFromModel(member, 403, 'consentNeeded');
  });
});

describe('with the consent’s row damaged', () => {
  let cursor;

  beforeEach(async () => {
    ({ cursor } = await member.sync());
    const sealed = Buffer.alloc(200);
    await db.updateTable('records').set({ sealed }).where('user_id', '=', member.userId).execute();
  });

  test('a message is kept from the model', async () => {
    await expectKeptFromModel(member, 403, 'consentNeeded');
  });

  test('the phone’s next sync is asked for its own copy', async () => {
    await send();

    expect((await member.sync([], cursor)).damaged).toMatchObject([{ id: 'guideConsent' }]);
  });
});

describe('after 299 messages in a day', () => {
  beforeEach(async () => {
    const usage = { user_id: member.userId, day: '2027-01-10', messages: 299 };
    await db.insertInto('guide_usage').values(usage).execute();
  });

  test('one more is answered, however many are sent at once', async () => {
    const responses = await Promise.all([send(), send(), send()]);

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 429, 429]);
  });

  test('the refusal names the limit', async () => {
    await send();

    expect((await send()).json()).toEqual({
      code: 'dailyLimit',
      message: 'The guide answers up to 300 messages a day. It will be back within 24 hours.',
    });
  });

  test('the count starts again the next day', async () => {
    await send();
    server.passTime({ hours: 12 });

    expect((await send()).statusCode).toBe(200);
  });

  test('another member is not held back', async () => {
    await send();
    const other = await openGuideTo(await server.signIn());

    expect((await send(other)).statusCode).toBe(200);
  });
});
