import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs `content:publish`. It prints any fault in a file, and the old library then stays. */
export async function runPublisher(databaseUrl: string, folder?: string): Promise<void> {
  const args = ['scripts/publishContent.ts', ...(folder ? [folder] : [])];
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  await once(spawn(process.execPath, args, { env, stdio: 'inherit' }), 'exit');
}
