import { useMutation } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useEffect } from 'react';
import { useMember } from '../../member';
import { explain } from '../../memberError';
import { Button } from '../../ui/Button';
import { EmptyState, LoadingState } from '../../ui/States';
import { useIsOnline } from '../../useIsOnline';
import { refreshCatalogue } from './store/catalogue';

type Props = {
  fetch(): Promise<void>;
  title: string;
  offlineMessage: string;
  /** Something to do while offline. */
  children?: ReactNode;
};

/** Stands in for something that is not on the phone, and fetches it as soon as it can. */
export function Fetching({ fetch, title, offlineMessage, children }: Props) {
  const isOnline = useIsOnline();
  const { mutate, error } = useMutation({ mutationFn: fetch, onError: () => undefined });

  useEffect(() => {
    if (isOnline) mutate();
  }, [isOnline, mutate]);

  if (!isOnline) {
    return (
      <EmptyState icon={CloudOff} title={title} message={offlineMessage}>
        {children}
      </EmptyState>
    );
  }
  if (!error) return <LoadingState />;
  return (
    <EmptyState icon={CloudOff} title={title} message={explain(error)}>
      <Button label="Try again" variant="outlined" onPress={mutate} />
    </EmptyState>
  );
}

export function FetchingCatalogue() {
  const member = useMember();
  return (
    <Fetching
      fetch={() => refreshCatalogue(member)}
      title="The lessons haven’t arrived yet"
      offlineMessage="They need a connection the first time, and will appear when you’re online."
    />
  );
}
