import type { QueryClient } from '@tanstack/react-query';
import { createSessionStore, type SessionStore } from './features/account/sessionStore';
import { reportError } from './features/errorReports/reportError';
import type { OpenedMember, RunningSync } from './member';
import { createPreferences, type PhonePreferences } from './preferences';
import { createQueryClient, refreshReads } from './queryClient';
import type { Services } from './services';
import { startBackgroundWork } from './startBackgroundWork';

type Stores = { queryClient: QueryClient; preferences: PhonePreferences; session: SessionStore };

/** The state that one launch of the app keeps outside React. */
export function createStores(services: Services): Stores {
  const queryClient = createQueryClient();
  const preferences = createPreferences(services.preferenceStore);

  function whileSignedIn(member: OpenedMember): RunningSync {
    const stopRefreshing = member.db.onCommit(() => refreshReads(queryClient));
    // Permissions and biometrics change in the phone's own settings, where nothing commits.
    const stopWatchingReturns = services.appState.onChange(
      (state) => state === 'active' && refreshReads(queryClient),
    );
    const work = startBackgroundWork(services, member);

    return {
      syncNow: work.syncNow,
      stop() {
        stopRefreshing();
        stopWatchingReturns();
        work.stop();
        queryClient.clear();
      },
    };
  }

  const session = createSessionStore(services, {
    preferences,
    whileSignedIn,
    onFailure: (error) => reportError(services, 'openDatabase', error),
  });
  return { queryClient, preferences, session };
}
