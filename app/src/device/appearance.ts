import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Fraunces_400Regular } from '@expo-google-fonts/fraunces/400Regular';
import { Fraunces_500Medium } from '@expo-google-fonts/fraunces/500Medium';
import type { ThemeChoice } from '@self-care/domain/records/setting';
import { randomUUID } from 'expo-crypto';
import { loadAsync } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance as NativeAppearance, Platform } from 'react-native';

export type Appearance = {
  loadFonts(): Promise<void>;
  /** Brings what the system draws (keyboard, dialogs, the window behind) in line with the theme. */
  applyTheme(choice: ThemeChoice, background: string): void;
  /** The system takes its picture before JavaScript can draw a cover, so this one is native. */
  hideFromAppSwitcher(): Promise<void>;
};

export const appearance: Appearance = {
  loadFonts: () =>
    loadAsync({
      Figtree_400Regular,
      Figtree_500Medium,
      Figtree_600SemiBold,
      Fraunces_400Regular,
      Fraunces_500Medium,
    }),
  applyTheme(choice, background) {
    NativeAppearance.setColorScheme(choice);
    void setBackgroundColorAsync(background);
    // React Native colours this bar only at launch, and by the system's mode.
    if (Platform.OS === 'android') NavigationBar.setStyle('auto');
  },
  hideFromAppSwitcher() {
    if (Platform.OS === 'ios') return enableAppSwitcherProtectionAsync(1);
    // The library skips a key that it has seen, though Android may have made a new window since.
    return preventScreenCaptureAsync(randomUUID());
  },
};
