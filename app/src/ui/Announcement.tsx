import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useInViewCheck } from './useInViewCheck';

/** Has a screen reader say the words when they appear or change, unless their screen is hidden. */
export function Announcement({ words }: { words: string }) {
  const isInView = useInViewCheck();
  const announce = useEffectEvent((text: string) => {
    if (text !== '' && isInView()) AccessibilityInfo.announceForAccessibility(text);
  });

  useEffect(() => announce(words), [words]);
  return null;
}
