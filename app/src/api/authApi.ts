import { type Session, session } from '@self-care/domain/api/auth';
import { z } from 'zod';
import type { Api } from './api';

export function requestCode(api: Api, email: string): Promise<void> {
  return api.json({ method: 'POST', path: '/auth/email/code', body: { email } }, z.undefined());
}

export function signInWithCode(api: Api, email: string, code: string): Promise<Session> {
  return api.json({ method: 'POST', path: '/auth/email/session', body: { email, code } }, session);
}
