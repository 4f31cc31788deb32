import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useLayoutEffect, useSyncExternalStore } from 'react';
import { placeToasts, type ToastPlace } from './toast';
import { useInViewCheck } from './useInViewCheck';

/** Keeps toasts off the help that a screen offers, for as long as that screen is in view. */
export function useToastPlace(place: ToastPlace): void {
  // Not `useIsFocused`, since help also opens where there is no navigator.
  const navigation = use(NavigationContext);
  const onFocusChange = useCallback(
    (listener: () => void) => {
      const stopFocus = navigation?.addListener('focus', listener);
      const stopBlur = navigation?.addListener('blur', listener);
      return () => {
        stopFocus?.();
        stopBlur?.();
      };
    },
    [navigation],
  );
  const isInView = useSyncExternalStore(onFocusChange, useInViewCheck());

  // Before the screen is drawn, so that no frame has a toast on its help.
  useLayoutEffect(() => (isInView ? placeToasts(place) : undefined), [isInView, place]);
}
