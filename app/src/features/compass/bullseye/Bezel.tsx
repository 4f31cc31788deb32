import { Path } from 'react-native-svg';
import { useColors } from '../../../ui/theme';
import { pointAt, spokeAngle } from './geometry';

const ROUGH_MARK_COUNT = 72;

function marksAround(radius: number, length: number, count: number, firstAngle: number): string {
  const marks = Array.from({ length: count }, (_, index) => {
    const angle = firstAngle + (index * 360) / count;
    const from = pointAt(angle, radius);
    const to = pointAt(angle, radius + length);
    return `M${from.x.toFixed(1)} ${from.y.toFixed(1)} L${to.x.toFixed(1)} ${to.y.toFixed(1)}`;
  });
  return marks.join(' ');
}

/** The fine marks around a compass's rim, with a stronger one where each value lies. */
export function Bezel({ radius, spokeCount }: { radius: number; spokeCount: number }) {
  const colors = useColors();
  const firstAngle = spokeAngle(0, spokeCount);
  const markCount = Math.round(ROUGH_MARK_COUNT / spokeCount) * spokeCount;

  return (
    <>
      <Path
        d={marksAround(radius, 4, markCount, firstAngle)}
        stroke={colors.outline}
        strokeWidth={0.6}
      />
      <Path
        d={marksAround(radius, 6, spokeCount, firstAngle)}
        stroke={colors.primary}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </>
  );
}
