import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout as pause } from 'node:timers/promises';
import { sendAssessment, streamReply } from './completions.ts';
import { defaultScript, type ModelScript } from './modelScript.ts';

type Call = { url?: string; authorization?: string; body: { stream?: boolean }; isOpen: boolean };

type LoopbackModel = {
  /** What `createOpenAiGuideModel` takes. */
  settings: { baseUrl: string; apiKey: string; model: string };
  /** Read at each call, so it can be changed between them. */
  script: ModelScript;
  calls: Call[];
  close(): Promise<void>;
};

function sendError(response: ServerResponse, status: number, error: object): void {
  response.writeHead(status, { 'content-type': 'application/json' });
  response.end(JSON.stringify({ error }));
}

/** Starts a Chat Completions server on a free local port. */
export async function startLoopbackModel(changes?: Partial<ModelScript>): Promise<LoopbackModel> {
  const script = { ...defaultScript, ...changes };
  const calls: Call[] = [];

  async function answer(request: IncomingMessage, response: ServerResponse): Promise<unknown> {
    const sent = await text(request);
    const { authorization } = request.headers;
    const call: Call = { url: request.url, authorization, body: JSON.parse(sent), isOpen: true };
    calls.push(call);
    response.on('close', () => (call.isOpen = false));
    if (script.delayMs > 0) await pause(script.delayMs);

    const fault = call.body.stream ? script.replyFault : script.assessmentFault;
    // Errors quote the request, so that a test can see whether they are passed on.
    const message = `Could not answer: ${sent}`;
    switch (fault) {
      case 'stalls':
        return;
      case 'answers500':
        return sendError(response, 500, { message });
      case 'filtersPrompt':
        return sendError(response, 400, { message, code: 'content_filter' });
      default:
        return call.body.stream ? streamReply(response, script) : sendAssessment(response, script);
    }
  }

  const server = createServer((request, response) => {
    // Reading fails when the caller hangs up half-way through its request.
    answer(request, response).catch((error: Error) => response.destroy(error));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    settings: { baseUrl: `http://127.0.0.1:${port}/v1`, apiKey: 'loopback-key', model: 'loopback' },
    script,
    calls,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
