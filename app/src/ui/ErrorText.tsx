import { type ComponentRef, use, useRef } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import { Text } from './Text';
import { RevealContext } from './useReveal';

/** Says what went wrong with the control above it, and scrolls itself into view. */
export function ErrorText({ text, align }: { text: string; align?: 'center' }) {
  const reveal = use(RevealContext);
  const frame = useRef<ComponentRef<typeof View>>(null);
  const lastHeight = useRef(0);

  /** Not when it merely moves, which would pull the page away from someone who is typing. */
  function revealIfGrown({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (frame.current && layout.height > lastHeight.current) reveal?.(frame.current);
    lastHeight.current = layout.height;
  }

  return (
    <View ref={frame} onLayout={revealIfGrown}>
      <Text variant="caption" color="care" align={align} role="alert" aria-live="polite">
        {text}
      </Text>
    </View>
  );
}
