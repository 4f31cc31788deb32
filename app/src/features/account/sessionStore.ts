import { type Session, session } from '@self-care/domain/api/auth';
import type { QueryClient } from '@tanstack/react-query';
import { createApi } from '../../api/api';
import type { Member, OpenedMember, RunningSync } from '../../member';
import { refreshReads } from '../../queryClient';
import type { Services } from '../../services';
import { hasMemberDatabase, openMemberDatabase } from './memberDatabase';

const SESSION_KEY = 'session';

export type SessionState =
  | { status: 'opening' | 'failed' | 'signedOut' | 'refused' }
  | { status: 'signedIn'; member: Member };

export type SessionStore = {
  getState(): SessionState;
  subscribe(listener: () => void): () => void;
  /** Opens the records of whoever was signed in when the app last ran. */
  resume(): Promise<void>;
  signIn(session: Session): Promise<void>;
  /** Closes the member's database and leaves them signed in. */
  close(): Promise<void>;
};

export function createSessionStore(
  services: Services,
  queryClient: QueryClient,
  startSync: (member: OpenedMember) => RunningSync,
): SessionStore {
  const listeners = new Set<() => void>();
  let state: SessionState = { status: 'opening' };
  let open: { token: string; close(): Promise<void> } | null = null;

  function setState(next: SessionState): void {
    state = next;
    for (const listener of listeners) listener();
  }

  async function close(): Promise<void> {
    const closing = open;
    open = null;
    await closing?.close();
    queryClient.clear();
  }

  /** Hides the member's records and deletes none of them. */
  async function endRefusedSession(token: string): Promise<void> {
    // A late answer to an earlier session must not end this one.
    if (open?.token !== token) return;
    setState({ status: 'refused' });
    await close();
    await services.secureStore.remove(SESSION_KEY);
  }

  async function openMember({ userId, token }: Session): Promise<void> {
    const db = await openMemberDatabase(services, userId);
    const api = createApi(services.server, { token, onSessionEnd: () => endRefusedSession(token) });
    const stopRefreshing = db.onCommit(() => refreshReads(queryClient));
    const sync = startSync({ id: userId, db, api });

    open = {
      token,
      close() {
        sync.stop();
        stopRefreshing();
        return db.close();
      },
    };
    setState({ status: 'signedIn', member: { id: userId, db, api, syncNow: sync.syncNow } });
  }

  async function openStoredSession(): Promise<void> {
    const json = await services.secureStore.read(SESSION_KEY);
    const stored = json === null ? null : session.parse(JSON.parse(json));
    if (stored && (await hasMemberDatabase(services, stored.userId))) return openMember(stored);

    // iOS keeps the keychain after an uninstall, and a new install should not be signed in.
    if (stored) await services.secureStore.remove(SESSION_KEY);
    setState({ status: 'signedOut' });
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    resume: () => openStoredSession().catch(() => setState({ status: 'failed' })),
    async signIn(newSession) {
      await services.secureStore.write(SESSION_KEY, JSON.stringify(newSession));
      await openMember(newSession).catch(() => setState({ status: 'failed' }));
    },
    close,
  };
}
