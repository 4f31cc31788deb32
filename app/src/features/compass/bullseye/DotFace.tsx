import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { radius } from '../../../ui/tokens';
import { type PlacedValue, RING_NAMES } from '../rings';

type Props = { value: PlacedValue; size: number; isHeld: boolean };

/** A thumb hides the dot that it holds, so a halo shows around it and its ring is named above. */
export function DotFace({ value, size, isHeld }: Props) {
  const colors = useColors();
  const filled = { backgroundColor: colors.primary };
  const initial = /[\p{L}\p{N}]/u.exec(value.label)?.[0].toUpperCase();

  return (
    <View style={styles.frame}>
      {isHeld && <View style={[styles.round, styles.halo, filled]} />}
      {isHeld && (
        <View style={[styles.round, styles.tag, { backgroundColor: colors.text }]}>
          <Text variant="caption" color="background" allowFontScaling={false}>
            {RING_NAMES[value.ring]}
          </Text>
        </View>
      )}
      <View style={[styles.round, filled, { width: size, height: size }]}>
        <Text
          variant="label"
          color="onFill"
          allowFontScaling={false}
          style={{ fontSize: size / 2 }}
        >
          {initial}
        </Text>
      </View>
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  frame: { ...centred, width: 140, height: 140 },
  round: { ...centred, position: 'absolute', borderRadius: radius.round },
  halo: { width: 72, height: 72, opacity: 0.16 },
  tag: { top: 0, paddingHorizontal: 8, paddingVertical: 4 },
});
