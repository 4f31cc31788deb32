import type { TaskList } from 'graphile-worker';
import { unsealToken } from '../auth/apple/sealedToken.ts';
import { deleteCodesExpiredBefore } from '../auth/codeQueries.ts';
import { dayBefore } from '../auth/codeRules.ts';
import { confirmPurchase, recheckLapsed } from '../billing/followStores.ts';
import { eraseAccount } from '../deletion/eraseAccount.ts';
import { repeatDeletions } from '../deletion/repeatDeletions.ts';
import { deleteOldErrorReports } from '../errorReports/errorReportQueries.ts';
import {
  countStrayFiles,
  removeAbandonedUploads,
  removeUnnamedFiles,
} from '../media/sweepMedia.ts';
import type { Services } from '../services.ts';

/** In UTC. Each runs on one server only, and `fill` makes up a run that fell while none was up. */
export const CRONTAB = `
  */10 * * * * recheckLapsed
  0 * * * * repeatDeletions
  0 * * * * deleteOldCodes
  0 2 * * * deleteOldErrorReports ?fill=1d
  0 3 * * * removeUnnamedFiles ?fill=1d
  10 3 * * * removeAbandonedUploads ?fill=1d
  0 4 * * 0 countStrayFiles ?fill=1w
`;

export function createTasks(services: Services): TaskList {
  const { db, appleSignIn, masterKey, now } = services;

  return {
    eraseAccount: (job) => eraseAccount(services, job),
    revokeAppleToken: (job) => appleSignIn.revoke(unsealToken(masterKey, job.sealedToken)),
    confirmPurchase: (job) => confirmPurchase(services, job),

    recheckLapsed: () => recheckLapsed(services),
    repeatDeletions: () => repeatDeletions(services),
    deleteOldCodes: () => deleteCodesExpiredBefore(db, dayBefore(now())),
    deleteOldErrorReports: () => deleteOldErrorReports(db, now()),
    removeUnnamedFiles: () => removeUnnamedFiles(services),
    removeAbandonedUploads: () => removeAbandonedUploads(services),
    countStrayFiles: () => countStrayFiles(services),
  };
}
