import { createContext, type ReactNode, use, useEffect, useSyncExternalStore } from 'react';
import { MemberContext } from '../../member';
import type { SessionState, SessionStore } from './sessionStore';

const SessionContext = createContext<SessionStore | null>(null);

export function SessionProvider({ store, children }: { store: SessionStore; children: ReactNode }) {
  const state = useSyncExternalStore(store.subscribe, store.getState);

  // After the first render, so that help is on screen even if the database never opens.
  useEffect(() => {
    const resuming = store.resume();
    return () => void resuming.then(store.close);
  }, [store]);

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
  return useSyncExternalStore(store.subscribe, store.getState).status;
}
