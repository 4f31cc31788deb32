import { createContext, use } from 'react';
import type { Api } from './api/api';
import type { Database } from './db/database';

export type OpenedMember = { id: string; db: Database; api: Api };
export type RunningSync = { syncNow(): Promise<void>; stop(): void };

/** Who is signed in, with their own database and their own line to the server. */
export type Member = OpenedMember & Pick<RunningSync, 'syncNow'>;

export const MemberContext = createContext<Member | null>(null);

/** For what also shows while signed out, such as help. */
export function useOptionalMember(): Member | null {
  return use(MemberContext);
}

export function useMember(): Member {
  const member = useOptionalMember();
  if (!member) throw new Error('This screen needs a signed-in member.');
  return member;
}
