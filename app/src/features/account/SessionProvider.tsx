import { createContext, type ReactNode, use, useSyncExternalStore } from 'react';
import { MemberContext } from '../../member';
import type { SessionState, SessionStore } from './sessionStore';

const SessionContext = createContext<SessionStore | null>(null);

export function SessionProvider({ store, children }: { store: SessionStore; children: ReactNode }) {
  const state = useSyncExternalStore(store.subscribe, store.get);
  return (
    <SessionContext value={store}>
      <MemberContext value={state.status === 'signedIn' ? state.member : null}>
        {children}
      </MemberContext>
    </SessionContext>
  );
}

export function useSession(): SessionStore {
  const store = use(SessionContext);
  if (!store) throw new Error('useSession needs <SessionProvider> above it.');
  return store;
}

export function useSessionStatus(): SessionState['status'] {
  const store = useSession();
  return useSyncExternalStore(store.subscribe, store.get).status;
}

/** False while the app does not know yet, or could not find out. */
export function useIsSignedOut(): boolean {
  const status = useSessionStatus();
  return status === 'signedOut' || status === 'refused' || status === 'deleted';
}
