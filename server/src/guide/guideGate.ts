import { entitlementOf } from '../billing/entitlementQueries.ts';
import { requireEntitlement } from '../billing/requireEntitlement.ts';
import { Refusal } from '../http/refusal.ts';
import type { Member } from '../keys/memberKey.ts';
import type { Services } from '../services.ts';
import { openSetting } from '../sync/openSetting.ts';
import { readStanding } from './standingQueries.ts';
import { countMessage } from './usageQueries.ts';

const MESSAGES_PER_DAY = 300;

const NO_CONSENT = 'The guide needs your agreement before it can read your messages.';
const OVER_LIMIT = `The guide answers up to ${MESSAGES_PER_DAY} messages a day. It will be back within 24 hours.`;

/** Throws a `Refusal` unless this member's message may go to the model. */
export async function admitMessage(
  { db, guideProvider, log, now }: Pick<Services, 'db' | 'guideProvider' | 'log' | 'now'>,
  member: Member,
): Promise<void> {
  const { subscription, consent } = await readStanding(db, member.id);
  requireEntitlement(entitlementOf(subscription, now()), 'The guide');

  const settings = consent && (await openSetting({ db, log }, member, consent));
  const hasAgreed = settings?.guideConsent?.provider === guideProvider;
  if (!hasAgreed) throw new Refusal('consentNeeded', NO_CONSENT);

  const messagesToday = await countMessage(db, member.id, now());
  if (messagesToday > MESSAGES_PER_DAY) throw new Refusal('dailyLimit', OVER_LIMIT);
}
