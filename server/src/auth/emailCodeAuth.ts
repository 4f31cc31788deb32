import { type KeyObject, randomInt, timingSafeEqual } from 'node:crypto';
import type { Database } from '../db/database.ts';
import { Refusal } from '../http/refusal.ts';
import type { AuthService, DeliverCode } from './authService.ts';
import { codeHash } from './codeHash.ts';
import { forgetLastSend, lockCodeState, saveCodeState } from './codeQueries.ts';
import * as rules from './codeRules.ts';

const LOCKED_OUT = 'Too many wrong codes were tried for this address. Try again in 24 hours.';
const JUST_SENT = 'We’ve just sent a code. Give it a moment to arrive before asking for another.';
const SENT_TOO_OFTEN = 'We’ve sent several codes already. Use the newest, or ask again in an hour.';
const NOT_SENT = 'We couldn’t send the email. Check the address, or try again in a moment.';

type Options = {
  db: Database;
  masterKey: KeyObject;
  now: () => Date;
  deliverCode: DeliverCode;
  sendLimits?: rules.SendLimits;
};

/** Knows nothing of accounts, so no answer can show whether an address has one. */
export function createEmailCodeAuth(options: Options): AuthService {
  const { db, masterKey, now, deliverCode, sendLimits = rules.SEND_LIMITS } = options;
  const hash = (...parts: string[]): Buffer => codeHash(masterKey, ...parts);

  function reasonNotToSend(state: rules.CodeState): string | null {
    if (rules.isLockedOut(state, now())) return LOCKED_OUT;
    if (rules.wasSentTooOften(state, sendLimits, now())) return SENT_TOO_OFTEN;
    if (rules.wasJustSent(state, sendLimits, now())) return JUST_SENT;
    return null;
  }

  function issueCode(email: string): Promise<string> {
    return db.transaction().execute(async (tx) => {
      const state = await lockCodeState(tx, hash(email));
      const reason = reasonNotToSend(state);
      if (reason) throw new Refusal('tooManyRequests', reason);

      const code = String(randomInt(1_000_000)).padStart(6, '0');
      await saveCodeState(tx, hash(email), rules.afterSending(state, hash(email, code), now()));
      return code;
    });
  }

  async function sendCode(email: string): Promise<void> {
    const code = await issueCode(email);
    try {
      await deliverCode(email, code);
    } catch (cause) {
      await forgetLastSend(db, hash(email));
      throw new Refusal('unavailable', NOT_SENT, { cause });
    }
  }

  function redeemCode(email: string, code: string): Promise<boolean> {
    return db.transaction().execute(async (tx) => {
      const state = await lockCodeState(tx, hash(email));
      if (rules.isLockedOut(state, now())) throw new Refusal('tooManyRequests', LOCKED_OUT);
      if (!rules.isUsable(state, now())) return false;

      const isRight = timingSafeEqual(state.codeHash, hash(email, code));
      const next = isRight ? rules.afterRightGuess(state) : rules.afterWrongGuess(state, now());
      await saveCodeState(tx, hash(email), next);
      return isRight;
    });
  }

  return { sendCode, redeemCode };
}
