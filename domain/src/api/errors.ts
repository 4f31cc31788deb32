import { z } from 'zod';

/**
 * The body of every refusal from our server. `message` is fit to show a member. `code` is any
 * string, so that an older phone can still show a refusal that a newer server added.
 */
export const refusal = z.object({ code: z.string(), message: z.string() });

export type ErrorCode =
  | 'invalidRequest'
  | 'tooLarge'
  | 'notFound'
  | 'tooManyRequests'
  | 'wrongCode'
  | 'appleRefused'
  | 'sessionRefused'
  | 'accountDeleted'
  | 'subscriptionNeeded'
  | 'purchaseRefused'
  | 'notificationRefused'
  | 'consentNeeded'
  | 'dailyLimit'
  | 'mediaRefused'
  | 'storageFull'
  | 'serverFull'
  | 'unavailable'
  | 'serverError';
