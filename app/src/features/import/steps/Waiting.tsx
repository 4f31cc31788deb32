import { useIsFocused, useNavigation } from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useEffect } from 'react';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { EmptyState } from '../../../ui/States';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import type { Obstacle } from '../../vault/keys/writingKey';
import { useVaultQuery } from '../../vault/useVault';
import { findObstacle } from '../plan/planImport';

const EXPLANATIONS = {
  phrase: {
    icon: KeyRound,
    title: 'Open your Vault first',
    message:
      'Some of this file belongs in your Vault, which is locked on this phone. Nothing has been saved yet.',
  },
  firstSync: {
    icon: CloudDownload,
    title: 'Waiting for your records',
    message:
      'This phone is still fetching what you saved, so that nothing is added twice. That needs a connection.',
  },
};

function PhraseButtons() {
  const { navigate } = useNavigation();
  const startAnew = () => navigate('NewPhrase', { purpose: 'startAnew' });
  return (
    <>
      <Button label="Enter recovery phrase" onPress={() => navigate('EnterPhrase')} />
      <Button label="I don’t have my phrase" variant="link" onPress={startAnew} />
    </>
  );
}

type Props = { obstacle: Obstacle; onCleared(): void; onBack(): void };

export function Waiting({ obstacle, onCleared, onBack }: Props) {
  const needsPhrase = obstacle === 'phrase';
  const latest = useVaultQuery(['importObstacle', obstacle], (vault) =>
    findObstacle(vault, needsPhrase),
  );
  const isCleared = useIsFocused() && latest.isSuccess && latest.data !== obstacle;
  useAnnouncement(EXPLANATIONS[obstacle].title);

  useEffect(() => {
    if (isCleared) onCleared();
  }, [isCleared, onCleared]);

  return (
    <Screen footer={needsPhrase && <PhraseButtons />} onBack={onBack}>
      <EmptyState {...EXPLANATIONS[obstacle]} />
    </Screen>
  );
}
