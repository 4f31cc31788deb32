import { afterEach, expect, test, vi } from 'vitest';
import { createApi } from './api';
import { UnreachableError } from './apiErrors';
import { streamReply } from './guideApi';

const SENTENCE = { type: 'sentence', text: 'That’s hard. 🌧' };
const DONE = { type: 'done', memory: [] };

const bytesOf = (text) => new TextEncoder().encode(text);
const sent = (event) => bytesOf(`data: ${JSON.stringify(event)}\n\n`);

async function eventsFrom(chunks) {
  const events = [];
  async function fetch(_url, { signal }) {
    return new Response(ReadableStream.from(chunks).pipeThrough(new TransformStream(), { signal }));
  }
  await streamReply(createApi({ url: '', fetch }), {}, (event) => events.push(event));
  return events;
}

afterEach(() => vi.useRealTimers());

test('twenty seconds of silence ends the wait', async () => {
  vi.useFakeTimers();
  const neverAnswer = (_url, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  const outcome = streamReply(createApi({ url: '', fetch: neverAnswer }), {}, vi.fn()).catch(
    (error) => error,
  );

  await vi.advanceTimersByTimeAsync(20_000);

  expect(await outcome).toBeInstanceOf(UnreachableError);
});

test('a sentence that takes a minute is waited for while the line is alive', async () => {
  vi.useFakeTimers();
  async function* slowly() {
    for (let pulse = 0; pulse < 12; pulse++) {
      await new Promise((resolve) => setTimeout(resolve, 5000));
      yield bytesOf(':\n\n');
    }
    yield* [sent(SENTENCE), sent(DONE)];
  }
  const events = eventsFrom(slowly());

  await vi.advanceTimersByTimeAsync(60_000);

  expect(await events).toEqual([SENTENCE, DONE]);
});

test('an event that arrives a byte at a time is read whole', async () => {
  const bytes = [...sent(SENTENCE), ...sent(DONE)].map((byte) => Uint8Array.of(byte));

  expect(await eventsFrom(bytes)).toEqual([SENTENCE, DONE]);
});

test('a fault after the reply is whole is no failure', async () => {
  expect(await eventsFrom([sent(DONE), bytesOf('data: {\n\n')])).toEqual([DONE]);
});
