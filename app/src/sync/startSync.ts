import { refreshAccount } from '../features/subscription/accountStorage';
import type { OpenedMember, RunningSync } from '../member';
import type { Services } from '../services';
import { showToast } from '../ui/toast';
import { runSync, type SyncOutcome } from './runSync';
import { createScheduler } from './scheduler';

const ACCOUNT_REFRESH_MS = 60 * 60_000;

function announce({ pushed, failed }: SyncOutcome, wasOffline: boolean): void {
  if (failed > 0) showToast('Something couldn’t sync. It is safe on this phone.');
  else if (pushed > 0 && wasOffline) showToast('You’re back online, and everything is synced.');
}

/** Syncs at launch, after a member's save, on reconnecting and on returning to the app. */
export function startSync(
  { network, appState, clock, files }: Services,
  member: OpenedMember,
): RunningSync {
  let wasOffline = false;
  let accountDueAt = 0;

  async function syncRecords(): Promise<void> {
    announce(await runSync(member, files), wasOffline);
    wasOffline = false;
  }

  async function syncAccount(): Promise<void> {
    accountDueAt = clock.now().getTime() + ACCOUNT_REFRESH_MS;
    await refreshAccount(member, clock);
  }

  // Apart, so that a long first pull cannot hold up a renewal, nor a billing fault the records.
  const records = createScheduler(syncRecords);
  const account = createScheduler(syncAccount);

  function wakeBoth(): void {
    account.wake();
    records.wake();
  }

  const subscriptions = [
    member.db.onCommit((author) => {
      if (author === 'member') records.wakeWhenQuiet();
    }),
    network.onChange(() => {
      if (network.isOnline()) wakeBoth();
      else wasOffline = true;
    }),
    appState.onChange((state) => {
      if (state === 'active') wakeBoth();
    }),
    clock.onTick(() => {
      if (clock.now().getTime() >= accountDueAt) account.wake();
    }),
  ];
  wakeBoth();

  return {
    syncNow: records.runNow,
    stop() {
      records.stop();
      account.stop();
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
