import { account } from '@self-care/domain/api/account';
import type { SignedInApp } from '../auth/requireSession.ts';
import { closeAccount } from '../deletion/closeAccount.ts';
import type { Services } from '../services.ts';
import { type AccountServices, readAccount } from './readAccount.ts';

type AccountRouteServices = AccountServices & Pick<Services, 'masterKey'>;

export function addAccountRoutes(app: SignedInApp, services: AccountRouteServices): void {
  const schema = { response: { 200: account } };

  app.get('/account', { schema }, ({ member }) => readAccount(services, member.id));

  app.delete('/account', async ({ member }, reply) => {
    await closeAccount(services, member.id);
    return reply.status(204).send();
  });
}
