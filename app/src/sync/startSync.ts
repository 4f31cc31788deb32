import { refreshAccount } from '../features/subscription/accountStorage';
import type { OpenedMember, RunningSync } from '../member';
import type { Services } from '../services';
import { showFailure, showToast, withdrawToast } from '../ui/toast';
import { takeNewsOfLoss } from './damagedRecords';
import { runSync } from './runSync';
import { createScheduler } from './scheduler';
import { stoppableApi } from './stoppableApi';
import { isEverythingSynced } from './syncStorage';
import { uploadMedia } from './uploadMedia';
import { wakeAfterSaves } from './wakeAfterSaves';

const ACCOUNT_REFRESH_MS = 60 * 60_000;
const BACK_ONLINE = 'You’re back online, and everything is synced.';
const SOMETHING_FAILED = 'Something couldn’t sync. It is safe on this phone.';
const SOMETHING_DAMAGED =
  'Something you saved is damaged on our server. It will come back if another of your phones has it.';

/** Syncs at launch, after a member's save, on reconnecting and on returning to the app. */
export function startSync(
  { network, appState, clock, files }: Services,
  opened: OpenedMember,
): RunningSync {
  const member = { ...opened, api: stoppableApi(opened.api) };
  let wasOffline = false;
  let accountCheckedAt = 0;

  async function syncRecords(): Promise<void> {
    const { pushed, failed } = await runSync(member, files);
    media.wakeUnlessFailing();
    if (failed > 0) showFailure(SOMETHING_FAILED);
    if (await takeNewsOfLoss(member.db)) return showFailure(SOMETHING_DAMAGED);

    if (!wasOffline || !(await isEverythingSynced(member.db))) return;
    // The connection may have dropped just as this run ended.
    if (!network.isOnline()) return;
    wasOffline = false;
    if (pushed > 0) showToast(BACK_ONLINE);
  }

  async function syncMedia(): Promise<void> {
    const refused = await uploadMedia(member, files, records.wake);
    if (refused > 0) showFailure(SOMETHING_FAILED);
  }

  async function syncAccount(): Promise<void> {
    accountCheckedAt = clock.now().getTime();
    await refreshAccount(member, clock);
  }

  // Apart, so that a long pull, a slow upload or a billing fault holds up neither of the others.
  const records = createScheduler(syncRecords);
  const media = createScheduler(syncMedia);
  const account = createScheduler(syncAccount);

  function wakeAll(): void {
    account.wake();
    records.wake();
    media.wake();
  }

  const subscriptions = [
    wakeAfterSaves(member.db, appState, records),
    network.onChange(() => {
      if (network.isOnline()) return wakeAll();
      wasOffline = true;
      withdrawToast(BACK_ONLINE);
    }),
    appState.onChange((state) => {
      if (state === 'active') wakeAll();
    }),
    clock.onTick(() => {
      // Either way, or a clock that was set back would put the next check off.
      const elapsed = Math.abs(clock.now().getTime() - accountCheckedAt);
      if (elapsed >= ACCOUNT_REFRESH_MS) account.wake();
    }),
  ];
  wakeAll();

  return {
    syncNow: records.runNow,
    stop() {
      member.api.stop();
      records.stop();
      media.stop();
      account.stop();
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
