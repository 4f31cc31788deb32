import { useNavigation } from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { Button } from '../../../ui/Button';
import { Stack } from '../../../ui/Stack';
import { EmptyState } from '../../../ui/States';
import { ReadOnlyNotice } from '../../subscription/ReadOnlyNotice';
import { useCanWrite } from '../../subscription/useAccess';

function Welcome() {
  const navigation = useNavigation();
  const canWrite = useCanWrite();
  return (
    <EmptyState
      icon={LockKeyhole}
      title="A place only you can open"
      message="For your journal, voice memos, photos and unsent letters. Not even we can read them."
    >
      <Stack gap={4}>
        <Button
          label="Set up your Vault"
          onPress={() => navigation.navigate('NewPhrase', { purpose: 'setUp' })}
        />
        {canWrite && (
          <Button
            label="Write first, set up later"
            variant="link"
            onPress={() => navigation.navigate('NewVaultEntry')}
          />
        )}
      </Stack>
    </EmptyState>
  );
}

function Locked() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={KeyRound}
      title="Safe, and locked"
      message="This phone doesn’t have the key. The twelve words of your recovery phrase will open it."
    >
      <Stack gap={4}>
        <Button label="Enter recovery phrase" onPress={() => navigation.navigate('EnterPhrase')} />
        <Button
          label="I don’t have my phrase"
          variant="link"
          onPress={() => navigation.navigate('NewPhrase', { purpose: 'startAnew' })}
        />
      </Stack>
    </EmptyState>
  );
}

function Arriving() {
  return (
    <EmptyState
      icon={CloudDownload}
      title="On its way"
      message="This phone is still fetching what you saved. That needs a connection, just this once."
    />
  );
}

const DOORS = { setup: Welcome, phrase: Locked, firstSync: Arriving };

/** The Vault tab on a phone that holds no key. */
export function VaultDoor({ needs }: { needs: keyof typeof DOORS }) {
  const Door = DOORS[needs];
  return (
    <>
      {/* Above a locked Vault, it would suggest that paying opens it. */}
      {needs === 'setup' && <ReadOnlyNotice />}
      <Door />
    </>
  );
}
