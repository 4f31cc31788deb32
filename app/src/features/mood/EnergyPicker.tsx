import type { Level } from '@self-care/domain/records/moodEntry';
import Battery from 'lucide-react-native/icons/battery';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Zap from 'lucide-react-native/icons/zap';
import { Icon } from '../../ui/Icon';
import { LevelPicker } from './LevelPicker';
import { ENERGY_NAMES } from './moodScale';

const ICONS = { 1: Battery, 2: BatteryLow, 3: BatteryMedium, 4: BatteryFull, 5: Zap };

type Props = { chosen: Level | null; onChange(energy: Level | null): void };

/** Energy is optional, so a second tap clears it. */
export function EnergyPicker({ chosen, onChange }: Props) {
  return (
    <LevelPicker
      role="radio"
      chosen={chosen}
      onChoose={(energy) => onChange(energy === chosen ? null : energy)}
      nameOf={(energy) => ENERGY_NAMES[energy]}
      pictureOf={(energy) => <Icon icon={ICONS[energy]} color="primary" size={32} />}
    />
  );
}
