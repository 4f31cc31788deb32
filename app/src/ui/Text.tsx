import { Text as NativeText, type TextProps } from 'react-native';
import { useColors } from './theme';
import { type ColorName, typeStyles } from './tokens';

type Variant = keyof typeof typeStyles;
type Props = TextProps & { variant?: Variant; color?: ColorName; align?: 'center' | 'right' };

/** Big type grows less, as the system's own does, so that a long word still fits a line. */
const LARGEST_SCALE: Partial<Record<Variant, number>> = { display: 1.35, title: 1.6 };
const HEADINGS: Variant[] = ['display', 'title', 'heading'];

export function Text({ variant = 'body', color = 'text', align, style, ...rest }: Props) {
  const colors = useColors();
  return (
    <NativeText
      role={HEADINGS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={LARGEST_SCALE[variant]}
      style={[
        typeStyles[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...rest}
    />
  );
}
