import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Anchor from 'lucide-react-native/icons/anchor';
import Armchair from 'lucide-react-native/icons/armchair';
import Backpack from 'lucide-react-native/icons/backpack';
import Bell from 'lucide-react-native/icons/bell';
import Coffee from 'lucide-react-native/icons/coffee';
import Eraser from 'lucide-react-native/icons/eraser';
import Feather from 'lucide-react-native/icons/feather';
import Globe from 'lucide-react-native/icons/globe';
import Inbox from 'lucide-react-native/icons/inbox';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lamp from 'lucide-react-native/icons/lamp';
import List from 'lucide-react-native/icons/list';
import Moon from 'lucide-react-native/icons/moon';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Music from 'lucide-react-native/icons/music';
import Quote from 'lucide-react-native/icons/quote';
import Radio from 'lucide-react-native/icons/radio';
import Sprout from 'lucide-react-native/icons/sprout';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import TrainFront from 'lucide-react-native/icons/train-front';
import Wind from 'lucide-react-native/icons/wind';
import { Icon } from '../../ui/Icon';
import { Rings } from '../../ui/Rings';
import { useColors } from '../../ui/theme';
import type { ColorName } from '../../ui/tokens';

const ICONS = {
  anchor: Anchor,
  armchair: Armchair,
  backpack: Backpack,
  bell: Bell,
  cup: Coffee,
  eraser: Eraser,
  feather: Feather,
  globe: Globe,
  key: KeyRound,
  lamp: Lamp,
  letters: ALargeSmall,
  list: List,
  moon: Moon,
  moonStar: MoonStar,
  music: Music,
  quote: Quote,
  radio: Radio,
  sprout: Sprout,
  sun: Sun,
  sunrise: Sunrise,
  sunset: Sunset,
  train: TrainFront,
  tray: Inbox,
  wind: Wind,
};

/** Practices name their icon, so that they stay plain data. */
export type MomentIconName = keyof typeof ICONS;

export function MomentIcon({ name, ink }: { name: MomentIconName; ink: ColorName }) {
  return (
    <Rings size={76} ink={useColors()[ink]}>
      <Icon icon={ICONS[name]} color="primary" />
    </Rings>
  );
}
