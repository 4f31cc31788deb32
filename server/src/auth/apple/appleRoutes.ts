import { appleCredential, appleNonce, session } from '@self-care/domain/api/auth';
import type { App } from '../../http/createApp.ts';
import { perMinute } from '../../http/rateLimits.ts';
import type { Services } from '../../services.ts';
import { createSession } from '../sessionQueries.ts';
import { issueNonce } from './nonceQueries.ts';
import { type AppleServices, signInWithApple } from './signInWithApple.ts';

type AppleRouteServices = AppleServices & Pick<Services, 'rateLimits'>;

export function addAppleSignInRoutes(app: App, services: AppleRouteServices): void {
  const { db, now, rateLimits } = services;
  const config = { rateLimit: perMinute(rateLimits.strict) };

  const nonceSchema = { response: { 200: appleNonce } };
  app.post('/auth/apple/nonce', { schema: nonceSchema, config }, async () => {
    return { nonce: await issueNonce(db, now()) };
  });

  const sessionSchema = { body: appleCredential, response: { 200: session } };
  app.post('/auth/apple/session', { schema: sessionSchema, config }, async ({ body }) => {
    const userId = await signInWithApple(services, body);
    return { userId, token: await createSession(db, userId, now()) };
  });
}
