import { View } from 'react-native';
import { Circle } from 'react-native-svg';
import { useColors } from '../../../ui/theme';
import type { PlacedValue } from '../rings';
import { dotDistance, pointAt, spokeAngle } from './geometry';
import { Target } from './Target';

export function MiniBullseye({ placed, size }: { placed: PlacedValue[]; size: number }) {
  const { primary } = useColors();
  const radius = size / 2 - 1;

  return (
    <View aria-hidden>
      <Target radius={radius} margin={1}>
        {placed.map(({ valueId, ring }, index) => {
          const { x, y } = pointAt(spokeAngle(index, placed.length), dotDistance(ring, radius));
          return <Circle key={valueId} cx={x} cy={y} r={radius / 10} fill={primary} />;
        })}
      </Target>
    </View>
  );
}
