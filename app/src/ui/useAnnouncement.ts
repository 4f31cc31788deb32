import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Tells a screen reader what a screen has just turned into, which it would not notice by itself. */
export function useAnnouncement(words: string | undefined): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && words) AccessibilityInfo.announceForAccessibility(words);
  }, [isFocused, words]);
}
