import { refreshAccount } from '../features/subscription/accountStorage';
import type { OpenedMember, RunningSync } from '../member';
import type { Services } from '../services';
import { showToast } from '../ui/toast';
import { runSync } from './runSync';
import { createScheduler } from './scheduler';
import { isEverythingSynced } from './syncStorage';
import { uploadMedia } from './uploadMedia';

const ACCOUNT_REFRESH_MS = 60 * 60_000;
const SOMETHING_FAILED = 'Something couldn’t sync. It is safe on this phone.';

/** Syncs at launch, after a member's save, on reconnecting and on returning to the app. */
export function startSync(
  { network, appState, clock, files }: Services,
  member: OpenedMember,
): RunningSync {
  let wasOffline = false;
  let accountDueAt = 0;

  async function syncRecords(): Promise<void> {
    const { pushed, failed } = await runSync(member, files);
    media.wake();
    if (failed > 0) showToast(SOMETHING_FAILED);

    if (!wasOffline || !(await isEverythingSynced(member.db))) return;
    wasOffline = false;
    if (pushed > 0) showToast('You’re back online, and everything is synced.');
  }

  async function syncMedia(): Promise<void> {
    const refused = await uploadMedia(member, files, records.wake);
    if (refused > 0) showToast(SOMETHING_FAILED);
  }

  async function syncAccount(): Promise<void> {
    accountDueAt = clock.now().getTime() + ACCOUNT_REFRESH_MS;
    await refreshAccount(member, clock);
  }

  // Apart, so that a long pull, a slow upload or a billing fault holds up neither of the others.
  const records = createScheduler(syncRecords);
  const media = createScheduler(syncMedia);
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
      media.stop();
      account.stop();
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
