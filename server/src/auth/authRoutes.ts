import { session } from '@self-care/domain/api/auth';
import { findOrCreateUser } from '../account/accountQueries.ts';
import type { Database } from '../db/database.ts';
import type { App } from '../http/createApp.ts';
import { perMinute } from '../http/rateLimits.ts';
import type { Services } from '../services.ts';
import { addressAndCodeBody, addressBody, requireCode } from './requireCode.ts';
import { bearerTokenOf, type SignedInApp } from './requireSession.ts';
import { createSession, deleteOtherSessions, deleteSession } from './sessionQueries.ts';

type SignInServices = Pick<Services, 'db' | 'auth' | 'masterKey' | 'now' | 'rateLimits'>;

export function addSignInRoutes(app: App, services: SignInServices): void {
  const { db, auth, masterKey, now, rateLimits } = services;
  const config = { rateLimit: perMinute(rateLimits.strict) };

  const codeSchema = { body: addressBody };
  app.post('/auth/email/code', { schema: codeSchema, config }, async ({ body }, reply) => {
    await auth.sendCode(body.email);
    return reply.status(204).send();
  });

  const sessionSchema = { body: addressAndCodeBody, response: { 200: session } };
  app.post('/auth/email/session', { schema: sessionSchema, config }, async ({ body }) => {
    await requireCode(auth, body.email, body.code);

    const userId = await findOrCreateUser(db, masterKey, body.email, now());
    return { userId, token: await createSession(db, userId, now()) };
  });
}

export function addSignOutRoutes(app: SignedInApp, db: Database): void {
  app.delete('/auth/session', async (request, reply) => {
    await deleteSession(db, bearerTokenOf(request));
    return reply.status(204).send();
  });

  app.delete('/auth/other-sessions', async (request, reply) => {
    await deleteOtherSessions(db, request.member.id, bearerTokenOf(request));
    return reply.status(204).send();
  });
}
