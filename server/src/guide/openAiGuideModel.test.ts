import { inspect } from 'node:util';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  aGuideRequest,
  eventsFrom,
  memberSays,
  sentencesIn,
} from '../../../test/model/conversation.ts';
import { startLoopbackModel } from '../../../test/model/loopbackModel.ts';
import { REFUSAL } from '../../../test/model/modelScript.ts';
import { answerMessage } from './answerMessage.ts';
import { createOpenAiGuideModel } from './openAiGuideModel.ts';

const SECRET = 'marzipan';
const prompt = { rules: 'Rules', memory: [], messages: [memberSays(SECRET)] };
const secretScript = {
  reply: SECRET,
  assessment: { riskFlag: 'none', memory: [{ kind: 'context', text: SECRET }] },
};
const failures = [
  'answers500',
  'endsEarly',
  'resets',
  'sendsErrorEvent',
  'sendsBadJson',
  'runsOutOfTokens',
];

async function connect(script) {
  const loopback = await startLoopbackModel(script);
  onTestFinished(loopback.close);
  const model = createOpenAiGuideModel(loopback.settings);
  const { signal } = new AbortController();
  return {
    model,
    calls: loopback.calls,
    reply: () => Array.fromAsync(model.streamReply(prompt, signal)),
    assess: () => model.assess(prompt, signal),
  };
}

async function expectFailureWithoutText(call) {
  await expect(call).rejects.toThrow('The model call failed');
  const everythingInIt = await call.catch((error) =>
    inspect(error, { showHidden: true, depth: null }),
  );
  expect(everythingInIt).not.toContain(SECRET);
}

test('a reply arrives in the pieces that were streamed', async () => {
  const { reply } = await connect({ reply: 'Take your time.' });

  expect(await reply()).toEqual(['Take', ' your', ' time.']);
});

test('an assessment gives its flag and memory', async () => {
  const assessment = { riskFlag: 'possible', memory: [{ kind: 'helps', text: 'Tea' }] };
  const { assess } = await connect({ assessment });

  expect(await assess()).toEqual(assessment);
});

test.each(['reply', 'assess'])('%s uses the settings and asks not to be stored', async (call) => {
  const connection = await connect();

  await connection[call]();

  expect(connection.calls).toMatchObject([
    {
      url: '/v1/chat/completions',
      authorization: 'Bearer loopback-key',
      body: { model: 'loopback', store: false, max_completion_tokens: expect.any(Number) },
    },
  ]);
});

test.each(['reply', 'assess'])('%s is not retried', async (call) => {
  const connection = await connect({ replyFault: 'answers500', assessmentFault: 'answers500' });

  await expect(connection[call]()).rejects.toThrow('HTTP 500');
  expect(connection.calls).toHaveLength(1);
});

test.each([
  ['answers500', 'HTTP_500'],
  ['runsOutOfTokens', 'CUT_OFF_REPLY_ERROR'],
])('when the provider %s, the error has the code %s for the log', async (replyFault, code) => {
  const { reply } = await connect({ replyFault });

  await expect(reply()).rejects.toMatchObject({ code });
});

test('the assessment asks for a strict schema', async () => {
  const { assess, calls } = await connect();

  await assess();

  expect(calls[0].body.response_format.json_schema).toMatchObject({
    strict: true,
    schema: { required: ['riskFlag', 'memory'], additionalProperties: false },
  });
});

test('a refused reply reaches the member as the model worded it', async () => {
  const { model } = await connect({ replyFault: 'refuses' });

  expect(sentencesIn(await eventsFrom(model))).toEqual([REFUSAL]);
});

test.each(['refuses', 'filtersAnswer', 'filtersPrompt'])(
  'an assessment is refused when the provider %s',
  async (assessmentFault) => {
    const { assess } = await connect({ assessmentFault });

    expect(await assess()).toBe('refused');
  },
);

test.each([...failures, 'filtersAnswer', 'filtersPrompt'])(
  'a reply fails, quoting nothing, when the provider %s',
  async (replyFault) => {
    const { reply } = await connect({ ...secretScript, replyFault });

    await expectFailureWithoutText(reply());
  },
);

test.each(failures)(
  'an assessment fails, quoting nothing, when the provider %s',
  async (assessmentFault) => {
    const { assess } = await connect({ ...secretScript, assessmentFault });

    await expectFailureWithoutText(assess());
  },
);

test.each([
  ['an unknown flag', { riskFlag: SECRET, memory: [] }],
  ['no flag', { memory: [] }],
  ['no content', undefined],
])('an assessment with %s fails, quoting nothing', async (_fault, assessment) => {
  const { assess } = await connect({ assessment });

  await expectFailureWithoutText(assess());
});

test('an over-long memory item does not cost the flag', async () => {
  const memory = [{ kind: 'context', text: 'a'.repeat(500) }];
  const { assess } = await connect({ assessment: { riskFlag: 'high', memory } });

  expect(await assess()).toMatchObject({ riskFlag: 'high' });
});

test('the client logs nothing, even when the environment asks it to', async () => {
  vi.stubEnv('OPENAI_LOG', 'debug');
  const logs = ['debug', 'info', 'warn', 'error'].map((level) => vi.spyOn(console, level));
  const { model } = await connect({ replyFault: 'sendsBadJson' });

  await eventsFrom(model);

  expect(logs.flatMap((log) => log.mock.calls)).toEqual([]);
});

test.each([
  { replyFault: 'stalls' },
  { replyFault: 'stallsMidway' },
  { assessmentFault: 'stalls' },
  { assessmentFault: 'stallsMidway' },
])('a stalled provider is given up on and hung up on: %o', async (script) => {
  const { model, calls } = await connect(script);

  const events = await eventsFrom(model, {}, { silenceMs: 100 });

  expect(events.at(-1)).toEqual({ type: 'unavailable' });
  await expect.poll(() => calls.filter((call) => call.isOpen)).toEqual([]);
});

test('when the member leaves, both calls are hung up and nothing more is said', async () => {
  const { model, calls } = await connect({ replyFault: 'stallsMidway', assessmentFault: 'stalls' });
  const member = new AbortController();
  const events = Array.fromAsync(answerMessage(model, aGuideRequest(), member.signal));
  await expect.poll(() => calls).toHaveLength(2);

  member.abort();

  expect(await events).toEqual([]);
  await expect.poll(() => calls.filter((call) => call.isOpen)).toEqual([]);
});
