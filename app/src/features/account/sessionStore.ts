import type { Session } from '@self-care/domain/api/auth';
import { createApi, type SessionEnd } from '../../api/api';
import type { Database } from '../../db/database';
import type { Member, OpenedMember, RunningSync } from '../../member';
import { createObservable, type Observable } from '../../observable';
import type { PhonePreferences } from '../../preferences';
import type { Services } from '../../services';
import { eraseMember, finishErasing } from './eraseMember';
import { openMemberDatabase } from './memberDatabase';
import { findSession, forgetSession, storeSession } from './storedSession';

type StatusWithoutMember = 'opening' | 'failed' | 'signedOut' | 'refused' | 'deleted';

export type SessionState = { status: StatusWithoutMember } | { status: 'signedIn'; member: Member };

export type SessionStore = Observable<SessionState> & {
  /** Opens the records of whoever was signed in when the app last ran. */
  resume(): Promise<void>;
  signIn(session: Session): Promise<void>;
  /** Hides the member's records and deletes none of them. It needs no connection. */
  signOut(): Promise<void>;
  /** Call it only once the server has deleted the account. */
  eraseFromPhone(): Promise<void>;
  /** Closes the member's database and leaves them signed in. */
  close(): Promise<void>;
};

type Options = {
  preferences: PhonePreferences;
  whileSignedIn(member: OpenedMember): RunningSync;
  onFailure(error: unknown): void;
};

export function createSessionStore(
  services: Services,
  { preferences, whileSignedIn, onFailure }: Options,
): SessionStore {
  const state = createObservable<SessionState>({ status: 'opening' });
  let opened: (Session & { db: Database }) | null = null;
  let running: RunningSync | null = null;

  function stopRunning(): void {
    running?.stop();
    running = null;
  }

  /** The database stays open until the next sign-in, since an editor saves as its screen goes. */
  function hideRecords(status: StatusWithoutMember): void {
    state.set({ status });
    stopRunning();
  }

  function fail(error: unknown): void {
    hideRecords('failed');
    onFailure(error);
  }

  async function close(): Promise<void> {
    const db = opened?.db;
    opened = null;
    stopRunning();
    await db?.close();
  }

  async function signOut(): Promise<void> {
    await forgetSession(services);
    hideRecords('signedOut');
    if (opened) await preferences.forgetMember(opened.userId);
  }

  async function eraseFromPhone(): Promise<void> {
    if (!opened) return;
    const { userId } = opened;
    hideRecords('opening');
    await close();
    await eraseMember(services, preferences, userId);
    state.set({ status: 'deleted' });
  }

  async function endSession(token: string, reason: SessionEnd): Promise<void> {
    // A late answer to an earlier session must not end this one.
    if (opened?.token !== token) return;
    if (reason === 'accountDeleted') return eraseFromPhone();
    if (state.get().status !== 'signedIn') return;
    hideRecords('refused');
    await forgetSession(services);
  }

  async function open({ userId, token }: Session): Promise<void> {
    await preferences.claimFor(userId);
    const db = await openMemberDatabase(services, userId);
    opened = { userId, token, db };

    const onSessionEnd = (reason: SessionEnd) => endSession(token, reason).catch(fail);
    const member = { id: userId, db, api: createApi(services.server, { token, onSessionEnd }) };
    running = whileSignedIn(member);
    state.set({ status: 'signedIn', member: { ...member, syncNow: running.syncNow } });
  }

  async function resume(): Promise<void> {
    await finishErasing(services, preferences);
    const session = await findSession(services);
    if (session) await open(session);
    else state.set({ status: 'signedOut' });
  }

  async function signIn(session: Session): Promise<void> {
    await close();
    await finishErasing(services, preferences);
    await storeSession(services, session);
    await open(session).catch(fail);
  }

  return {
    get: state.get,
    subscribe: state.subscribe,
    resume: () => resume().catch(fail),
    signIn,
    signOut,
    eraseFromPhone: () => eraseFromPhone().catch(fail),
    close,
  };
}
