import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 350;
const ROOMY_HEIGHT = 800;

/** True on a small phone, or on any phone whose text is large for its width. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}

/** As `useIsNarrow`, for height. */
export function useIsShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < ROOMY_HEIGHT;
}
