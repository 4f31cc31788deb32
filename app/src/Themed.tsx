import { type ReactNode, useEffect, useState } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { usePreferences } from './preferences';
import { useServices } from './services';
import { IsDarkContext } from './ui/theme';
import { darkColors, lightColors } from './ui/tokens';

export function Themed({ children }: { children: ReactNode }) {
  const { appearance } = useServices();
  const { theme } = usePreferences().preferences;
  const systemScheme = useColorScheme();
  const [areFontsSettled, setAreFontsSettled] = useState(false);
  const isDark = (theme === 'auto' ? systemScheme : theme) === 'dark';

  useEffect(() => {
    // If our fonts will not load, the system's will do.
    const settle = () => setAreFontsSettled(true);
    appearance.loadFonts().then(settle, settle);
    void appearance.hideFromAppSwitcher();
  }, [appearance]);

  useEffect(() => {
    appearance.applyTheme(theme, (isDark ? darkColors : lightColors).background);
  }, [appearance, theme, isDark]);

  return (
    <IsDarkContext value={isDark}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {areFontsSettled && children}
    </IsDarkContext>
  );
}
