import { type ReactNode, useState } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { duration, MIN_TARGET } from './tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

type Props = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** What every control is built on: big enough for a thumb, and it dims while pressed. */
export function Touchable({ onPress, style, role = 'button', disabled, ...rest }: Props) {
  const [opacity] = useState(() => new Animated.Value(1));

  function fadeTo(toValue: number): void {
    Animated.timing(opacity, { toValue, duration: duration.press, useNativeDriver: true }).start();
  }

  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      onPressIn={() => fadeTo(0.6)}
      onPressOut={() => fadeTo(1)}
      style={[{ minHeight: MIN_TARGET }, style, { opacity: disabled ? 0.45 : opacity }]}
      {...rest}
    />
  );
}
