import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../../../services';
import { useVault } from '../useVault';
import { writePlainCopy } from './plainCopy';

/** The share sheet takes the plain copy over, and removes it. */
export function useShareFile(
  path: string,
  extension: 'm4a' | 'jpg',
): UseMutationResult<void, Error, void> {
  const { sharing } = useServices();
  const vault = useVault();
  return useMutation({
    mutationFn: async () => sharing.shareFile(await writePlainCopy(vault, path, extension)),
  });
}
