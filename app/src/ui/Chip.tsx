import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { useColors } from './theme';
import { radius } from './tokens';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  isChosen: boolean;
  onPress(): void;
  role?: 'checkbox' | 'radio';
  disabled?: boolean;
};

export function Chip({ label, isChosen, onPress, role = 'checkbox', disabled }: Props) {
  const colors = useColors();
  const look = isChosen
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outline };

  return (
    <Touchable
      role={role}
      aria-checked={isChosen}
      disabled={disabled}
      onPress={onPress}
      style={[styles.chip, look]}
    >
      <Text variant="label" color={isChosen ? 'onFill' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: radius.card,
  },
});
