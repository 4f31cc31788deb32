import type { EditorBridge } from '@10play/tentap-editor';
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { appState } from '../appState';

/** `Keyboard.dismiss` misses a web page's keyboard, which would stay up over help or the lock. */
export function useBlurOnLeaving({ blur }: EditorBridge): void {
  const navigation = use(NavigationContext);
  useEffect(() => navigation?.addListener('blur', blur), [navigation, blur]);
  useEffect(() => appState.onChange((state) => state === 'background' && blur()), [blur]);
}
