import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { useColors } from './theme';
import { radius } from './tokens';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  disabled?: boolean;
  /** More about the choice, under its label. */
  children?: ReactNode;
};

export function Checkbox({ label, isChecked, onChange, disabled, children }: Props) {
  const colors = useColors();
  const look = isChecked
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outline };

  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <View style={[styles.box, look, disabled && styles.dimmed]}>
        {isChecked && <Icon icon={Check} color="onFill" size={20} />}
      </View>
      <Stack gap={0} fills>
        <Text>{label}</Text>
        {children}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.45 },
  // Only the box dims when it is disabled, since its words are still there to be read.
  row: { opacity: 1, flexDirection: 'row', gap: 12, paddingVertical: 10 },
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.badge,
  },
});
