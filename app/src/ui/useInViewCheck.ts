import { NavigationContext } from '@react-navigation/native';
import { createContext, use } from 'react';

/** True while the lock or the switcher's cover is over the app. */
export const IsHiddenContext = createContext(false);

/** Screens stay mounted under the lock and under each other. This tells when one can be seen. */
export function useInViewCheck(): () => boolean {
  const isHidden = use(IsHiddenContext);
  // The lock and the crash screen have no navigator above them.
  const navigation = use(NavigationContext);
  return () => !isHidden && (navigation?.isFocused() ?? true);
}
