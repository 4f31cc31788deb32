import type { Services } from '../../services';
import { keyringNameOf } from './keys/keyring';

/** For a deleted account. The keys go first, since without them whatever is left cannot be read. */
export async function eraseVaultFromPhone(
  { secureStore, files }: Pick<Services, 'secureStore' | 'files'>,
  memberId: string,
): Promise<void> {
  await secureStore.remove(keyringNameOf(memberId));
  await files.eraseMember(memberId);
}
