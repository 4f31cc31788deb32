import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';

export type Size = { width: number; height: number };

/** Draws behind its siblings, at whatever size their text makes the parent. */
export function Drawing({ draw }: { draw(size: Size): ReactNode }) {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[StyleSheet.absoluteFill, styles.behind]}
    >
      {size && (
        <Svg width={size.width} height={size.height}>
          {draw(size)}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ behind: { pointerEvents: 'none' } });
