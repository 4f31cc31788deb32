import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../../services';
import { useVault } from '../useVault';
import { writePlainCopy } from './plainCopy';

/** The share sheet takes the plain copy over, and removes it. */
export function useShareFile(extension: 'm4a' | 'jpg'): (path: string) => void {
  const { sharing } = useServices();
  const vault = useVault();
  return useMutation({
    mutationFn: async (path: string) =>
      sharing.shareFile(await writePlainCopy(vault, path, extension)),
  }).mutate;
}
