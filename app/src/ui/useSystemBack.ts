import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useInViewCheck } from './useInViewCheck';

/** Takes over Android's back button, for steps that are not routes. Pass nothing to leave it be. */
export function useSystemBack(onBack: (() => void) | undefined): void {
  const isInView = useInViewCheck();
  const isWanted = onBack !== undefined;

  const takeBack = useEffectEvent(() => {
    if (!isInView()) return false;
    onBack?.();
    return true;
  });

  useEffect(() => {
    if (!isWanted || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => takeBack());
    return () => subscription.remove();
  }, [isWanted]);
}
