import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export type Haptics = { tap(): void };

export const haptics: Haptics = {
  tap() {
    // A phone that cannot vibrate has nothing to report.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
  },
};
