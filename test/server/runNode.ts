import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';

type Outcome = { exitCode: number | null; stdout: string; stderr: string };

type NodeProcess = {
  ended: Promise<Outcome>;
  /** Waits for the pattern on standard output, and gives the text that matched. */
  printed(pattern: RegExp): Promise<string>;
  stop(signal?: NodeJS.Signals): Promise<Outcome>;
};

export const LOOPBACK_URL = /http:\/\/127\.0\.0\.1:\d+/;

/** Without it, each process spends much of its life compiling the same files as the last. */
const NODE_COMPILE_CACHE = 'node_modules/.cache/node';

/** Starts Node with only the environment that is given. The caller stops it. */
export function startNode(args: string[], env: NodeJS.ProcessEnv): NodeProcess {
  const child = spawn(process.execPath, args, { env: { NODE_COMPILE_CACHE, ...env } });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  const ended = once(child, 'close').then(() => ({ exitCode: child.exitCode, ...output }));

  async function printed(pattern: RegExp): Promise<string> {
    const match = pattern.exec(output.stdout);
    if (match) return match[0];
    if (child.stdout.closed) throw new Error(`It ended without printing that: ${output.stderr}`);

    await Promise.race([once(child.stdout, 'data'), ended]);
    return printed(pattern);
  }

  function stop(signal?: NodeJS.Signals): Promise<Outcome> {
    child.kill(signal);
    return ended;
  }

  return { ended, printed, stop };
}

/** Runs Node for one test. */
export function runNode(args: string[], env: NodeJS.ProcessEnv): NodeProcess {
  const node = startNode(args, env);
  onTestFinished(async () => {
    await node.stop('SIGKILL');
  });
  return node;
}
