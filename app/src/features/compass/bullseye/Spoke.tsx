import type { Ring } from '@self-care/domain/records/compassSnapshot';
import { Circle, G, Line } from 'react-native-svg';
import { useColors } from '../../../ui/theme';
import { CENTRE_RING } from '../rings';
import { type Dial, dotDistance } from './geometry';

type Props = { dial: Dial; angle: number; earlierRing?: Ring };

/** The path that a dot moves along, with a hollow dot where it was last time. */
export function Spoke({ dial: { radius, dotSize }, angle, earlierRing }: Props) {
  const colors = useColors();
  return (
    <G transform={`rotate(${angle})`} stroke={colors.primary} strokeWidth={1.5}>
      <Line
        y1={-dotDistance(CENTRE_RING, radius)}
        y2={-radius}
        strokeOpacity={0.55}
        strokeLinecap="round"
        strokeDasharray="0.1 5"
      />
      {earlierRing && (
        <Circle cy={-dotDistance(earlierRing, radius)} r={dotSize * 0.3} fill={colors.surface} />
      )}
    </G>
  );
}
