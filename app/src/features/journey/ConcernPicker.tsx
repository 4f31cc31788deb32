import { type Concern, concern, MAX_CONCERNS } from '@self-care/domain/concerns';
import type { LucideIcon } from 'lucide-react-native';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Moon from 'lucide-react-native/icons/moon';
import Sprout from 'lucide-react-native/icons/sprout';
import Tornado from 'lucide-react-native/icons/tornado';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wind from 'lucide-react-native/icons/wind';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { toggled } from '../../ui/choices';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIsNarrow } from '../../ui/useRoom';

const LOOKS: Record<Concern, { label: string; icon: LucideIcon }> = {
  stress: { label: 'Stress', icon: Wind },
  'low mood': { label: 'Low mood', icon: CloudRain },
  anxiety: { label: 'Anxiety', icon: Tornado },
  relationships: { label: 'Relationships', icon: UsersRound },
  'self-worth': { label: 'Self-worth', icon: Sprout },
  sleep: { label: 'Sleep', icon: Moon },
};

/** What the longest label needs at the normal text size. */
const TILE_WIDTH = 130;

type TileProps = { option: Concern; isChosen: boolean; disabled: boolean; onPress(): void };

function ConcernTile({ option, isChosen, disabled, onPress }: TileProps) {
  const colors = useColors();
  // With their pictures, the last two would be out of sight on a small phone.
  const isNarrow = useIsNarrow();
  const { label, icon } = LOOKS[option];
  const look = {
    flexBasis: TILE_WIDTH * useWindowDimensions().fontScale,
    backgroundColor: isChosen ? colors.primary : colors.surface,
    borderColor: isChosen ? colors.primary : colors.outline,
  };

  return (
    <Touchable
      role="checkbox"
      aria-checked={isChosen}
      disabled={disabled}
      onPress={onPress}
      style={[styles.tile, look]}
    >
      {!isNarrow && <Icon icon={icon} color={isChosen ? 'onFill' : 'primary'} size={32} />}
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
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    gap: 12,
    padding: 16,
    borderWidth: 1,
    borderRadius: radius.card,
  },
});
