import { useState } from 'react';
import { View } from 'react-native';
import { Circle, Path, Rect, Svg } from 'react-native-svg';
import { useColors } from '../../../ui/theme';
import type { Trail } from './movement';
import { drawTrail } from './trailGeometry';

const LANE = 13;

export function TrailPicture({ trail }: { trail: Trail }) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const { height, lanes, line, earlierDots, lastDot } = drawTrail(trail, width, LANE);
  const ink = { stroke: colors.primary, strokeWidth: 1.5 };

  return (
    <View aria-hidden onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg width={width} height={height}>
        <Rect width={width} height={LANE} rx={LANE / 2} fill={colors.primary} fillOpacity={0.16} />
        <Path d={lanes} stroke={colors.hairline} />
        <Path {...ink} d={line} fill="none" strokeLinejoin="round" />
        {earlierDots.map((dot, index) => (
          <Circle key={index} {...ink} {...dot} r={3} fill={colors.surface} />
        ))}
        <Circle {...lastDot} r={5.5} fill={colors.primary} />
      </Svg>
    </View>
  );
}
