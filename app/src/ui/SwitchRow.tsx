import type { LucideIcon } from 'lucide-react-native';
import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { ListRow } from './List';
import { useColors, useIsDark } from './theme';

type Props = {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  isOn: boolean;
  onChange(isOn: boolean): void;
  disabled?: boolean;
};

/** The whole row is the control, since the system's switch alone is too small for a thumb. */
export function SwitchRow({ isOn, onChange, disabled, ...row }: Props) {
  const colors = useColors();
  const paleThumb = useIsDark() ? colors.text : colors.onFill;
  const picture = (
    <View aria-hidden style={styles.untouchable}>
      <Switch
        value={isOn}
        disabled={disabled}
        thumbColor={isOn ? colors.onFill : paleThumb}
        trackColor={{ true: colors.primary, false: colors.outline }}
        ios_backgroundColor={colors.outline}
      />
    </View>
  );

  // Not Touchable, which would dim the words that say why it is disabled.
  return (
    <Pressable
      role="switch"
      aria-label={row.title}
      accessibilityHint={row.detail}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={({ pressed }) => pressed && { backgroundColor: colors.tint }}
    >
      <ListRow {...row} trailing={picture} />
    </Pressable>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
