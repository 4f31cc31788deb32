import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { List, ListRow } from '../../../ui/List';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { UnreadState } from '../../../ui/States';
import type { KeyStatus } from '../keys/keyStatus';
import { useKeyStatus } from '../useVault';
import { PhraseNotice } from './PhraseNotice';

function PhraseActions({ needs, hasMissingKeys }: KeyStatus) {
  const navigation = useNavigation();

  if (needs !== 'nothing') return <PhraseNotice needs={needs} />;
  return (
    <>
      {hasMissingKeys && (
        <Notice
          icon={LockKeyhole}
          message="Part of your Vault is under a key that this phone doesn’t have. A new phrase made here won’t open that part, and its own phrase will keep working."
        />
      )}
      <List>
        <ListRow
          icon={KeyRound}
          title={hasMissingKeys ? 'Enter a phrase' : 'Check your phrase'}
          detail={
            hasMissingKeys ? 'Open the rest of your Vault' : 'Make sure your copy still works'
          }
          onPress={() => navigation.navigate('EnterPhrase')}
        />
        <ListRow
          icon={RefreshCw}
          title="Replace your phrase"
          detail="If it is lost, or someone has seen it"
          onPress={() => navigation.navigate('NewPhrase', { purpose: 'replace' })}
        />
      </List>
    </>
  );
}

export function RecoveryPhraseScreen() {
  const status = useKeyStatus();
  return (
    <Screen
      hasRings
      title="Recovery phrase"
      hint="Twelve words that open your Vault on a new phone. They aren’t stored anywhere, so they can’t be shown again."
    >
      {status.data ? <PhraseActions {...status.data} /> : <UnreadState query={status} />}
    </Screen>
  );
}
