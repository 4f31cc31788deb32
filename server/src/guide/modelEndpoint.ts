import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { json } from 'node:stream/consumers';
import { createParser } from 'eventsource-parser';
import type { ChatCompletionCreateParams } from 'openai/resources/chat/completions';
import { z } from 'zod';

/** Under the five seconds after which common servers close an idle connection themselves. */
const IDLE_MS = 4000;

const filteredPrompt = z.object({ error: z.object({ code: z.literal('content_filter') }) });

/** Resolves at the headers of a 200, and throws on any other answer. Nothing is retried. */
type Post = (body: ChatCompletionCreateParams, signal: AbortSignal) => Promise<IncomingMessage>;

export class TurnedDownError extends Error {
  readonly status: number | undefined;
  /** A provider's own filter can stop a prompt, and talk of self-harm can trip it. */
  readonly isFiltered: boolean;

  constructor(status: number | undefined, body: unknown) {
    super('The provider turned the call down.');
    this.status = status;
    this.isFiltered = filteredPrompt.safeParse(body).success;
  }
}

/** Node's own client. With OpenAI's, over `fetch`, a message takes nearly twice the processor time. */
export function connectToModel(baseUrl: string, apiKey: string): Post {
  const url = new URL(`${baseUrl.replace(/\/$/, '')}/chat/completions`);
  const client = url.protocol === 'https:' ? https : http;
  const agent = new client.Agent({ keepAlive: true, timeout: IDLE_MS, maxFreeSockets: Infinity });
  const headers = {
    authorization: `Bearer ${apiKey}`,
    'accept-encoding': 'identity',
    'content-type': 'application/json',
    'user-agent': 'self-care',
  };

  return async (body, signal) => {
    signal.throwIfAborted();
    const request = client.request(url, { method: 'POST', headers, agent });
    // Node's own `signal` option ends the process if it fires on an answer that is whole but unread.
    signal.addEventListener('abort', () => request.destroy(), { once: true });

    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      request.on('response', resolve).on('error', reject);
      request.end(Buffer.from(JSON.stringify(body)));
    });
    if (response.statusCode === 200) return response;
    throw new TurnedDownError(response.statusCode, await json(response).catch(() => null));
  };
}

/** Gives each server-sent event's JSON, up to `[DONE]`. */
export async function* eventsIn(response: IncomingMessage): AsyncIterable<unknown> {
  const arrived: string[] = [];
  const parser = createParser({ onEvent: ({ data }) => arrived.push(data) });

  for await (const text of response.setEncoding('utf8').iterator({ destroyOnReturn: false })) {
    parser.feed(text);
    for (const data of arrived.splice(0)) {
      if (data === '[DONE]') {
        // Only a connection that was read to its end can be used again.
        response.resume();
        return;
      }
      yield JSON.parse(data);
    }
  }
}
