import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Mail from 'lucide-react-native/icons/mail';
import Package from 'lucide-react-native/icons/package';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Points } from '../../ui/Points';
import { Screen } from '../../ui/Screen';
import { useIsOnline } from '../../useIsOnline';
import { useKeyStatus } from '../vault/useVault';

const HINT = 'Everything you have saved here, unsent letters too, in one unencrypted zip file.';

const POINTS = [
  {
    icon: LockOpen,
    title: 'The file is not encrypted',
    text: 'Anyone who has it can read it, so keep it somewhere private.',
  },
  {
    icon: Mail,
    title: 'Unsent letters are included',
    text: 'So is the rest of your Vault, with its photos and voice memos.',
  },
  {
    icon: Package,
    title: 'It opens without this app',
    text: 'Moods come as a spreadsheet, and entries as text. You can import it here again too.',
  },
];

function LockedEntriesNotice() {
  const { navigate } = useNavigation();
  if (!useKeyStatus().data?.hasMissingKeys) return null;
  return (
    <Notice icon={KeyRound} message="Entries that are locked on this phone will be left out.">
      <Button
        label="Enter recovery phrase"
        variant="link"
        onPress={() => navigate('EnterPhrase')}
      />
    </Notice>
  );
}

export function ExportStart({ failure, onStart }: { failure?: string; onStart(): void }) {
  const isOnline = useIsOnline();
  return (
    <Screen
      hasRings
      title="Export all data"
      // At large text, the hint would push a failure out of sight.
      hint={failure === undefined ? HINT : undefined}
      footer={<Button label="Make my export" onPress={onStart} />}
    >
      {failure !== undefined && <Notice icon={CircleAlert} message={failure} />}
      <LockedEntriesNotice />
      {!isOnline && (
        <Notice
          icon={WifiOff}
          message="You’re offline. You can still export everything that is on this phone."
        />
      )}
      <Card gap={20}>
        <Points points={POINTS} />
      </Card>
    </Screen>
  );
}
