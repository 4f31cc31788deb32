import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { revokeOtherSessions } from '../../../api/authApi';
import { useMember } from '../../../member';
import { useServices } from '../../../services';
import { ActionRow } from '../../../ui/ActionRow';
import { ListRow } from '../../../ui/List';
import { showToast } from '../../../ui/toast';
import { useSignOut } from './useSignOut';

export function AccountRows() {
  const { dialogs } = useServices();
  const { api } = useMember();
  const navigation = useNavigation();
  const signOut = useSignOut();

  const signOutOthers = useMutation({
    async mutationFn() {
      const isSure = await dialogs.confirm({
        title: 'Sign out other phones?',
        message: 'Each one signs out when it next connects. Nothing is deleted from them.',
        action: 'Sign them out',
      });
      if (!isSure) return;
      await revokeOtherSessions(api);
      showToast('Only this phone can reach your account now.');
    },
  });

  return (
    <>
      <ActionRow icon={LogOut} title="Sign out" action={signOut} />
      <ActionRow icon={TabletSmartphone} title="Sign out other phones" action={signOutOthers} />
      <ListRow
        icon={Trash}
        tone="care"
        title="Delete account"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </>
  );
}
