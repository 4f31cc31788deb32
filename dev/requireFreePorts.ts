import { once } from 'node:events';
import { createServer } from 'node:net';

function adviceFor({ code }: NodeJS.ErrnoException, setting: string, port: number): string {
  if (code === 'EADDRINUSE') return `Port ${port} is taken: stop what is on it, or set ${setting}.`;
  if (code === 'EACCES') return `Port ${port} is not open to this user: set ${setting} to another.`;
  return 'HOST is not an address of this machine: correct it, or leave it unset.';
}

/** `ports` are by their settings' names. Expo's own advice is a flag that it cannot be given here. */
export async function requireFreePorts(host: string, ports: Record<string, number>): Promise<void> {
  for (const [setting, port] of Object.entries(ports)) {
    await using probe = createServer().listen(port, host);
    await once(probe, 'listening').catch((cause) => {
      throw new Error(adviceFor(cause, setting, port), { cause });
    });
  }
}
