import type { ReactNode } from 'react';
import { Circle, Svg } from 'react-native-svg';
import { useColors } from '../../../ui/theme';
import { CENTRE_RING, RINGS } from '../rings';
import { outerEdgeOf } from './geometry';

/** The five rings, deepening towards the centre. Children draw with the centre as their origin. */
export function Target({ radius, children }: { radius: number; children: ReactNode }) {
  const colors = useColors();
  const half = radius + 1;

  return (
    <Svg width={2 * half} height={2 * half} viewBox={`${-half} ${-half} ${2 * half} ${2 * half}`}>
      <Circle r={radius} fill={colors.surface} />
      {RINGS.map((ring) => (
        <Circle
          key={ring}
          r={outerEdgeOf(ring, radius)}
          fill={colors.primary}
          fillOpacity={ring === CENTRE_RING ? 0.13 : 0.022}
          stroke={colors.outline}
          strokeWidth={Math.min(0.75, radius / 100)}
        />
      ))}
      {children}
    </Svg>
  );
}
