import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { serverUrl } from '../../../test/support/sharedServer';
import { fetchAccount } from './accountApi';
import { createApi } from './api';
import { UnreachableError } from './apiErrors';

test('our own server’s 401 ends the session', async () => {
  const onSessionEnd = vi.fn();
  const api = createApi({ url: serverUrl(), fetch }, { token: 'unknown', onSessionEnd });

  await expect(fetchAccount(api)).rejects.toThrow();

  expect(onSessionEnd).toHaveBeenCalledWith('sessionRefused');
});

test('a 401 from a hotel’s sign-in page only means unreachable', async () => {
  const onSessionEnd = vi.fn();
  const hotel = {
    url: '',
    fetch: async () => new Response('<h1>Room number?</h1>', { status: 401 }),
  };

  await expect(fetchAccount(createApi(hotel, { token: 'good', onSessionEnd }))).rejects.toThrow(
    UnreachableError,
  );

  expect(onSessionEnd).not.toHaveBeenCalled();
});

describe('on a link of 1 KB a second', () => {
  const LONG_TEXT = 'é'.repeat(500_000);
  const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

  async function* trickle(bytes, isCutOff) {
    for (let at = 0; at < bytes.length; at += 10_000) {
      await pause(10_000);
      yield bytes.subarray(at, at + 10_000);
      if (isCutOff) await new Promise(() => {});
    }
  }

  /** Gives the answer or the error, and the seconds that it took. */
  async function exchange({ body = '', answer = '', diesAt = null }) {
    async function fetch(_url, { body, signal }) {
      await new Promise((resolve, reject) => {
        if (diesAt !== 'sending') setTimeout(resolve, Buffer.byteLength(body));
        signal.addEventListener('abort', reject);
      });
      const bytes = trickle(Buffer.from(JSON.stringify(answer)), diesAt === 'answering');
      return new Response(
        ReadableStream.from(bytes).pipeThrough(new TransformStream(), { signal }),
      );
    }
    const start = Date.now();
    const ending = createApi({ url: '', fetch })
      .json({ method: 'POST', path: '/', body }, z.string())
      .catch((error) => error)
      .then((outcome) => ({ outcome, seconds: Math.round((Date.now() - start) / 1000) }));
    await vi.runAllTimersAsync();
    return ending;
  }

  beforeEach(() => vi.useFakeTimers());
  afterEach(() => vi.useRealTimers());

  test('an answer of 1 MB arrives whole', async () => {
    expect((await exchange({ answer: LONG_TEXT })).outcome).toBe(LONG_TEXT);
  });

  test('a request of 1 MB is answered', async () => {
    expect((await exchange({ body: LONG_TEXT, answer: 'stored' })).outcome).toBe('stored');
  });

  test.each([
    ['sending', 90],
    ['answering', 100],
  ])('a line that dies while %s is given up 90 seconds later', async (diesAt, seconds) => {
    expect(await exchange({ answer: LONG_TEXT, diesAt })).toEqual({
      outcome: expect.any(UnreachableError),
      seconds,
    });
  });
});
