import type { Level } from '@self-care/domain/records/moodEntry';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import { useColors } from '../../ui/theme';
import { MOODS } from './moodScale';

const OPEN_EYES = 'M20.5 23v2.5 M35.5 23v2.5';

const FEATURES: Record<Level, string> = {
  1: 'M16.5 25.5q4 2.5 7.5 -.5 M32 25q3.5 3 7.5 .5 M22 38.5q6 -5 12 0',
  2: `${OPEN_EYES} M22 37q6 -3 12 0`,
  3: `${OPEN_EYES} M22 35.5h12`,
  4: `${OPEN_EYES} M21 34q7 5.5 14 0`,
  5: 'M17 25q3.5 -4 7 0 M32 25q3.5 -4 7 0 M19 32.5q9 9.5 18 0',
};

export function MoodFace({ mood, size }: { mood: Level; size: number }) {
  const { outline } = useColors();
  const { fill, ink } = MOODS[mood];
  return (
    <View aria-hidden>
      <Svg viewBox="0 0 56 56" width={size} height={size}>
        <Circle cx={28} cy={28} r={27} fill={fill} stroke={outline} />
        <Path d={FEATURES[mood]} fill="none" stroke={ink} strokeWidth={2.2} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
