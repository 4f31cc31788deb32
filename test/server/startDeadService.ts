import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** Gives the `host:port` of a service that is down: it hangs up on every caller. */
export async function startDeadService(): Promise<string> {
  const server = createServer((socket) => socket.resetAndDestroy());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server[Symbol.asyncDispose]());

  const { port } = server.address() as AddressInfo;
  return `127.0.0.1:${port}`;
}
