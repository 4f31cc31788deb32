import type { RateLimitOptions } from '@fastify/rate-limit';
import { Refusal } from './refusal.ts';

/** Requests a minute from one IP address, as counted by each server process. */
export type RateLimits = {
  general: number;
  /** For each route that a member seldom needs, and that is worth abusing. */
  strict: number;
};

/** Generous, because a mobile carrier puts many members behind one address. */
export const RATE_LIMITS: RateLimits = { general: 600, strict: 20 };

export function perMinute(max: number): RateLimitOptions {
  return {
    max,
    timeWindow: '1 minute',
    errorResponseBuilder: () =>
      new Refusal('tooManyRequests', 'That was a lot at once. Wait a minute, then try again.'),
  };
}
