import { HIGH_RISK_REPLY } from '@self-care/domain/guide/fixedReplies';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  aGuideRequest,
  eventsFrom,
  guideSays,
  memberSays,
} from '../../../test/model/conversation.ts';
import { scriptedModel, silence } from '../../../test/model/scriptedModel.ts';
import { errorLine } from '../log.ts';
import { answerMessage } from './answerMessage.ts';

const flagNone = { type: 'flag', riskFlag: 'none' };
const unavailable = { type: 'unavailable' };
const afterCheckIn = [
  memberSays('I want to kill myself.', { riskFlag: 'high', isAssessed: true }),
  guideSays(HIGH_RISK_REPLY),
];

function stopTheClock() {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
}

function atSecond(second, output) {
  return new Promise((resolve) => setTimeout(resolve, second * 1000, output));
}

test('an ordinary message gets its flag, whole sentences and an end', async () => {
  const model = scriptedModel({ chunks: ['That sou', 'nds hard. Wh', 'at happened?'] });

  expect(await eventsFrom(model)).toEqual([
    flagNone,
    { type: 'sentence', text: 'That sounds hard.' },
    { type: 'sentence', text: ' What happened?' },
    { type: 'done', memory: [] },
  ]);
});

test('a sentence goes out while the model is still writing', async () => {
  const model = scriptedModel({ chunks: ['That sounds hard. What', silence] });
  const events = answerMessage(model, aGuideRequest(), new AbortController().signal);
  await events.next();

  expect((await events.next()).value).toEqual({ type: 'sentence', text: 'That sounds hard.' });
});

test('both calls start before either has answered', async () => {
  const model = scriptedModel({ chunks: [silence], assessment: silence });

  await eventsFrom(model, {}, { silenceMs: 1 });

  expect(model.replyCalls).toHaveLength(1);
  expect(model.assessCalls).toHaveLength(1);
});

test('a finished reply is never shown if its flag does not come', async () => {
  const model = scriptedModel({ assessment: silence });

  expect(await eventsFrom(model, {}, { silenceMs: 1 })).toEqual([unavailable]);
});

test('a reply that fails first does not cost a high flag', async () => {
  const assessment = nextTurn({ riskFlag: 'high', memory: [] });
  const model = scriptedModel({ chunks: [new Error('down')], assessment });

  expect(await eventsFrom(model)).toContainEqual({ type: 'flag', riskFlag: 'high' });
});

test('a cut-off reply is unavailable, without its unfinished sentence', async () => {
  const model = scriptedModel({ chunks: ['That sounds hard. You should', new Error('cut')] });

  expect(await eventsFrom(model)).toEqual([
    flagNone,
    { type: 'sentence', text: 'That sounds hard.' },
    unavailable,
  ]);
});

test('the wait for the first output runs from the start, not from the flag', async () => {
  stopTheClock();
  const assessment = atSecond(15, { riskFlag: 'none', memory: [] });
  const events = eventsFrom(scriptedModel({ chunks: [atSecond(21, 'Hello.')], assessment }));
  await vi.runAllTimersAsync();

  expect(await events).toEqual([flagNone, unavailable]);
});

test('a later silence of over 20 seconds is unavailable', async () => {
  stopTheClock();
  const events = eventsFrom(scriptedModel({ chunks: ['Take your', atSecond(21, ' time.')] }));
  await vi.runAllTimersAsync();

  expect(await events).toEqual([flagNone, unavailable]);
});

test('a slow reply finishes if no one silence reaches 20 seconds', async () => {
  stopTheClock();
  const chunks = [atSecond(19, 'Take'), atSecond(38, ' your'), atSecond(57, ' time.')];
  const events = eventsFrom(scriptedModel({ chunks }));
  await vi.runAllTimersAsync();

  expect(await events).toContainEqual({ type: 'sentence', text: 'Take your time.' });
});

test('the caller hears why the guide was unavailable', async () => {
  const error = new Error('down');
  const onFailure = vi.fn();

  await eventsFrom(scriptedModel({ assessment: error }), {}, { onFailure });

  expect(onFailure).toHaveBeenCalledExactlyOnceWith(error);
});

test.each([
  ['MODEL_SILENT', [silence]],
  ['REPLY_EMPTY', []],
  ['REPLY_TOO_LONG', ['a'.repeat(4001)]],
])('the log can name a failure as %s', async (code, chunks) => {
  const onFailure = vi.fn();

  await eventsFrom(scriptedModel({ chunks }), {}, { onFailure, silenceMs: 1 });

  expect(errorLine('test', onFailure.mock.lastCall[0]).code).toBe(code);
});

test('a caller that stops reading stops the model', async () => {
  const model = scriptedModel();
  const events = answerMessage(model, aGuideRequest(), new AbortController().signal);

  await events.next();
  await events.return();

  expect(model.replyCalls[0].signal.aborted).toBe(true);
});

test('the guide is told the member’s weekday, date and time', async () => {
  const model = scriptedModel();

  await eventsFrom(model, { localDate: '2027-01-10', localTime: '03:05' });

  expect(model.replyCalls[0].prompt.rules).toContain('Sunday 10 January 2027, at 03:05');
});

test('after a check-in the guide is told that risk came up', async () => {
  const model = scriptedModel();

  await eventsFrom(model, { messages: afterCheckIn });

  expect(model.replyCalls[0].prompt.rules).toContain('Risk came up');
});

test('on a plain retry the guide is not told that risk came up', async () => {
  const model = scriptedModel();

  await eventsFrom(model, { messages: [memberSays('Long day.', { isAssessed: true })] });

  expect(model.replyCalls[0].prompt.rules).not.toContain('Risk came up');
});

test('after a check-in the guide answers the member, not our fixed reply', async () => {
  const model = scriptedModel();

  await eventsFrom(model, { messages: afterCheckIn });

  expect(model.replyCalls[0].prompt.messages).toEqual([afterCheckIn[0]]);
});
