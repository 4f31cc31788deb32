import { useNavigation } from '@react-navigation/native';
import Eraser from 'lucide-react-native/icons/eraser';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Trash from 'lucide-react-native/icons/trash';
import { Button } from '../../../ui/Button';
import { Points } from '../../../ui/Points';
import { Screen } from '../../../ui/Screen';
import { ExportFirstRow } from './ExportFirstRow';

const POINTS = [
  {
    icon: HeartPulse,
    title: 'What you agreed to',
    text: 'That we store the health data you enter. Nearly everything in Self Care counts as that.',
  },
  {
    icon: Trash,
    title: 'Withdrawing deletes it',
    text: 'Without your consent we won’t hold any of it, so your account is deleted with all that is in it.',
  },
  {
    icon: Eraser,
    title: 'If only some of it should go',
    text: 'You can delete any mood, entry or conversation by itself, and turn the guide off in Settings.',
  },
];

export function WithdrawConsentScreen() {
  const navigation = useNavigation();
  return (
    <Screen
      title="Withdraw your consent"
      hint="You can do this at any time, and you don’t need a reason."
      footer={
        <Button label="Continue to deletion" onPress={() => navigation.navigate('DeleteAccount')} />
      }
    >
      <Points points={POINTS} />
      <ExportFirstRow />
    </Screen>
  );
}
