import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/Text';
import { type Dial, pointAt } from './geometry';

type Props = { dial: Dial; angle: number; label: string };

/** Part of the drawing, so it keeps its size. The rows beneath repeat it at the member's text size. */
export function RimName({ dial, angle, label }: Props) {
  const { width, height, distance, variant, fontSize, lineHeight, lines } = dial.name;
  const { x, y } = pointAt(angle, distance);
  const isInLowerHalf = y > 0;
  const uprightAngle = isInLowerHalf ? angle - 180 : angle;
  const transform = [{ translateX: x }, { translateY: y }, { rotate: `${uprightAngle}deg` }];
  const justifyContent = isInLowerHalf ? 'flex-start' : 'flex-end';

  return (
    <View style={[styles.box, { width, height, transform, justifyContent }]}>
      <Text
        variant={variant}
        align="center"
        allowFontScaling={false}
        adjustsFontSizeToFit
        numberOfLines={lines}
        style={{ fontSize, lineHeight }}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ box: { position: 'absolute', pointerEvents: 'none' } });
