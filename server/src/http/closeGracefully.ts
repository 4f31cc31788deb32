import type { App } from './createApp.ts';

/** Inside the 30 seconds that most hosts allow before they kill a process. */
const GRACE_MS = 25_000;
const SWEEP_MS = 100;

/** The listeners stay, because one Ctrl-C can arrive twice: from the terminal, and from npm. */
export function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

/** Takes no new connections, and lets the requests under way finish. */
export async function closeGracefully(app: App): Promise<void> {
  // Node closes only the connections that are idle now. A busy one would linger after its answer.
  const sweep = setInterval(() => app.server.closeIdleConnections(), SWEEP_MS);
  const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}
