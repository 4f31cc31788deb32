import { refusal } from '@self-care/domain/api/errors';
import type { z } from 'zod';
import { RefusedError, UnreachableError } from './apiErrors';

/** Long enough for a full sync page on a slow connection. */
const TIMEOUT_MS = 90_000;

export type Server = { url: string; fetch(url: string, init: RequestInit): Promise<Response> };
export type SessionEnd = 'sessionRefused' | 'accountDeleted';

type Address = { url: string; headers: Record<string, string> };

type Call = { method: 'GET' | 'POST' | 'DELETE'; path: string; body?: unknown };
type Credentials = { token: string; onSessionEnd(reason: SessionEnd): void };

export type Api = {
  /** For a transfer that the phone's own file system makes. */
  addressOf(path: string): Address;
  /** Resolves at the headers, so that the caller can read the body as it arrives. */
  stream(call: Call, signal: AbortSignal): Promise<Response>;
  /** Pass `z.undefined()` for a route that answers with no body. */
  json<Answer>(call: Call, answer: z.ZodType<Answer>): Promise<Answer>;
};

function unreachable(): never {
  throw new UnreachableError();
}

async function readJson<Answer>(response: Response, answer: z.ZodType<Answer>): Promise<Answer> {
  const body: unknown =
    response.status === 204 ? undefined : await response.json().catch(unreachable);
  const parsed = answer.safeParse(body);
  return parsed.success ? parsed.data : unreachable();
}

export function createApi(server: Server, credentials?: Credentials): Api {
  function addressOf(path: string): Address {
    const headers: Address['headers'] = {};
    if (credentials) headers.authorization = `Bearer ${credentials.token}`;
    return { url: server.url + path, headers };
  }

  async function stream({ method, path, body }: Call, signal: AbortSignal): Promise<Response> {
    const { url, headers } = addressOf(path);
    if (body !== undefined) headers['content-type'] = 'application/json';

    const init = { method, headers, signal, body: JSON.stringify(body) };
    const response = await server.fetch(url, init).catch(unreachable);
    if (response.ok) return response;

    const { code, message } = await readJson(response, refusal);
    if (code === 'sessionRefused' || code === 'accountDeleted') credentials?.onSessionEnd(code);
    throw new RefusedError(code, message);
  }

  async function json<Answer>(call: Call, answer: z.ZodType<Answer>): Promise<Answer> {
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
    try {
      return await readJson(await stream(call, timeout.signal), answer);
    } finally {
      clearTimeout(timer);
    }
  }

  return { addressOf, stream, json };
}
