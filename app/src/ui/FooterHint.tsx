import { Text } from './Text';
import { LARGEST_OVERLAY_SCALE } from './tokens';

/** Says why the button beneath it cannot be pressed yet. */
export function FooterHint({ text }: { text: string }) {
  return (
    <Text
      variant="caption"
      color="textMuted"
      align="center"
      maxFontSizeMultiplier={LARGEST_OVERLAY_SCALE}
    >
      {text}
    </Text>
  );
}
