import {
  type AppleCredential,
  appleNonce,
  type Session,
  session,
} from '@self-care/domain/api/auth';
import { z } from 'zod';
import type { Api } from './api';

export function requestCode(api: Api, email: string): Promise<void> {
  return api.json({ method: 'POST', path: '/auth/email/code', body: { email } }, z.undefined());
}

export function signInWithCode(api: Api, email: string, code: string): Promise<Session> {
  return api.json({ method: 'POST', path: '/auth/email/session', body: { email, code } }, session);
}

export function requestAppleNonce(api: Api): Promise<{ nonce: string }> {
  return api.json({ method: 'POST', path: '/auth/apple/nonce' }, appleNonce);
}

export function signInWithApple(api: Api, credential: AppleCredential): Promise<Session> {
  return api.json({ method: 'POST', path: '/auth/apple/session', body: credential }, session);
}

export function revokeThisSession(api: Api): Promise<void> {
  return api.json({ method: 'DELETE', path: '/auth/session' }, z.undefined());
}

export function revokeOtherSessions(api: Api): Promise<void> {
  return api.json({ method: 'DELETE', path: '/auth/other-sessions' }, z.undefined());
}
