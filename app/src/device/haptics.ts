import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

export type Haptics = { tap(): void };

function tap(): Promise<void> {
  if (Platform.OS === 'ios') return impactAsync(ImpactFeedbackStyle.Light);
  // An impact on Android is a plain buzz. This follows the phone's own touch feedback setting.
  return performAndroidHapticsAsync(AndroidHaptics.Virtual_Key);
}

export const haptics: Haptics = {
  // A phone that cannot vibrate has nothing to report.
  tap: () => void tap().catch(() => undefined),
};
