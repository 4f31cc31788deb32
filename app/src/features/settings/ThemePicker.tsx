import { usePreferences } from '../../preferences';
import { Segments } from '../../ui/Segments';
import { useSaveSetting } from '../../useSettings';

const THEMES = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'auto', label: 'Automatic' },
] as const;

export function ThemePicker() {
  const { theme } = usePreferences().preferences;
  const saveSetting = useSaveSetting();
  return (
    <Segments
      label="Theme"
      options={THEMES}
      chosen={theme}
      onChoose={(value) => saveSetting({ name: 'theme', value })}
    />
  );
}
