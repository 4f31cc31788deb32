import type { StoredCheck } from './crisisStorage';

const MINUTE_MS = 60_000;
const PAUSE_MINUTES = 30;
/** A check-in at five to midnight should not be followed up ten minutes later. */
const EARLIEST_FOLLOW_UP_MINUTES = 4 * 60;
const LATEST_FOLLOW_UP_MINUTES = 7 * 24 * 60;

export type GuideHold =
  | { kind: 'none'; isJustAfterHardCheckIn: boolean }
  | { kind: 'paused' }
  | { kind: 'linesFirst'; check: StoredCheck };

function minutesSince({ body }: StoredCheck, now: Date): number {
  return (now.getTime() - Date.parse(body.finishedAt)) / MINUTE_MS;
}

/** One from a phone whose clock runs a year fast would otherwise be the latest for a year. */
function withoutFarFuture(checks: StoredCheck[], now: Date): StoredCheck[] {
  return checks.filter((check) => minutesSince(check, now) > -PAUSE_MINUTES);
}

/** `checks` are newest first. */
export function guideHoldOf(checks: StoredCheck[], now: Date): GuideHold {
  const past = withoutFarFuture(checks, now);
  const recent = past.filter((check) => minutesSince(check, now) < PAUSE_MINUTES);
  if (recent.some(({ body }) => body.tier === 3)) return { kind: 'paused' };

  const [latest] = past;
  if (latest?.body.tier === 2 && !latest.body.hasAcknowledgedLines) {
    return { kind: 'linesFirst', check: latest };
  }
  return { kind: 'none', isJustAfterHardCheckIn: recent.some(({ body }) => body.tier > 0) };
}

export function findCheckToFollowUp(
  checks: StoredCheck[],
  today: string,
  now: Date,
): StoredCheck | null {
  const check = withoutFarFuture(checks, now).find(({ body }) => body.tier >= 2);
  if (!check || check.body.isFollowedUp || check.body.localDate >= today) return null;

  const minutes = minutesSince(check, now);
  return minutes >= EARLIEST_FOLLOW_UP_MINUTES && minutes <= LATEST_FOLLOW_UP_MINUTES
    ? check
    : null;
}
