import { codeRequest, emailSignInRequest, session } from '@self-care/domain/api/auth';
import { findOrCreateUser } from '../account/accountQueries.ts';
import type { Database } from '../db/database.ts';
import type { App } from '../http/createApp.ts';
import { perMinute } from '../http/rateLimits.ts';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { accountAddress } from './accountAddress.ts';
import { bearerTokenOf, type SignedInApp } from './requireSession.ts';
import { createSession, deleteSession } from './sessionQueries.ts';

/** One wording for every case, so that a stranger cannot tell whether a code is waiting. */
const WRONG_CODE = 'That code is wrong or no longer works. Check it, or ask for a new one.';

type SignInServices = Pick<Services, 'db' | 'auth' | 'masterKey' | 'now' | 'rateLimits'>;

export function addSignInRoutes(app: App, services: SignInServices): void {
  const { db, auth, masterKey, now, rateLimits } = services;
  const config = { rateLimit: perMinute(rateLimits.strict) };

  const codeSchema = { body: codeRequest.extend({ email: accountAddress }) };
  app.post('/auth/email/code', { schema: codeSchema, config }, async ({ body }, reply) => {
    await auth.sendCode(body.email);
    return reply.status(204).send();
  });

  const sessionSchema = {
    body: emailSignInRequest.extend({ email: accountAddress }),
    response: { 200: session },
  };
  app.post('/auth/email/session', { schema: sessionSchema, config }, async ({ body }) => {
    const isRight = await auth.redeemCode(body.email, body.code);
    if (!isRight) throw new Refusal('wrongCode', WRONG_CODE);

    const userId = await findOrCreateUser(db, masterKey, body.email, now());
    return { userId, token: await createSession(db, userId, now()) };
  });
}

export function addSignOutRoutes(app: SignedInApp, db: Database): void {
  app.delete('/auth/session', async (request, reply) => {
    await deleteSession(db, bearerTokenOf(request));
    return reply.status(204).send();
  });
}
