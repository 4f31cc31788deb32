import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SideIcon } from './SideIcon';
import { Text } from './Text';
import { useColors } from './theme';
import { MIN_TARGET } from './tokens';
import { Touchable } from './Touchable';

const FILLED_HEIGHT = 56;

type Props = {
  label: string;
  onPress(): void;
  /** A screen has one filled button. A link has no padding, so it lines up with text. */
  variant?: 'filled' | 'outlined' | 'link';
  tone?: 'primary' | 'care' | 'textMuted';
  icon?: LucideIcon;
  /** For a screen reader, where several buttons share a label. */
  fullName?: string;
  isBusy?: boolean;
  disabled?: boolean;
};

export function Button(props: Props) {
  const {
    label,
    onPress,
    variant = 'filled',
    tone = 'primary',
    icon,
    fullName,
    isBusy,
    disabled,
  } = props;
  const colors = useColors();
  const ink = variant === 'filled' ? 'onFill' : tone;

  return (
    <Touchable
      aria-label={fullName ?? label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        { borderColor: colors[tone] },
        variant === 'filled' && { backgroundColor: colors[tone] },
      ]}
    >
      {isBusy && (
        <ActivityIndicator
          color={colors[ink]}
          accessibilityElementsHidden
          importantForAccessibility="no-hide-descendants"
        />
      )}
      {icon && !isBusy && <SideIcon icon={icon} color={ink} size={20} />}
      <Text variant="label" color={ink} align={variant === 'link' ? undefined : 'center'}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    maxWidth: '100%',
    paddingVertical: 8,
    // A pill around one line. Fully round ends would cut into a label that wraps.
    borderRadius: FILLED_HEIGHT / 2,
  },
  filled: { minHeight: FILLED_HEIGHT, paddingHorizontal: 24 },
  outlined: { borderWidth: 1.5, paddingHorizontal: 16 },
  link: { minWidth: MIN_TARGET },
});
