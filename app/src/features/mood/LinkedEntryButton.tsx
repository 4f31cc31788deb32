import { useNavigation } from '@react-navigation/native';
import type { MoodEntry } from '@self-care/domain/records/moodEntry';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/Stack';

/** Opens the long note or the photos that an imported mood came with. */
export function LinkedEntryButton({ entry: { vaultEntryId } }: { entry: MoodEntry }) {
  const { navigate } = useNavigation();
  if (!vaultEntryId) return null;
  return (
    <Stack align="start">
      <Button
        icon={LockKeyhole}
        label="More in your Vault"
        variant="link"
        onPress={() => navigate('VaultEntry', { id: vaultEntryId })}
      />
    </Stack>
  );
}
