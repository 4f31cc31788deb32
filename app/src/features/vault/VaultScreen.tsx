import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { UnreadState } from '../../ui/States';
import { EntryList } from './list/EntryList';
import { VaultDoor } from './phrase/VaultDoor';
import { useKeyStatus } from './useVault';

function Tools() {
  const navigation = useNavigation();
  return (
    <Row gap={0} wraps style={styles.linesUpWithText}>
      <IconButton
        icon={Search}
        label="Search the Vault"
        onPress={() => navigation.navigate('VaultSearch')}
      />
      <IconButton
        icon={KeyRound}
        label="Recovery phrase"
        onPress={() => navigation.navigate('RecoveryPhrase')}
      />
    </Row>
  );
}

/** Every state keeps the same Screen mounted, so a tap on help is never lost between two. */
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
  if (needs !== 'nothing' && writingKeyId === null) {
    return (
      <Screen hasRings title="Vault">
        <VaultDoor needs={needs} />
      </Screen>
    );
  }
  return (
    <Screen isBare hasRings leading={<Tools />}>
      <EntryList needs={needs} />
    </Screen>
  );
}

const styles = StyleSheet.create({ linesUpWithText: { flex: 1, marginLeft: -12 } });
