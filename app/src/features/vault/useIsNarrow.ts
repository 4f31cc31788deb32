import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 350;

/** True on a small phone, or on any phone whose text is large for its width. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
