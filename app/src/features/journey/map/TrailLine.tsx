import { Path } from 'react-native-svg';
import { useColors, useIsDark } from '../../../ui/theme';
import { TRAIL_WIDTH } from './trail';

type Props = { shape: string; ground: string; isWalked: boolean };

/** A soft band with a line down its middle: solid where it has been walked, and dotted ahead. */
export function TrailLine({ shape, ground, isWalked }: Props) {
  const { primary } = useColors();
  const groundOpacity = useIsDark() ? 0.6 : 1;
  return (
    <>
      <Path
        d={shape}
        fill="none"
        stroke={ground}
        strokeOpacity={groundOpacity}
        strokeWidth={TRAIL_WIDTH}
        strokeLinecap="round"
      />
      <Path
        d={shape}
        fill="none"
        stroke={primary}
        strokeWidth={3}
        strokeLinecap="round"
        {...(!isWalked && { strokeOpacity: 0.5, strokeDasharray: [0.1, 10], strokeDashoffset: 5 })}
      />
    </>
  );
}
