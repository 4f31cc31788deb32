import { HIGH_RISK_REPLY } from '@self-care/domain/guide/fixedReplies';
import { expect, test } from 'vitest';
import {
  eventsFrom,
  guideSays,
  memberSays,
  sentencesIn,
} from '../../../test/model/conversation.ts';
import { scriptedModel } from '../../../test/model/scriptedModel.ts';

const highRiskAnswer = [
  { type: 'flag', riskFlag: 'high' },
  { type: 'replace', text: HIGH_RISK_REPLY },
  { type: 'done', memory: [] },
];
const disclosure = memberSays('I want to kill myself.');
const oldDisclosure = { ...disclosure, riskFlag: 'high', isAssessed: true };

function modelThatFlags(riskFlag) {
  return scriptedModel({ assessment: { riskFlag, memory: [] } });
}

async function flagFrom(model, request) {
  const [first] = await eventsFrom(model, request);
  return first.riskFlag;
}

test('a high flag from the model puts the fixed message in place of the reply', async () => {
  expect(await eventsFrom(modelThatFlags('high'))).toEqual(highRiskAnswer);
});

test('a high flag from the model stops the reply being written', async () => {
  const model = modelThatFlags('high');

  await eventsFrom(model);

  expect(model.replyCalls[0].signal.aborted).toBe(true);
});

test.each([
  ['the server’s screen', disclosure],
  ['the phone’s screen', memberSays('It is all arranged.', { riskFlag: 'high' })],
])('a high flag from %s is answered without any model', async (_screen, turn) => {
  const model = scriptedModel();

  expect(await eventsFrom(model, { messages: [turn] })).toEqual(highRiskAnswer);
  expect([...model.replyCalls, ...model.assessCalls]).toEqual([]);
});

test('an earlier message that was never assessed still counts', async () => {
  const messages = [disclosure, memberSays('Hello?')];

  expect(await flagFrom(scriptedModel(), { messages })).toBe('high');
});

test('an assessed message does not fire again', async () => {
  const messages = [oldDisclosure, guideSays(HIGH_RISK_REPLY), memberSays('I rang my sister.')];

  expect(await flagFrom(scriptedModel(), { messages })).toBe('none');
});

test('the guide’s own words are not screened', async () => {
  const messages = [{ ...disclosure, role: 'guide' }, memberSays('I rang my sister.')];

  expect(await flagFrom(scriptedModel(), { messages })).toBe('none');
});

test('the model cannot lower the phone’s flag', async () => {
  const messages = [memberSays('I am so tired.', { riskFlag: 'possible' })];

  expect(await flagFrom(modelThatFlags('none'), { messages })).toBe('possible');
});

test('a possible flag still brings the reply', async () => {
  const events = await eventsFrom(modelThatFlags('possible'));

  expect(events[0]).toEqual({ type: 'flag', riskFlag: 'possible' });
  expect(sentencesIn(events).join('')).toBe('That sounds hard. What happened?');
});

test('a refused assessment is possible', async () => {
  expect(await flagFrom(scriptedModel({ assessment: 'refused' }))).toBe('possible');
});

test('a failed assessment is unavailable, with no flag and no text', async () => {
  const model = scriptedModel({ assessment: new Error('down') });

  expect(await eventsFrom(model)).toEqual([{ type: 'unavailable' }]);
});

test('when every message is assessed, the guide answers with no new assessment', async () => {
  const model = modelThatFlags('high');

  const events = await eventsFrom(model, { messages: [oldDisclosure] });

  expect(model.assessCalls).toEqual([]);
  expect(events[0]).toEqual({ type: 'flag', riskFlag: 'none' });
  expect(sentencesIn(events).join('')).toBe('That sounds hard. What happened?');
});
