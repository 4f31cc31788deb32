import { lockAccount } from '../account/accountQueries.ts';
import { CodedError } from '../codedError.ts';
import { errorLine } from '../log.ts';
import type { Services } from '../services.ts';
import type { StoredRecord } from './pullQueries.ts';
import { markDamaged, resendRecords } from './pushQueries.ts';

/**
 * For rows that will not open. A phone that holds a good copy has already pulled past its row, so
 * each is numbered again, once, for every phone to hear of it.
 */
export async function announceDamage(
  { db, log }: Pick<Services, 'db' | 'log'>,
  userId: string,
  records: StoredRecord[],
): Promise<void> {
  log(errorLine('reading records', new CodedError('RECORD_DAMAGED', 'A record will not open.')));

  await db.transaction().execute(async (tx) => {
    await lockAccount(tx, userId);
    const newlyFound = await markDamaged(tx, userId, records);
    if (newlyFound.length > 0) await resendRecords(tx, userId, newlyFound);
  });
}
