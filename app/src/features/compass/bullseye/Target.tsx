import type { ReactNode } from 'react';
import { Circle, G, Svg } from 'react-native-svg';
import { useColors } from '../../../ui/theme';
import { CENTRE_RING, RINGS } from '../rings';
import { outerEdgeOf } from './geometry';

type Props = { radius: number; margin: number; children: ReactNode };

/** The five rings, warming towards a tinted centre. Children draw with that as their origin. */
export function Target({ radius, margin, children }: Props) {
  const colors = useColors();
  const half = radius + margin;
  const centreRadius = outerEdgeOf(CENTRE_RING, radius);

  return (
    <Svg width={2 * half} height={2 * half} viewBox={`${-half} ${-half} ${2 * half} ${2 * half}`}>
      <Circle r={radius} fill={colors.surface} />
      <G stroke={colors.outline} strokeWidth={Math.min(0.75, radius / 100)}>
        {RINGS.slice(1).map((ring) => (
          <Circle key={ring} r={outerEdgeOf(ring, radius)} fill={colors.glow} fillOpacity={0.055} />
        ))}
        <Circle r={centreRadius} fill={colors.tint} />
        <Circle r={centreRadius} fill={colors.primary} fillOpacity={0.08} stroke={colors.primary} />
      </G>
      {children}
    </Svg>
  );
}
