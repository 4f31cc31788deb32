import { Children, createContext, use } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { Announcement } from './Announcement';
import { useColors } from './theme';
import { type ColorName, typeStyles } from './tokens';

type Variant = keyof typeof typeStyles;
type Props = TextProps & { variant?: Variant; color?: ColorName; align?: 'center' | 'right' };

/** Big type grows less, as the system's own does, so that a long word still fits a line. */
const LARGEST_SCALE: Partial<Record<Variant, number>> = { display: 1.15, title: 1.4, heading: 1.6 };
const HEADINGS: Variant[] = ['display', 'title', 'heading'];

/** Holds all the text inside it to a smaller scale, for a bar that is pinned to the screen. */
export const LargestScaleContext = createContext<number | null>(null);

export function Text(props: Props) {
  const { variant = 'body', color = 'text', align, style, 'aria-live': live, ...rest } = props;
  const colors = useColors();
  const largestScale = use(LargestScaleContext) ?? LARGEST_SCALE[variant];
  const text = (
    <NativeText
      role={HEADINGS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={largestScale}
      style={[
        typeStyles[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...rest}
    />
  );

  if (!live || live === 'off') return text;
  // React Native's own Text ignores `aria-live`, and iOS has no live regions at all.
  return (
    <>
      {text}
      <Announcement words={Children.toArray(rest.children).join('')} />
    </>
  );
}
