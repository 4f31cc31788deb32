import { useMutation, useQueryClient } from '@tanstack/react-query';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect, useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { MemberContext } from '../../member';
import { explain } from '../../memberError';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { HelpButton } from '../../ui/HelpButton';
import { ListRow } from '../../ui/List';
import { Page } from '../../ui/Page';
import { EmptyState } from '../../ui/States';
import { useSystemBack } from '../../ui/useSystemBack';
import { HelpFlow } from '../crisis/HelpFlow';
import { useChooseRegion } from '../crisis/lines/useRegion';
import { useSaveCheckIn } from '../crisis/useSaveCheckIn';

/** The check-in and region are stored, but help is shown no member, and so no contacts or plan. */
function LockedHelp({ onClose }: { onClose(): void }) {
  const saveResult = useSaveCheckIn(null);
  const saveRegion = useChooseRegion();
  return (
    <MemberContext value={null}>
      <HelpFlow onResult={saveResult} onRegionChosen={saveRegion} onClose={onClose}>
        <ListRow
          icon={LockKeyhole}
          title="Your contacts and plan"
          detail="Hidden until you unlock"
        />
      </HelpFlow>
    </MemberContext>
  );
}

export function LockScreen({ onUnlock }: { onUnlock(): void }) {
  const { biometrics } = useServices();
  const queryClient = useQueryClient();
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  const { mutate: askToUnlock, error } = useMutation({
    async mutationFn() {
      if (await biometrics.confirmIdentity('Unlock Self Care')) onUnlock();
    },
    // The error shows under the button.
    onError: () => {},
  });

  useEffect(() => {
    Keyboard.dismiss();
    // A covered screen keeps its data, or the form on it would unmount with what was typed.
    queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
    askToUnlock();
  }, [askToUnlock, queryClient]);
  // Left alone, Back would work the screens that are hidden underneath.
  useSystemBack(isHelpOpen ? undefined : BackHandler.exitApp);

  if (isHelpOpen) return <LockedHelp onClose={() => setIsHelpOpen(false)} />;
  return (
    <Page
      trailing={<HelpButton onPress={() => setIsHelpOpen(true)} />}
      footer={
        <>
          <Button label="Unlock" onPress={askToUnlock} />
          {error && <ErrorText text={explain(error)} align="center" />}
        </>
      }
    >
      <EmptyState
        icon={LockKeyhole}
        title="Self Care is locked"
        message="Your face, fingerprint or passcode opens it."
      />
    </Page>
  );
}
