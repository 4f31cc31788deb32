import type { ErrorCode } from '@self-care/domain/api/errors';
import { MemberError } from '../memberError';

/** Our own server said no, and why. */
export class RefusedError extends MemberError {
  readonly code: string;

  constructor(code: string, message: string) {
    super(message);
    this.code = code;
  }
}

/** No answer, or one from something other than our server, such as a hotel's sign-in page. */
export class UnreachableError extends MemberError {
  constructor() {
    super('We couldn’t connect. Check your connection and try again.');
  }
}

export function unreachable(): never {
  throw new UnreachableError();
}

export function isRefusal(error: unknown, code: ErrorCode): boolean {
  return error instanceof RefusedError && error.code === code;
}
