import { refusal } from '@self-care/domain/api/errors';
import type { z } from 'zod';
import { RefusedError, unreachable } from './apiErrors';
import { jsonBytes } from './jsonBytes';
import { type SilenceLimit, startSilenceLimit } from './silenceLimit';
import { textReader } from './textReader';

const SILENCE_MS = 90_000;
/** `fetch` cannot say how a request is going out, so it gets the time that half a KB a second takes. */
const SENDING_MS_PER_BYTE = 2;

export type Server = { url: string; fetch(url: string, init: RequestInit): Promise<Response> };
export type SessionEnd = 'sessionRefused' | 'accountDeleted';

type Address = { url: string; headers: Record<string, string> };

type Call = { method: 'GET' | 'POST' | 'DELETE'; path: string; body?: unknown };
type Credentials = { token: string; onSessionEnd(reason: SessionEnd): void };

export type Api = {
  /** For a transfer that the phone's own file system makes. */
  addressOf(path: string): Address;
  /** Resolves at the headers, so that the caller can read the body as it arrives. */
  stream(call: Call, limit: SilenceLimit): Promise<Response>;
  /** Pass `z.undefined()` for a route that answers with no body. */
  json<Answer>(call: Call, answer: z.ZodType<Answer>): Promise<Answer>;
};

async function readBody(response: Response, limit: SilenceLimit): Promise<unknown> {
  if (response.status === 204) return undefined;

  const read = textReader(response, limit);
  let text = '';
  for (let piece = await read(); piece !== null; piece = await read()) text += piece;
  return JSON.parse(text);
}

async function readAnswer<Answer>(
  response: Response,
  limit: SilenceLimit,
  answer: z.ZodType<Answer>,
): Promise<Answer> {
  const parsed = answer.safeParse(await readBody(response, limit).catch(unreachable));
  return parsed.success ? parsed.data : unreachable();
}

export function createApi(server: Server, credentials?: Credentials): Api {
  function addressOf(path: string): Address {
    const headers: Address['headers'] = {};
    if (credentials) headers.authorization = `Bearer ${credentials.token}`;
    return { url: server.url + path, headers };
  }

  async function stream({ method, path, body }: Call, limit: SilenceLimit): Promise<Response> {
    const { url, headers } = addressOf(path);
    if (body !== undefined) headers['content-type'] = 'application/json';

    const init = { method, headers, signal: limit.signal, body: JSON.stringify(body) };
    const response = await server.fetch(url, init).catch(unreachable);
    if (response.ok) return response;

    const { code, message } = await readAnswer(response, limit, refusal);
    if (code === 'sessionRefused' || code === 'accountDeleted') credentials?.onSessionEnd(code);
    throw new RefusedError(code, message);
  }

  async function json<Answer>(call: Call, answer: z.ZodType<Answer>): Promise<Answer> {
    const limit = startSilenceLimit(SILENCE_MS, jsonBytes(call.body) * SENDING_MS_PER_BYTE);
    try {
      return await readAnswer(await stream(call, limit), limit, answer);
    } finally {
      limit.end();
    }
  }

  return { addressOf, stream, json };
}
