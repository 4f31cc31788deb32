import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { revokeThisSession } from '../../../api/authApi';
import { useMember } from '../../../member';
import { useServices } from '../../../services';
import { useSession } from '../SessionProvider';
import { signOutWarning } from './signOutWarning';

export function useSignOut(): UseMutationResult<void, Error, void> {
  const { dialogs } = useServices();
  const member = useMember();
  const session = useSession();

  return useMutation({
    async mutationFn() {
      const message = await signOutWarning(member);
      if (!(await dialogs.confirm({ title: 'Sign out?', message, action: 'Sign out' }))) return;
      await session.signOut();
      // Offline, the server never hears. The token is gone all the same: this phone held the only copy.
      await revokeThisSession(member.api).catch(() => undefined);
    },
  });
}
