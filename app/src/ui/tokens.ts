export const lightColors = {
  background: '#F8F3EB',
  surface: '#FFFDF9',
  tint: '#E6ECE2',
  text: '#2B2622',
  textMuted: '#655C53',
  primary: '#2F5D50',
  /** Help, errors and deletion. Never a mood. */
  care: '#96432A',
  /** The edge of a control. Never text. */
  outline: '#877D72',
  /** Dividers and the edges of cards, which carry no meaning. */
  hairline: '#E8E0D4',
  /** The morning light in a page's corner. */
  glow: '#D9963A',
  onFill: '#FFFDF9',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#1A1715',
  surface: '#26221F',
  tint: '#27332D',
  text: '#F2EBE1',
  textMuted: '#B8AD9F',
  primary: '#9FCDB8',
  care: '#F0A98C',
  outline: '#8C8175',
  hairline: '#38322D',
  glow: '#9A7440',
  onFill: '#1A1715',
};

export const typeStyles = {
  display: { fontFamily: 'Fraunces_400Regular', fontSize: 34, lineHeight: 40 },
  title: { fontFamily: 'Fraunces_500Medium', fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: 'Fraunces_500Medium', fontSize: 20, lineHeight: 26 },
  body: { fontFamily: 'Figtree_400Regular', fontSize: 17, lineHeight: 26 },
  label: { fontFamily: 'Figtree_600SemiBold', fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: 'Figtree_500Medium', fontSize: 13, lineHeight: 18 },
};

export type Space = 0 | 4 | 8 | 12 | 16 | 20 | 24 | 32 | 48;

export const GUTTER = 20;
export const MIN_TARGET = 48;
/** For notices that sit over a screen. Any larger, and they would hide it, or their own buttons. */
export const LARGEST_OVERLAY_SCALE = 1.4;
export const radius = { badge: 8, field: 16, card: 24, round: 999 };
export const duration = { fade: 240 };
