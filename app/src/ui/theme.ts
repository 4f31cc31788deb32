import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { type Colors, darkColors, lightColors } from './tokens';

const LARGE_TEXT_SCALE = 1.4;
/** At the normal text size. A small phone runs out of room before the scale above. */
const LEAST_WIDTH_FOR_ROWS = 275;

export const IsDarkContext = createContext(false);

export function useIsDark(): boolean {
  return use(IsDarkContext);
}

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors;
}

/** True where text is so large that things side by side should stack instead. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return fontScale >= LARGE_TEXT_SCALE || width / fontScale < LEAST_WIDTH_FOR_ROWS;
}
