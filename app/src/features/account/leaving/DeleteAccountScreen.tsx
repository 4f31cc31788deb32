import { useMutation } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { deleteAccount } from '../../../api/accountApi';
import { useMember } from '../../../member';
import { useServices } from '../../../services';
import { Button } from '../../../ui/Button';
import { Points } from '../../../ui/Points';
import { Screen } from '../../../ui/Screen';
import { useSession } from '../SessionProvider';
import { BillingWarning } from './BillingWarning';
import { ExportFirstRow } from './ExportFirstRow';

const POINTS = [
  {
    icon: Trash,
    title: 'Everything goes',
    text: 'Your moods, Vault, conversations, Journey, Compass, safety plan and contacts.',
  },
  {
    icon: Clock,
    title: 'How long it takes',
    text: 'This phone is erased at once, our server usually within minutes, and our backups within 30 days.',
  },
  {
    icon: TabletSmartphone,
    title: 'Your other phones',
    text: 'Each one that is signed in erases its copy when it next connects. On any that is signed out, remove the app.',
  },
];

export function DeleteAccountScreen() {
  const { biometrics, dialogs } = useServices();
  const { api } = useMember();
  const session = useSession();

  const remove = useMutation({
    async mutationFn() {
      const isSure = await dialogs.confirm({
        title: 'Delete everything for good?',
        message: 'Nobody can bring it back, including us.',
        action: 'Delete',
        isDestructive: true,
      });
      if (!isSure || !(await biometrics.confirmIdentity('Delete your account'))) return;
      // The server goes first, so that a failure there leaves this phone able to try again.
      await deleteAccount(api);
      await session.eraseFromPhone();
    },
  });

  return (
    <Screen title="Delete your account" hint="This can’t be undone.">
      <Points points={POINTS} />
      <ExportFirstRow />
      <BillingWarning />
      {/* Not pinned, so that nobody reaches it without passing what it does. */}
      <Button
        label="Delete my account"
        tone="care"
        isBusy={remove.isPending}
        onPress={remove.mutate}
      />
    </Screen>
  );
}
