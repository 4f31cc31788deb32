import { Logger, type RunnerOptions } from 'graphile-worker';
import type { Pool } from 'pg';
import { errorLine, type Log } from '../log.ts';

/** What every use of graphile-worker shares. */
export function queueOptions(pgPool: Pool, log: Log): RunnerOptions {
  // Its own log prints error messages, which can quote a path or a token.
  const logger = new Logger(() => (level, _message, details) => {
    const job = details?.job as { task_identifier: string } | undefined;
    if (level === 'error') log(errorLine(`job ${job?.task_identifier ?? 'queue'}`, details?.error));
  });

  // Unless outcomes are batched, a connection lost while saving one ends the process.
  const worker = { completeJobBatchDelay: 0, failJobBatchDelay: 0 };
  return { pgPool, logger, noHandleSignals: true, preset: { worker } };
}
