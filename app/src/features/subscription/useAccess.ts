import type { UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useServices } from '../../services';
import { useGateQuery } from '../../useLocalQuery';
import { type Access, accessOf, type CachedAccount } from './access';
import { cachedAccount } from './accountStorage';

export function useAccount(): UseQueryResult<CachedAccount | null> {
  return useGateQuery(['account'], cachedAccount.read);
}

export function useAccess(): Access {
  const { clock } = useServices();
  const account = useAccount().data ?? null;
  return useSyncExternalStore(clock.onTick, () => accessOf(account, clock.now()));
}

export function useCanWrite(): boolean {
  return useAccess() === 'full';
}
