import { addHours } from 'date-fns/addHours';
import { fakeAppleSignIn } from '../../dev/fakes/fakeAppleSignIn.ts';
import { fakeGuideModel } from '../../dev/fakes/fakeGuideModel.ts';
import { fakeMasterKey as masterKey } from '../../dev/fakes/fakeMasterKey.ts';
import { createFakeStores, type Grant, sevenDayTrial } from '../../dev/fakes/fakeStores.ts';
import { logErrors } from '../../dev/logErrors.ts';
import type { SendLimits } from '../../server/src/auth/codeRules.ts';
import { createEmailCodeAuth } from '../../server/src/auth/emailCodeAuth.ts';
import type { LogLine } from '../../server/src/log.ts';
import type { Services } from '../../server/src/services.ts';

/** The newest code sent to each address. */
export type Mailbox = Map<string, string>;

export const OUT_OF_REACH = 1_000_000_000;

function subscriptionThatIs(status: string, now: Date): Grant | null {
  if (status === 'trial') return sevenDayTrial(now);
  if (status === 'active') return { status, until: addHours(now, 30 * 24) };
  if (status === 'expired') return { status: 'active', until: addHours(now, -24) };
  return null;
}

/** Tests damage rows on purpose. */
function logSurprises(line: LogLine): void {
  if (line.event === 'error' && line.code !== 'RECORD_DAMAGED') logErrors(line);
}

type Options = Pick<Services, 'db' | 'mediaDir' | 'now'> & {
  mailbox: Mailbox;
  sendLimits?: SendLimits;
};

/** The real sign-in with its mail kept in memory, and receipts whose token is the status wanted. */
export function createTestServices({ db, mediaDir, now, mailbox, sendLimits }: Options): Services {
  async function deliverCode(email: string, code: string): Promise<void> {
    mailbox.set(email, code);
  }

  return {
    db,
    auth: createEmailCodeAuth({ db, masterKey, now, deliverCode, sendLimits }),
    appleSignIn: fakeAppleSignIn,
    guideModel: fakeGuideModel,
    guideProvider: 'Test AI',
    operator: { name: 'Test operator', email: 'operator@example.com' },
    stores: createFakeStores((token) => subscriptionThatIs(token, now())),
    mediaDir,
    masterKey,
    now,
    log: logSurprises,
    rateLimits: { general: OUT_OF_REACH, strict: OUT_OF_REACH },
    trustedProxies: [],
  };
}
