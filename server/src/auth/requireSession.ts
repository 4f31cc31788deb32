import type { KeyObject } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import type { Database } from '../db/database.ts';
import type { App } from '../http/createApp.ts';
import { Refusal } from '../http/refusal.ts';
import { type Member, unwrapMember } from '../keys/memberKey.ts';
import { findSessionUser, isDeletedToken } from './sessionQueries.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Whose token the request carried. Only the routes of a `SignedInApp` have it. */
    member: Member;
  }
}

export const ACCOUNT_DELETED = 'This account has been deleted.';

/** A scope of the app on which `requireSession` has been called. */
export type SignedInApp = App;

export function bearerTokenOf({ headers }: FastifyRequest): string {
  return headers.authorization?.match(/^Bearer (\S+)$/i)?.[1] ?? '';
}

async function refusalOf(db: Database, token: string): Promise<Refusal> {
  if (await isDeletedToken(db, token)) return new Refusal('accountDeleted', ACCOUNT_DELETED);
  return new Refusal('sessionRefused', 'Please sign in again.');
}

export function requireSession(scope: App, db: Database, masterKey: KeyObject): void {
  scope.decorateRequest('member');

  // preParsing comes after the rate limit, which onRequest would escape, and before the body.
  scope.addHook('preParsing', async (request) => {
    const token = bearerTokenOf(request);
    const user = await findSessionUser(db, token);
    if (!user) throw await refusalOf(db, token);
    request.member = unwrapMember(masterKey, user.id, user.wrappedKey);
  });
}
