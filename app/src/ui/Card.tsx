import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useColors } from './theme';
import { GUTTER, radius, type Space } from './tokens';
import { Touchable } from './Touchable';

type Props = {
  children: ReactNode;
  tone?: 'surface' | 'tint';
  gap?: Space;
  /** Makes the whole card one button, named by the text inside it. */
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
};

export function Card({ children, tone = 'surface', gap = 12, onPress, style }: Props) {
  const colors = useColors();
  const borderColor = tone === 'surface' ? colors.hairline : colors.tint;
  const look = [styles.card, { gap, borderColor, backgroundColor: colors[tone] }, style];

  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={look}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: GUTTER, borderRadius: radius.card, borderWidth: 1, overflow: 'hidden' },
});
