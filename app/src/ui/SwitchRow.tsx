import type { LucideIcon } from 'lucide-react-native';
import { Switch } from 'react-native';
import { ListRow } from './List';
import { useColors } from './theme';

type Props = {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  isOn: boolean;
  onChange(isOn: boolean): void;
  disabled?: boolean;
};

export function SwitchRow({ isOn, onChange, disabled, ...row }: Props) {
  const colors = useColors();
  const toggle = (
    <Switch
      accessible
      // Unlike View, Switch does not turn `aria-label` into the native prop.
      accessibilityLabel={row.title}
      value={isOn}
      disabled={disabled}
      onValueChange={onChange}
      thumbColor={colors.onFill}
      trackColor={{ true: colors.primary, false: colors.outline }}
      ios_backgroundColor={colors.outline}
    />
  );
  return <ListRow {...row} trailing={toggle} />;
}
