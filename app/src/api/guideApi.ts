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
import { startSilenceLimit } from './silenceLimit';
import { textReader } from './textReader';

/**
 * Resolves at `done`, and rejects if the stream ends or falls silent before it. Any bytes restart
 * the wait: the server sends comments while a slow model works on a sentence.
 */
export async function streamReply(
  api: Api,
  request: GuideRequest,
  onEvent: (event: GuideEvent) => Promise<void>,
): Promise<void> {
  const limit = startSilenceLimit(GUIDE_SILENCE_MS);
  const arrived: string[] = [];
  const parser = createParser({ onEvent: ({ data }) => arrived.push(data) });

  try {
    const call = { method: 'POST', path: '/guide/replies', body: request } as const;
    const read = textReader(await api.stream(call, limit), limit);

    for (let piece = await read(); piece !== null; piece = await read()) {
      parser.feed(piece);
      for (const data of arrived.splice(0)) {
        const event = guideEvent.parse(JSON.parse(data));
        await onEvent(event);
        if (event.type === 'done') return;
      }
    }
    throw new UnreachableError();
  } finally {
    limit.end();
  }
}

export function reportReply(api: Api, text: string): Promise<void> {
  return api.json({ method: 'POST', path: '/guide/reports', body: { text } }, z.undefined());
}
