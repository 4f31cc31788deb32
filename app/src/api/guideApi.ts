import {
  GUIDE_SILENCE_MS,
  type GuideEvent,
  guideEvent,
  type GuideRequest,
} from '@self-care/domain/api/guide';
import { createParser } from 'eventsource-parser';
import { z } from 'zod';
import type { Api } from './api';
import { UnreachableError } from './apiErrors';

/**
 * Resolves at `done`, and rejects if the stream ends or falls silent before it. Any bytes restart
 * the wait: the server sends comments while a slow model works on a sentence.
 */
export async function streamReply(
  api: Api,
  request: GuideRequest,
  onEvent: (event: GuideEvent) => Promise<void>,
): Promise<void> {
  const connection = new AbortController();
  const startTimer = () => setTimeout(() => connection.abort(), GUIDE_SILENCE_MS);
  let timer = startTimer();

  const arrived: string[] = [];
  const parser = createParser({ onEvent: ({ data }) => arrived.push(data) });
  const decoder = new TextDecoder();

  try {
    const call = { method: 'POST', path: '/guide/replies', body: request } as const;
    const reader = (await api.stream(call, connection.signal)).body?.getReader();
    if (!reader) throw new UnreachableError();

    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      clearTimeout(timer);
      timer = startTimer();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
      for (const data of arrived.splice(0)) {
        const event = guideEvent.parse(JSON.parse(data));
        await onEvent(event);
        if (event.type === 'done') return;
      }
    }
    throw new UnreachableError();
  } finally {
    clearTimeout(timer);
    connection.abort();
  }
}

export function reportReply(api: Api, text: string): Promise<void> {
  return api.json({ method: 'POST', path: '/guide/reports', body: { text } }, z.undefined());
}
