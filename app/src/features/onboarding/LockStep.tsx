import EyeOff from 'lucide-react-native/icons/eye-off';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { List } from '../../ui/List';
import { Points } from '../../ui/Points';
import { LockSwitch } from '../lock/LockSwitch';

const POINTS = [
  {
    icon: LockKeyhole,
    title: 'Only you can read your Vault',
    text: 'It is encrypted on this phone before anything is sent.',
  },
  {
    icon: EyeOff,
    title: 'Reminders give nothing away',
    text: 'A notification never says what it is for.',
  },
];

export function LockStep() {
  return (
    <>
      <List>
        <LockSwitch />
      </List>
      <Points points={POINTS} />
    </>
  );
}
