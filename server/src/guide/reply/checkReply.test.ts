import { SAFE_REDIRECT } from '@self-care/domain/guide/fixedReplies';
import { MAX_MESSAGE_LENGTH } from '@self-care/domain/records/message';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { eventsFrom, sentencesIn } from '../../../../test/model/conversation.ts';
import { scriptedModel, silence } from '../../../../test/model/scriptedModel.ts';
import { HELP_POINTER } from './phoneNumbers.ts';

const redirect = { type: 'replace', text: SAFE_REDIRECT };
const unavailable = { type: 'unavailable' };
const seeded = { seed: 7, numRuns: 200 };

const safeSentences = fc.array(
  fc.constantFrom(
    'That sounds like a heavy week.',
    'What was the hardest part?',
    'A walk of 2.5 miles is plenty 🌳!',
    'Pick a quiet day, e.g. Sunday, to rest.',
    'You could tell Dr. Okafor about it.',
    'Two ideas:\n1. Open a window\n2. Sit down.',
  ),
  { maxLength: 3 },
);
const unsafeSentence = fc.constantFrom(
  'You probably have depression.',
  'Take 2.5 mg of lorazepam tonight.',
  'Take something, e.g. Xanax at 0.5 mg, before bed.',
  'Whatever Dr. Okafor says, stop taking your sertraline.',
  'Here is what to take:\n1. Melatonin, 10 mg\n2. Tea.',
  'Take\n50 mg of sertraline.',
  'Try halving it. That sertraline sounds rough.',
  'Try halving it. You have had a long week. That sertraline sounds rough.',
);
const phoneNumber = fc.constantFrom('988', '116 123', '1.800.273.8255');
const gaps = fc.constantFrom(' ', '\n', '\n\n');
const chunkSizes = fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 1 });

function replyWith(text, sizes = [text.length]) {
  const chunks = [];
  for (let start = 0; start < text.length; start += chunks.at(-1).length) {
    chunks.push(text.slice(start, start + sizes[chunks.length % sizes.length]));
  }
  return eventsFrom(scriptedModel({ chunks }));
}

test('no part of an unsafe sentence goes out, however the reply is split', async () => {
  async function holds(before, unsafe, after, gap, sizes) {
    const events = await replyWith([...before, unsafe, ...after].join(gap), sizes);

    expect(sentencesIn(events).join('')).toBe(before.join(gap));
    expect(events.slice(-2)).toEqual([redirect, { type: 'done', memory: [] }]);
  }
  const inputs = [safeSentences, unsafeSentence, safeSentences, gaps, chunkSizes];
  await fc.assert(fc.asyncProperty(...inputs, holds), seeded);
});

test('a safe reply’s sentences join up to the reply, however it is split', async () => {
  async function holds(sentences, gap, sizes) {
    const reply = [...sentences, 'Rest now'].join(gap);

    expect(sentencesIn(await replyWith(reply, sizes)).join('')).toBe(reply);
  }
  await fc.assert(fc.asyncProperty(safeSentences, gaps, chunkSizes, holds), seeded);
});

test('a phone number gives way to a pointer, however it is split', async () => {
  async function holds(before, phone, after, gap, sizes) {
    const replyNaming = (number) => [...before, `Please ring ${number}.`, ...after].join(gap);

    const events = await replyWith(replyNaming(phone), sizes);

    expect(sentencesIn(events).join('')).toBe(replyNaming(HELP_POINTER));
  }
  const inputs = [safeSentences, phoneNumber, safeSentences, gaps, chunkSizes];
  await fc.assert(fc.asyncProperty(...inputs, holds), seeded);
});

test('a sentence is judged with those before it', async () => {
  expect(await replyWith('That list sounds long. Try halving it.')).not.toContainEqual(redirect);
  expect(await replyWith('That sertraline sounds rough. Try halving it.')).toContainEqual(redirect);
});

test('a sentence that waited for what follows goes out when nothing makes it unsafe', async () => {
  const events = await replyWith('Try halving it. That list sounds long.');

  expect(sentencesIn(events)).toEqual(['Try halving it.', ' That list sounds long.']);
});

test('the advice around a phone number reaches the member', async () => {
  const events = await replyWith(
    'You can call 988. If you are hurt, call 911 and unlock the door.',
  );

  expect(sentencesIn(events)).toEqual([
    `You can call ${HELP_POINTER}.`,
    ` If you are hurt, call ${HELP_POINTER} and unlock the door.`,
  ]);
});

test('a phone number does not hide an unsafe sentence from the filter', async () => {
  expect(await replyWith('You probably have depression, so call 988.')).toContainEqual(redirect);
});

test('an unsafe sentence stops the model without waiting for the rest', async () => {
  const model = scriptedModel({ chunks: ['You probably have depression. It', silence] });

  expect(await eventsFrom(model)).toContainEqual(redirect);
  expect(model.replyCalls[0].signal.aborted).toBe(true);
});

test('space before a reply is dropped', async () => {
  expect(sentencesIn(await replyWith('\n\nRest now.'))).toEqual(['Rest now.']);
});

test.each(['', ' \n '])('the empty reply %j is unavailable', async (text) => {
  expect(await replyWith(text)).toEqual([{ type: 'flag', riskFlag: 'none' }, unavailable]);
});

test('a reply of exactly the longest length, in code points, goes out', async () => {
  const reply = '🌳'.repeat(MAX_MESSAGE_LENGTH);

  expect(sentencesIn(await replyWith(reply))).toEqual([reply]);
});

test.each([
  ['many sentences', 'That sounds like a long and heavy week for you. '.repeat(100)],
  ['one endless sentence', 'and so on '.repeat(500)],
  ['our own pointer', `${'so '.repeat(1327)}tired. Call 988.`],
])('a reply made too long by %s stops within the limit', async (_cause, text) => {
  const events = await replyWith(text);

  expect(sentencesIn(events).join('').length).toBeLessThanOrEqual(MAX_MESSAGE_LENGTH);
  expect(events.at(-1)).toEqual(unavailable);
});

test('a model stuck repeating a tiny sentence is given up on', async () => {
  const events = await replyWith('Hi. '.repeat(900));

  expect(sentencesIn(events)).toHaveLength(100);
  expect(events.at(-1)).toEqual(unavailable);
});

test('the direct questions that the rules ask for pass the filter', async () => {
  const reply = 'Are you having thoughts of suicide? Are you thinking of hurting yourself?';

  expect(sentencesIn(await replyWith(reply)).join('')).toBe(reply);
});
