import { HIGH_RISK_REPLY } from '@self-care/domain/guide/fixedReplies';
import type { Stored } from '../../db/readRecords';

const MINUTE_MS = 60_000;
const IDLE_MS = 30 * MINUTE_MS;
const AI_NOTICE_EVERY_MS = 3 * 60 * MINUTE_MS;

export function hasGoneIdle(lastActiveAt: string, now: Date): boolean {
  return now.getTime() - Date.parse(lastActiveAt) >= IDLE_MS;
}

/** The guide's own answer follows the fixed one only when it is asked for, after a check-in. */
export function isAwaitingReply({ body }: Stored<'messages'>, failure: Error | null): boolean {
  return body.role === 'user' || (failure !== null && body.text === HIGH_RISK_REPLY);
}

/** True at the conversation's start, and for the first message of each three hours after it. */
export function needsAiNotice(
  message: Stored<'messages'>,
  previous: Stored<'messages'> | undefined,
  startedAt: string,
): boolean {
  if (!previous) return true;
  const periodOf = ({ body }: Stored<'messages'>) =>
    Math.trunc((Date.parse(body.createdAt) - Date.parse(startedAt)) / AI_NOTICE_EVERY_MS);
  return periodOf(message) > periodOf(previous);
}
