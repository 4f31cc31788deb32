/** The log keeps an error's `code`, in capitals and underscores, and never its message. */
export class CodedError extends Error {
  readonly code: string;

  constructor(code: string, message: string) {
    super(message);
    this.code = code;
  }
}
