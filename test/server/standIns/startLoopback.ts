import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

export type Call = { method: string; path: string; headers: IncomingHttpHeaders; body: string };
export type Answer = [status: number, json?: unknown];

/** While `failsWith` is set, every call gets that answer. */
type Loopback = { url: string; failsWith?: Answer };

/** Stands in for another company's HTTP service, for one test. */
export async function startLoopback(answer: (call: Call) => Promise<Answer>): Promise<Loopback> {
  const loopback: Loopback = { url: '' };

  const server = createServer(async (request, response) => {
    const { method = '', url = '', headers } = request;
    const path = new URL(url, loopback.url).pathname;
    const call = { method, path, headers, body: await text(request) };
    const [status, json] = loopback.failsWith ?? (await answer(call));
    response.writeHead(status, { 'content-type': 'application/json', connection: 'close' });
    response.end(JSON.stringify(json));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close().closeAllConnections();
  });

  loopback.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return loopback;
}
