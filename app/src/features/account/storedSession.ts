import { type Session, session } from '@self-care/domain/api/auth';
import type { Services } from '../../services';
import { hasMemberDatabase } from './memberDatabase';

const SESSION_KEY = 'session';

type Phone = Pick<Services, 'databaseFiles' | 'secureStore'>;

export function storeSession({ secureStore }: Phone, newSession: Session): Promise<void> {
  return secureStore.write(SESSION_KEY, JSON.stringify(newSession));
}

export function forgetSession({ secureStore }: Phone): Promise<void> {
  return secureStore.remove(SESSION_KEY);
}

export async function findSession(phone: Phone): Promise<Session | null> {
  const json = await phone.secureStore.read(SESSION_KEY);
  if (json === null) return null;
  const stored = session.parse(JSON.parse(json));
  if (await hasMemberDatabase(phone, stored.userId)) return stored;

  // iOS keeps the keychain after an uninstall, and a new install should not be signed in.
  await forgetSession(phone);
  return null;
}
