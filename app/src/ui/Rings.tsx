import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { useColors } from './theme';

const RADII = [49.5, 40, 30.5, 21];

type Props = {
  size: number;
  ink?: string;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** The app's one ornament. Children sit at its centre. */
export function Rings({ size, ink: chosenInk, children, style }: Props) {
  const { primary } = useColors();
  const ink = chosenInk ?? primary;
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }, style]}>
      <Svg viewBox="0 0 100 100" width={size} height={size} style={StyleSheet.absoluteFill}>
        {RADII.map((r) => (
          <Circle
            key={r}
            cx={50}
            cy={50}
            r={r}
            fill={ink}
            fillOpacity={0.05}
            stroke={ink}
            strokeOpacity={0.14}
            strokeWidth={100 / size}
          />
        ))}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
