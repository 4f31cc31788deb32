import { useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { MIN_TARGET, radius } from '../../../ui/tokens';
import { formatDuration } from '../entries/wording';

const STEP_SECONDS = 10;
const THUMB = 16;
const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

type Props = { label: string; position: number; duration: number; onSeek(seconds: number): void };

/** Tap or drag to seek. A screen reader steps ten seconds at a time. */
export function SeekBar({ label, position, duration, onSeek }: Props) {
  const colors = useColors();
  const [width, setWidth] = useState(1);
  const [drag, setDrag] = useState<{ left: number; x: number } | null>(null);

  const within = (seconds: number) => Math.max(0, Math.min(seconds, duration));
  const shown = within(drag ? ((drag.x - drag.left) / width) * duration : position);
  const along = `${duration > 0 ? (100 * shown) / duration : 0}%` as const;

  /** Answering true stops Android's scroll view from taking the drag over. */
  function grab({ nativeEvent: { pageX, locationX } }: GestureResponderEvent): boolean {
    setDrag({ left: pageX - locationX, x: pageX });
    return true;
  }

  function release(): void {
    onSeek(shown);
    setDrag(null);
  }

  return (
    <View>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuetext={`${formatDuration(shown)} of ${formatDuration(duration)}`}
        accessibilityActions={ADJUSTMENTS}
        onAccessibilityAction={({ nativeEvent }) =>
          onSeek(
            within(
              position + (nativeEvent.actionName === 'increment' ? STEP_SECONDS : -STEP_SECONDS),
            ),
          )
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => duration > 0}
        onResponderTerminationRequest={() => false}
        onResponderGrant={grab}
        onResponderMove={({ nativeEvent }) => drag && setDrag({ ...drag, x: nativeEvent.pageX })}
        onResponderRelease={release}
        onResponderTerminate={() => setDrag(null)}
        style={styles.target}
      >
        <View style={[styles.track, { backgroundColor: colors.outline }]} />
        <View style={[styles.played, { width: along, backgroundColor: colors.primary }]} />
        <View style={[styles.thumb, { left: along, backgroundColor: colors.primary }]} />
      </View>
      <Row spreads aria-hidden style={styles.times}>
        <Text variant="caption" color="textMuted">
          {formatDuration(shown)}
        </Text>
        <Text variant="caption" color="textMuted">
          {duration > 0 && formatDuration(duration)}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { height: MIN_TARGET, justifyContent: 'center', pointerEvents: 'box-only' },
  track: { height: 2, borderRadius: radius.round },
  played: { position: 'absolute', height: 4, borderRadius: radius.round },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    marginLeft: -THUMB / 2,
    borderRadius: radius.round,
  },
  times: { marginTop: -8, pointerEvents: 'none' },
});
