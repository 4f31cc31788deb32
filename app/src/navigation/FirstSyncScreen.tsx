import { useMutation } from '@tanstack/react-query';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useEffect } from 'react';
import { useSignOut } from '../features/account/leaving/useSignOut';
import { refreshAccount } from '../features/subscription/accountStorage';
import { useMember } from '../member';
import { explain } from '../memberError';
import { useServices } from '../services';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { EmptyState, LoadingState } from '../ui/States';
import { useIsOnline } from '../useIsOnline';

const WHY = 'This first step needs a connection. After it, the app works offline.';

export function FirstSyncScreen() {
  const { clock } = useServices();
  const member = useMember();
  const signOut = useSignOut();
  const isOnline = useIsOnline();
  // Sync tries again by itself, but it gives no reason, and can wait minutes between tries.
  const { mutate: attempt, error } = useMutation({
    mutationFn: () => Promise.all([member.syncNow(), refreshAccount(member, clock)]),
    onError: () => undefined,
  });
  useEffect(() => {
    if (isOnline) attempt();
  }, [isOnline, attempt]);

  const problem = isOnline && error ? explain(error) : null;
  const onlineTitle = problem ? 'Not ready yet' : 'Getting things ready';

  return (
    <Screen>
      <EmptyState
        icon={CloudDownload}
        title={isOnline ? onlineTitle : 'Waiting for a connection'}
        message={problem ?? WHY}
      >
        {isOnline && !problem && <LoadingState />}
        {problem && <Button label="Try again" variant="outlined" onPress={attempt} />}
        <Button label="Sign out" variant="link" onPress={signOut.mutate} />
      </EmptyState>
    </Screen>
  );
}
