import { type Concern, concern, MAX_CONCERNS } from '@self-care/domain/concerns';
import type { LucideIcon } from 'lucide-react-native';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Moon from 'lucide-react-native/icons/moon';
import Sprout from 'lucide-react-native/icons/sprout';
import Tornado from 'lucide-react-native/icons/tornado';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wind from 'lucide-react-native/icons/wind';
import { StyleSheet } from 'react-native';
import { toggled } from '../../ui/choices';
import { SideIcon } from '../../ui/SideIcon';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useColors, useIsLargeText } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const LOOKS: Record<Concern, { label: string; icon: LucideIcon }> = {
  stress: { label: 'Stress', icon: Wind },
  'low mood': { label: 'Low mood', icon: CloudRain },
  anxiety: { label: 'Anxiety', icon: Tornado },
  relationships: { label: 'Relationships', icon: UsersRound },
  'self-worth': { label: 'Self-worth', icon: Sprout },
  sleep: { label: 'Sleep', icon: Moon },
};

type TileProps = { option: Concern; isChosen: boolean; disabled: boolean; onPress(): void };

function ConcernTile({ option, isChosen, disabled, onPress }: TileProps) {
  const colors = useColors();
  const { label, icon } = LOOKS[option];
  const look = {
    flexBasis: useIsLargeText() ? '100%' : '40%',
    backgroundColor: isChosen ? colors.primary : colors.surface,
    borderColor: isChosen ? colors.primary : colors.outline,
  } as const;

  return (
    <Touchable
      role="checkbox"
      aria-checked={isChosen}
      disabled={disabled}
      onPress={onPress}
      style={[styles.tile, look]}
    >
      <SideIcon icon={icon} color={isChosen ? 'onFill' : 'primary'} size={32} />
      <Text variant="label" color={isChosen ? 'onFill' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

type Props = { chosen: Concern[]; onChange(concerns: Concern[]): void };

export function ConcernPicker({ chosen, onChange }: Props) {
  return (
    <Row gap={12} wraps>
      {concern.options.map((option) => (
        <ConcernTile
          key={option}
          option={option}
          isChosen={chosen.includes(option)}
          disabled={chosen.length >= MAX_CONCERNS && !chosen.includes(option)}
          onPress={() => onChange(toggled(chosen, option))}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 12, padding: 16, borderWidth: 1, borderRadius: radius.card },
});
