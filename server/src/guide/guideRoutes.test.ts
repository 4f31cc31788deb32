import { GUIDE_SILENCE_MS, guideEvent } from '@self-care/domain/api/guide';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { aGuideRequest, memberSays } from '../../../test/model/conversation.ts';
import { scriptedModel, silence } from '../../../test/model/scriptedModel.ts';
import { buildTestServer } from '../../../test/server/buildTestServer.ts';
import { callServer } from '../../../test/server/callServer.ts';
import { databaseHolds } from '../../../test/server/databaseHolds.ts';
import { openGuideTo } from '../../../test/server/openGuideTo.ts';
import { openOwnDatabase, openTestDatabase } from '../../../test/server/openTestDatabase.ts';

const db = await openTestDatabase();

async function openGuide(script, changes = {}) {
  const guideModel = scriptedModel(script);
  const server = await buildTestServer({ db, guideModel, ...changes });
  return { guideModel, server, member: await openGuideTo(await server.signIn()) };
}

function say(member, text = 'Work was a lot today.') {
  return member.post('/guide/replies', aGuideRequest({ messages: [memberSays(text)] }));
}

function eventsIn({ body }) {
  expect(body).toMatch(/^((data: .+|:)\n\n)+$/);
  return body.match(/(?<=^data: ).+/gm).map((json) => guideEvent.parse(JSON.parse(json)));
}

function flagging(riskFlag) {
  return { assessment: { riskFlag, memory: [] } };
}

describe('a reply', () => {
  /** Reads over a real connection until a sentence has come, from a model that never finishes. */
  async function readFirstSentence() {
    const { guideModel, server, member } = await openGuide({
      chunks: ['That sounds hard. ', 'It has been a long week. ', 'What', silence],
    });
    const url = `${await server.listen()}/guide/replies`;
    const response = await callServer(url, { token: member.token, body: aGuideRequest() });
    const reader = response.body.pipeThrough(new TextDecoderStream()).getReader();

    let received = '';
    while (!received.includes('sentence')) {
      const { done, value } = await reader.read();
      expect(done).toBe(false);
      received += value;
    }
    return { received, hangUp: () => reader.cancel(), modelCall: guideModel.replyCalls[0] };
  }

  test('comes as server-sent events: the flag, the sentences, then done', async () => {
    const { member } = await openGuide({ chunks: ['That sounds hard.\n\n', 'What happened?'] });

    expect(eventsIn(await say(member))).toEqual([
      { type: 'flag', riskFlag: 'none' },
      { type: 'sentence', text: expect.stringContaining('That sounds hard.') },
      { type: 'sentence', text: expect.stringContaining('What happened?') },
      { type: 'done', memory: [] },
    ]);
  });

  test('is marked as AI-generated, and as not to be buffered', async () => {
    const { member } = await openGuide();

    expect((await say(member)).headers).toMatchObject({
      'content-type': 'text/event-stream; charset=utf-8',
      'x-ai-generated': 'true',
      'x-accel-buffering': 'no',
    });
  });

  test('reaches the phone while the model is still writing', async () => {
    const { received, modelCall } = await readFirstSentence();

    expect(received).toContain('That sounds hard.');
    expect(modelCall.signal.aborted).toBe(false);
  });

  test('stops the model when the phone hangs up', async () => {
    const { hangUp, modelCall } = await readFirstSentence();

    await hangUp();

    // Any later, and the model's silence would have ended the call anyway.
    const timeout = GUIDE_SILENCE_MS / 2;
    await expect.poll(() => modelCall.signal.aborted, { timeout }).toBe(true);
  });

  test('keeps the line alive while a slow model has given nothing to send', async () => {
    const { guideModel, server, member } = await openGuide({ assessment: silence });
    const url = `${await server.listen()}/guide/replies`;
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    const answering = callServer(url, { token: member.token, body: aGuideRequest() });
    await expect.poll(() => guideModel.replyCalls, { timeout: 10_000 }).toHaveLength(1);

    vi.advanceTimersByTime(GUIDE_SILENCE_MS / 2);

    const reader = (await answering).body.pipeThrough(new TextDecoderStream()).getReader();
    expect((await reader.read()).value).toMatch(/^:\n\n/);
    await reader.cancel();
  });

  test('ends as unavailable when the model fails', async () => {
    const { member } = await openGuide({ assessment: new Error('Overloaded') });

    expect(eventsIn(await say(member))).toEqual([{ type: 'unavailable' }]);
  });

  test('that fails is logged without the conversation', async () => {
    const { server, member } = await openGuide({ assessment: new Error('Failed on: my sister') });

    await say(member, 'I argued with my sister.');

    expect(server.logLines).toContainEqual(expect.objectContaining({ during: 'guide reply' }));
    expect(JSON.stringify(server.logLines)).not.toContain('sister');
  });

  test('is refused for a message past 4,000 characters', async () => {
    const { member } = await openGuide();

    expect((await say(member, 'a'.repeat(4001))).json()).toEqual({
      code: 'invalidRequest',
      message: 'Keep this to 4,000 characters or fewer.',
    });
  });

  test('is given to the largest request that the contract allows', async () => {
    const { member } = await openGuide();
    const messages = Array(20).fill(memberSays('\u0001'.repeat(4000)));
    const memory = Array(100).fill({ kind: 'context', text: '\u0001'.repeat(200) });

    const response = await member.post('/guide/replies', aGuideRequest({ messages, memory }));

    expect(response.statusCode).toBe(200);
  });
});

describe('crisis referrals', () => {
  test('are counted by day and flag, and by nothing else', async () => {
    const ownDb = await openOwnDatabase();
    for (const [riskFlag, days] of [
      ['none', 0],
      ['high', 0],
      ['high', 0],
      ['possible', 1],
    ]) {
      const { server, member } = await openGuide(flagging(riskFlag), { db: ownDb });
      server.passTime({ days });
      await say(member);
    }

    const referrals = ownDb.selectFrom('crisis_referrals').selectAll().orderBy('day');

    await expect
      .poll(() => referrals.execute())
      .toEqual([
        { day: '2027-01-10', risk_flag: 'high', count: 2 },
        { day: '2027-01-11', risk_flag: 'possible', count: 1 },
      ]);
  });

  test('reach the member even when they cannot be counted', async () => {
    const failingDb = await openOwnDatabase();
    await failingDb.schema.dropTable('crisis_referrals').execute();
    const { member } = await openGuide(flagging('high'), { db: failingDb });

    expect(eventsIn(await say(member))[0]).toEqual({ type: 'flag', riskFlag: 'high' });
  });
});

describe('a report', () => {
  test('needs no subscription or consent', async () => {
    const server = await buildTestServer({ db });
    const member = await server.signIn();

    expect((await member.post('/guide/reports', { text: 'A cold reply' })).statusCode).toBe(204);
  });

  test('is stored sealed', async () => {
    const { member } = await openGuide();

    await member.post('/guide/reports', { text: 'An unkind reply' });

    const reports = db
      .selectFrom('reply_reports')
      .select('id')
      .where('user_id', '=', member.userId);
    expect(await reports.execute()).toHaveLength(1);
    expect(await databaseHolds(db, 'unkind')).toBe(false);
  });
});
