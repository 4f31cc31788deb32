import { type Account, account } from '@self-care/domain/api/account';
import type { Receipt } from '@self-care/domain/api/billing';
import { z } from 'zod';
import type { Api } from './api';

export function fetchAccount(api: Api): Promise<Account> {
  return api.json({ method: 'GET', path: '/account' }, account);
}

export function submitReceipt(api: Api, receipt: Receipt): Promise<Account> {
  return api.json({ method: 'POST', path: '/billing/purchases', body: receipt }, account);
}

export function deleteAccount(api: Api): Promise<void> {
  return api.json({ method: 'DELETE', path: '/account' }, z.undefined());
}
