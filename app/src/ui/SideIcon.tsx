import type { ComponentProps } from 'react';
import { Icon } from './Icon';
import { useIsLargeText } from './theme';

/** An icon beside words. Large words need its room, or they break in the middle. */
export function SideIcon(props: ComponentProps<typeof Icon>) {
  return useIsLargeText() ? null : <Icon {...props} />;
}
