import { afterEach, expect, test, vi } from 'vitest';
import { createApi } from './api';
import { UnreachableError } from './apiErrors';
import { streamReply } from './guideApi';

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

test('an event that arrives a byte at a time is read whole', async () => {
  const event = { type: 'sentence', text: 'That’s hard. 🌧' };
  const bytes = new TextEncoder().encode(`data: ${JSON.stringify(event)}\n\n`);
  const body = ReadableStream.from([...bytes].map((byte) => Uint8Array.of(byte)));
  const onEvent = vi.fn();

  await streamReply(createApi({ url: '', fetch: async () => new Response(body) }), {}, onEvent);

  expect(onEvent.mock.calls).toEqual([[event]]);
});
