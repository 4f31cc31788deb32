import type { ErrorCode } from '@self-care/domain/api/errors';

const statuses: Record<ErrorCode, number> = {
  invalidRequest: 400,
  wrongCode: 400,
  appleRefused: 400,
  // A 401 signs the phone out, so no other refusal may use it.
  sessionRefused: 401,
  subscriptionNeeded: 402,
  consentNeeded: 403,
  mediaRefused: 403,
  notificationRefused: 403,
  notFound: 404,
  accountDeleted: 410,
  tooLarge: 413,
  storageFull: 413,
  purchaseRefused: 422,
  tooManyRequests: 429,
  dailyLimit: 429,
  serverError: 500,
  unavailable: 503,
  serverFull: 507,
};

/** Throw one to end a request. The member reads `message`; only the log hears of a `cause`. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: { code: ErrorCode; message: string };

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.status = statuses[code];
    this.body = { code, message };
  }
}
