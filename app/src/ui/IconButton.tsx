import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { useColors } from './theme';
import { type ColorName, MIN_TARGET, radius } from './tokens';
import { Touchable } from './Touchable';

type Props = {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  color?: ColorName;
  isFilled?: boolean;
  disabled?: boolean;
};

export function IconButton({ icon, label, onPress, color = 'text', isFilled, disabled }: Props) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, isFilled && { backgroundColor: colors.primary }]}
    >
      <Icon icon={icon} color={isFilled ? 'onFill' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET,
    height: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
