import { useNavigation } from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import KeyRound from 'lucide-react-native/icons/key-round';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import type { KeyStatus } from '../keys/keyStatus';

/** Says why entries are staying on this phone. Once they can sync, it shows nothing. */
export function PhraseNotice({ needs }: Pick<KeyStatus, 'needs'>) {
  const navigation = useNavigation();

  if (needs === 'nothing') return null;
  if (needs === 'firstSync') {
    return <Notice icon={CloudDownload} message="This phone is still fetching what you saved." />;
  }
  if (needs === 'setup') {
    return (
      <Notice
        icon={KeyRound}
        message="Until you have a recovery phrase, your entries are on this phone alone."
      >
        <Button
          label="Set up your Vault"
          variant="link"
          onPress={() => navigation.navigate('NewPhrase', { purpose: 'setUp' })}
        />
      </Notice>
    );
  }
  return (
    <Notice
      icon={KeyRound}
      message="Your recovery phrase will open the rest of your Vault, and let this phone’s entries sync."
    >
      <Button
        label="Enter recovery phrase"
        variant="link"
        onPress={() => navigation.navigate('EnterPhrase')}
      />
      <Button
        label="I don’t have it"
        variant="link"
        onPress={() => navigation.navigate('NewPhrase', { purpose: 'startAnew' })}
      />
    </Notice>
  );
}
