import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { useKeyStatus } from '../../vault/useVault';

export function LockedNotice() {
  const { navigate } = useNavigation();
  if (!useKeyStatus().data?.hasMissingKeys) return null;

  return (
    <Notice
      icon={KeyRound}
      message="Entries that are locked on this phone aren’t listed. The rest of your brief works without them."
    >
      <Button
        label="Enter recovery phrase"
        variant="link"
        onPress={() => navigate('EnterPhrase')}
      />
    </Notice>
  );
}
