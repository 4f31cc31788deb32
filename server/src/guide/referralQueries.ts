import type { RiskFlag } from '@self-care/domain/safety/riskFlag';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import { utcDayOf } from '../utcDay.ts';

type ReferralCount = { day: string; riskFlag: RiskFlag; count: number };

/** Some laws ask for a yearly count of crisis referrals. Nothing here says whose they were. */
export async function countReferral(db: Database, riskFlag: RiskFlag, now: Date): Promise<void> {
  if (riskFlag === 'none') return;

  await db
    .insertInto('crisis_referrals')
    .values({ day: utcDayOf(now), risk_flag: riskFlag, count: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['day', 'risk_flag'])
        .doUpdateSet({ count: sql`crisis_referrals.count + 1` }),
    )
    .execute();
}

export function listReferralCounts(db: Database): Promise<ReferralCount[]> {
  return db
    .selectFrom('crisis_referrals')
    .select(['day', 'risk_flag as riskFlag', 'count'])
    .orderBy('day')
    .orderBy('risk_flag')
    .execute();
}
