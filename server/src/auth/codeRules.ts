import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';
import { subSeconds } from 'date-fns/subSeconds';

export const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;
const FAILURES_PER_DAY = 10;

export type SendLimits = { pauseSeconds: number; perHour: number };

export const SEND_LIMITS: SendLimits = { pauseSeconds: 30, perHour: 5 };

/** An address's newest code, with the times of its recent emails and wrong guesses. */
export type CodeState = {
  codeHash: Buffer;
  expiresAt: Date;
  triesLeft: number;
  sends: Date[];
  failures: Date[];
};

export const NO_CODE: CodeState = {
  codeHash: Buffer.alloc(0),
  expiresAt: new Date(0),
  triesLeft: 0,
  sends: [],
  failures: [],
};

function since(start: Date, times: Date[]): Date[] {
  return times.filter((time) => time > start);
}

/** No rule looks further back than this. */
export function dayBefore(now: Date): Date {
  return subHours(now, 24);
}

export function isLockedOut({ failures }: CodeState, now: Date): boolean {
  return since(dayBefore(now), failures).length >= FAILURES_PER_DAY;
}

export function wasJustSent({ sends }: CodeState, limits: SendLimits, now: Date): boolean {
  return since(subSeconds(now, limits.pauseSeconds), sends).length > 0;
}

export function wasSentTooOften({ sends }: CodeState, limits: SendLimits, now: Date): boolean {
  return since(subHours(now, 1), sends).length >= limits.perHour;
}

export function isUsable({ triesLeft, expiresAt }: CodeState, now: Date): boolean {
  return triesLeft > 0 && now < expiresAt;
}

export function afterSending(state: CodeState, codeHash: Buffer, now: Date): CodeState {
  return {
    codeHash,
    expiresAt: addMinutes(now, CODE_MINUTES),
    triesLeft: TRIES_PER_CODE,
    sends: [...since(dayBefore(now), state.sends), now],
    failures: since(dayBefore(now), state.failures),
  };
}

export function afterRightGuess(state: CodeState): CodeState {
  return { ...state, triesLeft: 0 };
}

export function afterWrongGuess(state: CodeState, now: Date): CodeState {
  return { ...state, triesLeft: state.triesLeft - 1, failures: [...state.failures, now] };
}
