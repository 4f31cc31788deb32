import { DatabaseError } from 'pg';
import { codeOf } from '../codedError.ts';

const NO_SUCH_TABLE = '42P01';

/** Gives PostgreSQL's reason for turning a connection down, or null if no server answered. */
export function reasonRefused(error: unknown): string | null {
  if (!(error instanceof Error)) return null;
  // pg gives up by itself when it lacks a password, or cannot have the TLS that was asked for.
  const wasAnswered = error instanceof DatabaseError || /password|SSL|cert/.test(error.message);
  return wasAnswered ? error.message : null;
}

/** One sentence for an operator, on a command's first use of DATABASE_URL. */
export function explainFailure(error: unknown): string {
  const code = codeOf(error);
  if (code === 'ERR_INVALID_URL') {
    return 'DATABASE_URL must be a postgresql:// address, with its password percent-encoded.';
  }
  if (code === NO_SUCH_TABLE) {
    return 'The database at DATABASE_URL has no tables yet. Start the server once first.';
  }

  const reason = reasonRefused(error);
  if (reason) return `PostgreSQL refused DATABASE_URL (${reason}).`;
  return 'No PostgreSQL server answers at DATABASE_URL: start it, or correct the address.';
}
