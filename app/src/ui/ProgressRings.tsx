import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { Rings } from './Rings';
import { Text } from './Text';
import { useColors } from './theme';

const SIZE = 208;
const RADIUS = 40;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

function Arc({ percent }: { percent: number }) {
  return (
    <Svg viewBox="0 0 100 100" width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
      <Circle
        cx={50}
        cy={50}
        r={RADIUS}
        fill="none"
        stroke={useColors().primary}
        strokeWidth={2}
        strokeLinecap="round"
        strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
        transform="rotate(-90 50 50)"
      />
    </Svg>
  );
}

/** `percent` is null while there is no telling how far along the work is. */
export function ProgressRings({ label, percent }: { label: string; percent: number | null }) {
  const { primary } = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent ?? 0}
    >
      <Rings size={SIZE}>
        {percent === null ? (
          <ActivityIndicator color={primary} />
        ) : (
          <>
            <Arc percent={percent} />
            <Text variant="title">{percent}%</Text>
          </>
        )}
      </Rings>
    </View>
  );
}
