import { fork } from 'node:child_process';

type Addresses = { url: string; databaseUrl: string };
type RunningServer = Addresses & { stop(): Promise<void> };

// From the repository's root, since Jest has no `import.meta` and Node's modules no `__dirname`.
const ENTRY = 'test/server/testServer.ts';

/** Runs the real server in a child process, on a database and a port of its own. */
export async function startServer(libraryFolder = 'content/modules'): Promise<RunningServer> {
  const child = fork(ENTRY, [libraryFolder], { execArgv: [] });
  const exited = new Promise((resolve) => child.once('exit', resolve));

  const addresses = await new Promise<Addresses>((resolve, reject) => {
    child.once('message', resolve);
    child.once('error', reject);
    child.once('exit', () => reject(new Error('The test server did not start. It printed why.')));
  });

  async function stop(): Promise<void> {
    child.kill();
    await exited;
  }
  return { ...addresses, stop };
}
