import { Screen } from '../../ui/Screen';
import { UnreadState } from '../../ui/States';
import { EntryList } from './list/EntryList';
import { VaultDoor } from './phrase/VaultDoor';
import { useKeyStatus } from './useVault';

export function VaultScreen() {
  const status = useKeyStatus();

  if (!status.data) {
    return (
      <Screen hasRings title="Vault">
        <UnreadState query={status} />
      </Screen>
    );
  }
  const { needs, writingKeyId } = status.data;
  if (needs !== 'nothing' && writingKeyId === null) return <VaultDoor needs={needs} />;
  return <EntryList needs={needs} />;
}
