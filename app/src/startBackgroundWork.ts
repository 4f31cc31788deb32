import { deliverReceipt } from './features/subscription/accountStorage';
import { tidyVault } from './features/vault/tidyVault';
import type { OpenedMember, RunningSync } from './member';
import type { Services } from './services';
import { startLibrarySync } from './sync/startLibrarySync';
import { startSync } from './sync/startSync';

/** Everything that runs behind the screens while a member is signed in. */
export function startBackgroundWork(services: Services, member: OpenedMember): RunningSync {
  void tidyVault(services, member);
  const sync = startSync(services, member);
  const stopLibrarySync = startLibrarySync(services, member);
  const stopWatchingPurchases = services.billing.watchPurchases((receipt) =>
    deliverReceipt(member, services.clock, receipt),
  );

  return {
    syncNow: sync.syncNow,
    stop() {
      sync.stop();
      stopLibrarySync();
      stopWatchingPurchases();
    },
  };
}
