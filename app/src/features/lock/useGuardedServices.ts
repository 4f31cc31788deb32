import { useLayoutEffect, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { MemberError } from '../../memberError';
import { createObservable, type Observable } from '../../observable';
import { type Services, useServices } from '../../services';

/** `mayLock`: the lock is on and the member is away, so the next to look may be someone else. */
type LockState = { isLocked: boolean; mayLock: boolean };

const NOT_SHARED = 'Nothing was shared, because you had left the app. Please try again.';

function guard(services: Services, lock: Observable<LockState>): Services {
  const { dialogs, files, sharing } = services;
  const isOpen = () => !lock.get().isLocked && !lock.get().mayLock;

  async function shareFile(path: string): Promise<void> {
    if (!isOpen()) {
      await files.remove(path);
      throw new MemberError(NOT_SHARED);
    }
    // An iPhone's sheet stays above the lock, so it is left with nothing to send. On Android the
    // app locks only after the sheet has gone, and the app that was chosen may still be reading.
    const stopWatching = lock.subscribe(() => {
      if (lock.get().isLocked && Platform.OS === 'ios') void files.remove(path);
    });
    await sharing.shareFile(path).finally(stopWatching);
  }

  return {
    ...services,
    dialogs: {
      confirm: async (question) => isOpen() && (await dialogs.confirm(question)) && isOpen(),
    },
    sharing: { ...sharing, shareFile },
  };
}

/**
 * The system draws dialogs and share sheets above the lock, and the app cannot close them. With
 * these services none opens there, and a dialog that was left open can only answer no.
 */
export function useGuardedServices({ isLocked, mayLock }: LockState): Services {
  const services = useServices();
  const [lock] = useState(() => createObservable({ isLocked, mayLock }));
  useLayoutEffect(() => lock.set({ isLocked, mayLock }), [lock, isLocked, mayLock]);
  return useMemo(() => guard(services, lock), [services, lock]);
}
