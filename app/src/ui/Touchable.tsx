import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { MIN_TARGET } from './tokens';

type Props = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** What every control is built on: big enough for a thumb, and it dims while pressed. */
export function Touchable({ onPress, style, role = 'button', disabled, ...rest }: Props) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET },
  // Not Animated: once that has driven a view's opacity, iOS ignores the one that React sets.
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
