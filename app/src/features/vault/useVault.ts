import { useIsFocused } from '@react-navigation/native';
import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useMember } from '../../member';
import { useServices } from '../../services';
import { type KeyStatus, readKeyStatus } from './keys/keyStatus';
import { type Vault, vaultOf } from './vault';

export function useVault(): Vault {
  const services = useServices();
  const member = useMember();
  return useMemo(() => vaultOf(services, member), [services, member]);
}

/**
 * Like `useLocalQuery`, but what was decrypted is dropped with the screen that shows it.
 * An editor `readsOnce`, or it would decrypt again after each of its own saves.
 */
export function useVaultQuery<Data>(
  key: QueryKey,
  read: (vault: Vault) => Promise<Data>,
  { readsOnce = false } = {},
): UseQueryResult<Data> {
  const vault = useVault();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: [vault.memberId, ...key],
    queryFn: () => read(vault),
    enabled: ({ state }) => isFocused && !(readsOnce && state.data !== undefined),
    gcTime: 0,
  });
}

export function useKeyStatus(): UseQueryResult<KeyStatus> {
  return useVaultQuery(['keyStatus'], readKeyStatus);
}
