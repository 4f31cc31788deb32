import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useColors } from './theme';
import type { ColorName } from './tokens';

type Props = { icon: LucideIcon; color?: ColorName; size?: 16 | 20 | 24 | 32 };

export function Icon({ icon: Drawing, color = 'text', size = 24 }: Props) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Drawing color={colors[color]} size={size} strokeWidth={1.75} />
    </View>
  );
}
