import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useEffect, useSyncExternalStore } from 'react';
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

  useEffect(() => (isInView ? placeToasts(place) : undefined), [isInView, place]);
}
