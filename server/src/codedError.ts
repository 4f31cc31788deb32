const ERROR_CODE = /^[A-Z0-9_]{1,60}$/;

/** The log keeps an error's `code`, in capitals and underscores, and never its message. */
export class CodedError extends Error {
  readonly code: string;

  constructor(code: string, message: string) {
    super(message);
    this.code = code;
  }
}

/** Only a code in capitals and underscores, which cannot be a member's words. */
export function codeOf(error: unknown): string | undefined {
  const code = error instanceof Error && 'code' in error ? String(error.code) : '';
  return ERROR_CODE.test(code) ? code : undefined;
}
