import { expect, test } from 'vitest';
import { eventsFrom, guideSays, memberSays } from '../../../test/model/conversation.ts';
import { scriptedModel } from '../../../test/model/scriptedModel.ts';

const walking = { kind: 'helps', text: 'Walking helps me' };
const nights = { kind: 'context', text: 'I work night shifts' };

async function keptOf(memory, request = {}, riskFlag = 'none') {
  const events = await eventsFrom(scriptedModel({ assessment: { riskFlag, memory } }), request);
  return events.at(-1).memory;
}

test('proposed memory comes with the end of the reply', async () => {
  expect(await keptOf([walking, nights])).toEqual([walking, nights]);
});

test('no more is kept than the conversation has room for', async () => {
  expect(await keptOf([walking, nights], { memoryRoom: 1 })).toEqual([walking]);
});

test('nothing is kept while memory is paused', async () => {
  expect(await keptOf([walking], { memoryRoom: 0 })).toEqual([]);
});

test.each(['possible', 'high'])('nothing is kept when the model flags %s', async (riskFlag) => {
  expect(await keptOf([walking], {}, riskFlag)).toEqual([]);
});

test('nothing is kept from a message that only the phone flagged', async () => {
  const messages = [memberSays('Walking helps me', { riskFlag: 'possible' })];

  expect(await keptOf([walking], { messages })).toEqual([]);
});

test('nothing is kept when only an older message is being assessed', async () => {
  const messages = [memberSays('Walking helps me'), memberSays('Hello?', { isAssessed: true })];

  expect(await keptOf([walking], { messages })).toEqual([]);
});

test('a note that the model takes from an earlier message is dropped', async () => {
  const messages = [memberSays('Walks really help', { isAssessed: true }), memberSays('Help me.')];

  expect(await keptOf([walking], { messages })).toEqual([]);
});

test('a deleted note does not come back from the guide’s own mention of it', async () => {
  const messages = [guideSays('You have said that walking helps.'), memberSays('Not today.')];

  expect(await keptOf([walking], { messages })).toEqual([]);
});

test('what the member says in answer to the guide’s idea is kept', async () => {
  const messages = [guideSays('Does walking help?'), memberSays('A walk always does.')];

  expect(await keptOf([walking], { messages })).toEqual([walking]);
});

test('what the member says again is kept', async () => {
  const messages = [memberSays('Walks help', { isAssessed: true }), memberSays('A walk helped.')];

  expect(await keptOf([walking], { messages })).toEqual([walking]);
});

test.each(['Walking my dog helps me', 'My kids matter to me', 'I work as a nurse'])(
  'the member’s own life is no claim to be human: %s',
  async (text) => {
    expect(await keptOf([{ kind: 'context', text }])).toEqual([{ kind: 'context', text }]);
  },
);

test('a repeat takes no room, whatever its kind, case or punctuation', async () => {
  const memory = [{ kind: 'pattern', text: 'walking  helps me.' }];

  expect(await keptOf([walking, nights], { memory, memoryRoom: 1 })).toEqual([nights]);
});

test('an item proposed twice is kept once', async () => {
  expect(await keptOf([walking, walking])).toEqual([walking]);
});

test.each([
  ['is too long', 'a'.repeat(201)],
  ['is blank', '  '],
  ['speaks of risk', 'I want to die'],
  ['diagnoses', 'You probably have depression'],
])('an item that %s is dropped, and the rest is kept', async (_fault, text) => {
  expect(await keptOf([{ kind: 'context', text }, walking])).toEqual([walking]);
});

test('an item’s length is counted in code points', async () => {
  const trees = { kind: 'helps', text: '🌳'.repeat(200) };

  expect(await keptOf([trees])).toEqual([trees]);
});
