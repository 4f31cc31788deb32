import { account } from '@self-care/domain/api/account';
import type { SignedInApp } from '../auth/requireSession.ts';
import { type AccountServices, readAccount } from './readAccount.ts';

export function addAccountRoutes(app: SignedInApp, services: AccountServices): void {
  const schema = { response: { 200: account } };

  app.get('/account', { schema }, ({ member }) => readAccount(services, member.id));
}
